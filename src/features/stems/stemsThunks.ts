import { nanoid } from '@reduxjs/toolkit';

import { type DownloadFile, generatedApi } from '../../api/generated';
import type { LocalFile, SaveOutcome } from '../../services/fileSaver/types';
import {
  DownloadError,
  type FileStore,
  type StoragePath,
} from '../../services/fileStore/types';
import type { AppThunk } from '../../store/types';

interface SaveRequest {
  songId: string;
  fileNames: string[];
  signal: AbortSignal;
  /** `receivedBytes` is the total over all files. */
  onProgress: (receivedBytes: number) => void;
}

const STEMS_DIRECTORY = 'cache/stems';

async function downloadFiles(
  fileStore: FileStore,
  directory: StoragePath,
  files: DownloadFile[],
  { signal, onProgress }: SaveRequest,
): Promise<LocalFile[]> {
  const localFiles: LocalFile[] = [];
  let completedBytes = 0;
  for (const { url, fileName, mimeType, sizeBytes } of files) {
    const path: StoragePath = `${directory}/${fileName}`;
    await fileStore.downloadFile({
      url,
      path,
      signal,
      expectedSizeBytes: sizeBytes,
      onProgress: receivedBytes => onProgress(completedBytes + receivedBytes),
    });
    const uri = await fileStore.getFileUri(path);
    // The system empties the cache directory when storage runs low.
    if (uri === null) {
      throw new DownloadError('storage_full');
    }
    localFiles.push({ uri, fileName, mimeType });
    completedBytes += sizeBytes;
  }
  return localFiles;
}

/** Downloads the named stem files or archive, then opens the system file picker. */
export function saveStems(
  request: SaveRequest,
): AppThunk<Promise<SaveOutcome>> {
  const { songId, fileNames, signal } = request;
  return async (dispatch, _getState, { fileStore, fileSaver }) => {
    const directory: StoragePath = `${STEMS_DIRECTORY}/${nanoid()}`;
    try {
      // Removes the files of a transfer during which the app was terminated.
      await fileStore.deletePath(STEMS_DIRECTORY);
      // The URLs that the screen loaded may have expired, and so may the tier.
      const { files, archive } = await dispatch(
        generatedApi.endpoints.requestStems.initiate(
          { songId },
          { track: false },
        ),
      ).unwrap();
      const localFiles = await downloadFiles(
        fileStore,
        directory,
        [...files, archive].filter(file => fileNames.includes(file.fileName)),
        request,
      );
      return signal.aborted
        ? 'cancelled'
        : await fileSaver.saveFiles(localFiles);
    } catch (error) {
      if (signal.aborted) {
        return 'cancelled';
      }
      throw error;
    } finally {
      await fileStore.deletePath(directory);
    }
  };
}
