import { getErrorCode, getErrorMessage } from '../../api/errors';
import { songsApi } from '../../api/songsApi';
import { showToast } from '../../store/toastSlice';
import type { AppThunk, RootState } from '../../store/types';
import { getClockPosition } from './playbackClock';
import {
  selectClock,
  selectIsTrackDownloaded,
  selectIsTrackHidden,
  selectLoadedSong,
  selectRequiredMix,
  selectSettings,
  selectShouldPlay,
  selectTrack,
} from './playerSelectors';
import {
  setClock,
  setPlaybackError,
  setSong,
  setSource,
  setTrack,
  startLoad,
  type TrackChange,
} from './playerSlice';
import { resolveTrackSong, resolveSource } from './trackResolution';
import type { AudioSource, PlaybackErrorCode, Track } from './types';

export function getPosition(state: RootState): number {
  return getClockPosition(selectClock(state), Date.now());
}

/** Dispatch after any change to the position, the rate, or whether audio plays. */
export function syncClock(positionMs?: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      setClock({
        positionMs: positionMs ?? getPosition(getState()),
        timestampMs: Date.now(),
      }),
    );
  };
}

export function failPlayback(errorCode: PlaybackErrorCode): AppThunk {
  return (dispatch, _getState, { audioPlayer }) => {
    audioPlayer.pausePlayback();
    audioPlayer.unloadSource();
    dispatch(setPlaybackError(errorCode));
    dispatch(syncClock());
  };
}

function isLatestLoad(state: RootState, loadId: string): boolean {
  return state.player.loadId === loadId;
}

function loadSong(track: Track, loadId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const song =
      selectLoadedSong(getState()) ?? (await dispatch(resolveTrackSong(track)));
    if (isLatestLoad(getState(), loadId)) {
      dispatch(setSong(song));
    }
  };
}

function openSource(
  source: AudioSource,
  loadId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { audioPlayer }) => {
    dispatch(setSource(null));
    dispatch(syncClock());
    audioPlayer.setPlaybackRate(selectSettings(getState()).playbackRate);
    await audioPlayer.loadSource(source.uri);
    if (!isLatestLoad(getState(), loadId)) {
      return;
    }
    audioPlayer.seekToPosition(getPosition(getState()));
    if (selectShouldPlay(getState())) {
      audioPlayer.startPlayback();
    }
    dispatch(setSource(source));
    dispatch(syncClock());
  };
}

function handleLoadError(error: unknown): AppThunk {
  return (dispatch, getState) => {
    // API errors are plain objects; the player and the file store throw `Error`.
    const errorCode =
      error instanceof Error ? 'audio_unreadable' : getErrorCode(error);
    if (errorCode === 'song_hidden' || errorCode === 'not_found') {
      dispatch(songsApi.util.invalidateTags(['SongList']));
    }
    if (getState().player.source) {
      // Only a change of mix failed, so the previous mix keeps playing.
      dispatch(
        showToast(`The vocals didn’t switch. ${getErrorMessage(error)}`),
      );
    } else {
      dispatch(failPlayback(errorCode));
    }
  };
}

/**
 * Loads the current track's lyrics and required mix at the current position.
 * A source that is already loaded keeps playing until the new one is resolved.
 */
export function loadTrack(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const track = selectTrack(getState());
    const mix = selectRequiredMix(getState());
    const loadId = dispatch(startLoad()).payload;
    if (!track || getState().player.source?.mix === mix) {
      return;
    }
    if (selectIsTrackHidden(getState())) {
      dispatch(failPlayback('song_hidden'));
      return;
    }
    try {
      const songLoad = dispatch(loadSong(track, loadId));
      if (selectIsTrackDownloaded(getState())) {
        // Damaged lyrics remove the whole download, including its audio.
        await songLoad;
      }
      const [source] = await Promise.all([
        dispatch(resolveSource(track, mix)),
        songLoad,
      ]);
      if (isLatestLoad(getState(), loadId)) {
        await dispatch(openSource(source, loadId));
      }
    } catch (error) {
      if (isLatestLoad(getState(), loadId)) {
        dispatch(handleLoadError(error));
      }
    }
  };
}

/** Replaces a source whose signed URL has expired or whose stream has failed. */
export function reloadSource(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { audioPlayer }) => {
    audioPlayer.unloadSource();
    dispatch(setSource(null));
    dispatch(syncClock());
    return dispatch(loadTrack());
  };
}

export function changeTrack(change: TrackChange): AppThunk<Promise<void>> {
  return (dispatch, _getState, { audioPlayer }) => {
    if (change.intent !== 'play') {
      audioPlayer.pausePlayback();
    }
    audioPlayer.unloadSource();
    dispatch(setTrack(change));
    return dispatch(loadTrack());
  };
}
