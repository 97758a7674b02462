import { nanoid } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import type { AudioMix, SongAudio } from '../../api/generated';
import { selectSong } from '../../api/songsApi';
import type { FileStore } from '../../services/fileStore/types';
import type { AppThunk } from '../../store/types';
import { getAudioPath, readLyrics } from '../downloads/downloadFiles';
import { removeDownloads, selectDownload } from '../downloads/downloadsSlice';
import { fetchSongAudio, fetchSongDetail } from './songRequests';
import type { AudioSource, PlayableSong, Track } from './types';

/** Resolves with `null` if the track has no download. A damaged download is removed. */
function readDownload<Result>(
  track: Track,
  readDirectory: (directoryName: string) => Promise<Result | null>,
): AppThunk<Promise<Result | null>> {
  return async (dispatch, getState) => {
    const download =
      track.kind !== 'share' && selectDownload(getState(), track.songId);
    if (!download) {
      return null;
    }
    const result = await readDirectory(download.directoryName).catch(
      () => null,
    );
    if (result === null) {
      dispatch(removeDownloads([track.songId]));
    }
    return result;
  };
}

export function resolveTrackSong(
  track: Track,
): AppThunk<Promise<PlayableSong>> {
  return async (dispatch, getState, { fileStore }) => {
    if (track.kind === 'share') {
      return track.song;
    }
    const summary = selectSong(getState(), track.songId);
    const lines = await dispatch(
      readDownload(track, name => readLyrics(fileStore, name)),
    );
    const song =
      summary && lines
        ? { ...summary, lines }
        : await dispatch(fetchSongDetail(track.songId));
    return { ...song, durationMs: song.durationMs ?? 0 };
  };
}

async function cacheAudio(
  fileStore: FileStore,
  { url, sizeBytes }: SongAudio,
): Promise<string | null> {
  const path = `cache/playback/${nanoid()}.mp3` as const;
  await fileStore.deletePath('cache/playback');
  await fileStore.downloadFile({ url, path, expectedSizeBytes: sizeBytes });
  return fileStore.getFileUri(path);
}

export function resolveSource(
  track: Track,
  mix: AudioMix,
): AppThunk<Promise<AudioSource>> {
  return async (dispatch, _getState, { fileStore }) => {
    const downloadUri = await dispatch(
      readDownload(track, name =>
        fileStore.getFileUri(getAudioPath(name, mix)),
      ),
    );
    if (downloadUri) {
      return { uri: downloadUri, mix, expiresAtMs: null };
    }
    const audio = await dispatch(fetchSongAudio(track, mix));
    // Opening a stream uses `fetch`, which settles on a timer, and Android runs
    // no timers in the background.
    const cacheUri =
      AppState.currentState === 'background' &&
      (await cacheAudio(fileStore, audio));
    return cacheUri
      ? { uri: cacheUri, mix, expiresAtMs: null }
      : { uri: audio.url, mix, expiresAtMs: Date.parse(audio.expiresAt) };
  };
}
