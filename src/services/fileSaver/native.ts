import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { FileSaver, RemoteFile, SaveOptions } from './types';

function getTemporaryDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/exports`;
}

// iOS names the saved file after its source, so the temporary file has the final name.
function getTemporaryPath(file: RemoteFile): string {
  return `${getTemporaryDirectory()}/${file.fileName}`;
}

function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function downloadFile(file: RemoteFile, options: SaveOptions) {
  const path = getTemporaryPath(file);
  const task = BlobUtil.config({ path }).fetch('GET', file.url);
  const cancelTask = () => task.cancel();
  task.progress({ interval: 100 }, bytes => options.onProgress(Number(bytes)));
  options.signal.addEventListener('abort', cancelTask);
  try {
    const { status } = (await task).info();
    const { size } = await BlobUtil.fs.stat(path);
    if (status !== 200 || Number(size) !== file.sizeBytes) {
      throw new Error(
        `Expected status 200 and ${file.sizeBytes} bytes, got ${status} and ${size}`,
      );
    }
  } finally {
    options.signal.removeEventListener('abort', cancelTask);
  }
}

async function downloadFiles(files: RemoteFile[], options: SaveOptions) {
  let completedBytes = 0;
  for (const file of files) {
    if (options.signal.aborted) {
      return;
    }
    await downloadFile(file, {
      signal: options.signal,
      onProgress: bytes => options.onProgress(completedBytes + bytes),
    });
    completedBytes += file.sizeBytes;
    options.onProgress(completedBytes);
  }
}

async function exportFiles(files: RemoteFile[]) {
  const results = await saveDocuments({
    sourceUris: files.map(getTemporaryPath).map(toFileUri),
    fileName: files[0]?.fileName,
    copy: true,
  });
  const failure = results.find(result => result.error);
  if (failure) {
    throw new Error(`saveDocuments failed: ${failure.error}`);
  }
}

async function removeTemporaryDirectory() {
  if (await BlobUtil.fs.exists(getTemporaryDirectory())) {
    await BlobUtil.fs.unlink(getTemporaryDirectory());
  }
}

function isPickerCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

export function createNativeFileSaver(): FileSaver {
  return {
    canSaveMultipleFiles: Platform.OS === 'ios',
    async saveFiles(files, options) {
      try {
        await downloadFiles(files, options);
        if (options.signal.aborted) {
          return 'cancelled';
        }
        await exportFiles(files);
        return 'saved';
      } catch (error) {
        if (options.signal.aborted || isPickerCancellation(error)) {
          return 'cancelled';
        }
        throw error;
      } finally {
        await removeTemporaryDirectory();
      }
    },
  };
}
