import { renderArtworkPng } from '../../components/artwork/raster';
import { GENRE_LABELS } from '../../formatting/labels';
import { joinDetails } from '../../formatting/text';
import type { FileStore } from '../../services/fileStore/types';
import type { AppStartListening } from '../../store/types';
import { getSubjectAccent, LIGHT_COLORS } from '../../theme';
import {
  selectIsTrackHidden,
  selectSettings,
  selectShouldPlay,
  selectSongMetadata,
  selectTrack,
} from './playerSelectors';
import { setClock } from './playerSlice';
import { getPosition } from './trackLoading';
import type { SongMetadata } from './types';

async function cacheArtwork(
  fileStore: FileStore,
  { genre, seed, subject }: SongMetadata,
): Promise<string | null> {
  const accent = getSubjectAccent(subject);
  const path =
    `cache/artwork/${genre}-${seed}-${accent.replace('#', '')}.png` as const;
  const cachedUri = await fileStore.getFileUri(path);
  if (cachedUri) {
    return cachedUri;
  }
  const base64Png = renderArtworkPng({
    genre,
    seed,
    accent,
    size: 200,
    pixelRatio: 2,
    lineColor: LIGHT_COLORS.text,
    backgroundColor: LIGHT_COLORS.background,
  });
  await fileStore.writeFile(path, base64Png, 'base64');
  return fileStore.getFileUri(path);
}

export function registerLockScreenUpdates(
  startListening: AppStartListening,
): void {
  startListening({
    // The system extrapolates the position, so clock corrections are not sent.
    predicate: (action, state, previousState) =>
      setClock.match(action) ||
      selectSongMetadata(state) !== selectSongMetadata(previousState),
    async effect(_action, { cancelActiveListeners, extra, getState, pause }) {
      cancelActiveListeners();
      const song = selectSongMetadata(getState());
      if (!song || selectIsTrackHidden(getState())) {
        await extra.audioPlayer.setNowPlaying(null);
        return;
      }
      if (selectTrack(getState())?.kind === 'excerpt') {
        return;
      }
      // With a full disk, the controls appear without artwork.
      const artworkUri = await pause(
        cacheArtwork(extra.fileStore, song).catch(() => null),
      );
      const state = getState();
      await extra.audioPlayer.setNowPlaying({
        title: song.title,
        subtitle: joinDetails(song.subject, GENRE_LABELS[song.genre]),
        artworkUri,
        durationMs: song.durationMs ?? 0,
        positionMs: getPosition(state),
        playbackRate: selectSettings(state).playbackRate,
        isPlaying: selectShouldPlay(state),
      });
    },
  });
}
