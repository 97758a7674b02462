import { nanoid } from '@reduxjs/toolkit';

import type { AudioMix } from '../../api/generated';
import { showToast } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import { fetchSongAudio, fetchSongDetail } from '../player/songRequests';
import { getAudioPath, getDirectoryPath, writeLyrics } from './downloadFiles';
import { getDownloadErrorMessage } from './downloadMessages';
import {
  cancelPendingDownloads,
  completeDownload,
  removeDownloads,
  selectCompletedDownloads,
  setDownloadProgress,
} from './downloadsSlice';

const MIXES: AudioMix[] = ['full', 'gaps'];

/** Resolves with the size of the audio in bytes. */
function saveSongFiles(
  songId: string,
  directoryName: string,
  signal: AbortSignal,
): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { fileStore }) => {
    const [{ lines }, ...audioFiles] = await Promise.all([
      dispatch(fetchSongDetail(songId)),
      ...MIXES.map(mix => dispatch(fetchSongAudio({ songId }, mix))),
    ]);
    const totalBytes = audioFiles.reduce(
      (sum, file) => sum + file.sizeBytes,
      0,
    );
    let savedBytes = 0;
    for (const [index, { url, sizeBytes }] of audioFiles.entries()) {
      await fileStore.downloadFile({
        url,
        path: getAudioPath(directoryName, MIXES[index]),
        expectedSizeBytes: sizeBytes,
        signal,
        onProgress: receivedBytes =>
          dispatch(
            setDownloadProgress((savedBytes + receivedBytes) / totalBytes),
          ),
      });
      savedBytes += sizeBytes;
    }
    await writeLyrics(fileStore, directoryName, lines);
    return totalBytes;
  };
}

/** Stores both mixes and the lyrics, or nothing. */
export function downloadSong(
  songId: string,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStore }) => {
    const directoryName = nanoid();
    try {
      const sizeBytes = await dispatch(
        saveSongFiles(songId, directoryName, signal),
      );
      if (!signal.aborted) {
        const download = { directoryName, sizeBytes };
        dispatch(completeDownload({ songId, download }));
        return;
      }
    } catch (error) {
      if (!signal.aborted) {
        // A lost connection or a full disk would also fail the waiting songs.
        dispatch(cancelPendingDownloads());
        dispatch(showToast(getDownloadErrorMessage(error)));
      }
    }
    await fileStore.deletePath(getDirectoryPath(directoryName));
  };
}

/**
 * Deletes the files of attempts that the app's termination interrupted, and
 * the entries whose files a restore from backup left out.
 */
export function reconcileDownloads(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileStore }) => {
    const orphanNames = new Set(await fileStore.listDirectory('downloads'));
    const downloads = selectCompletedDownloads(getState());
    for (const [songId, { directoryName }] of Object.entries(downloads)) {
      if (!orphanNames.has(directoryName)) {
        dispatch(removeDownloads([songId]));
      }
      orphanNames.delete(directoryName);
    }
    for (const directoryName of orphanNames) {
      await fileStore.deletePath(getDirectoryPath(directoryName));
    }
  };
}
