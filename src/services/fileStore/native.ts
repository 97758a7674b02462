import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import {
  DownloadError,
  type DownloadRequest,
  type FileStore,
  type StoragePath,
} from './types';

const PROGRESS_INTERVAL_MS = 200;
const IDLE_TIMEOUT_MS = 30_000;

function getAbsolutePath(path: StoragePath): string {
  const { CacheDir, DocumentDir } = BlobUtil.fs.dirs;
  return `${path.startsWith('cache') ? CacheDir : DocumentDir}/${path}`;
}

async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await BlobUtil.fs.exists(absolutePath)) {
    await BlobUtil.fs.unlink(absolutePath);
  }
}

async function createParentDirectory(absolutePath: string): Promise<void> {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    await BlobUtil.fs.mkdir(directory);
  } catch (error) {
    // `mkdir` rejects for an existing directory, and checking first would race.
    if (!(await BlobUtil.fs.isDir(directory))) {
      throw error;
    }
  }
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(directory);
  }
}

async function getFreeBytes(): Promise<number> {
  const usage = await BlobUtil.fs.df();
  return Number(Platform.OS === 'ios' ? usage.free : usage.internal_free);
}

async function fetchToFile(
  { url, expectedSizeBytes, onProgress, signal }: DownloadRequest,
  absolutePath: string,
): Promise<void> {
  if (signal?.aborted) {
    throw new DownloadError('cancelled');
  }
  const task = BlobUtil.config({ path: absolutePath, timeout: IDLE_TIMEOUT_MS })
    .fetch('GET', url)
    .progress({ interval: PROGRESS_INTERVAL_MS }, receivedBytes =>
      onProgress?.(receivedBytes),
    );
  const cancelTask = () => task.cancel();
  signal?.addEventListener('abort', cancelTask);
  try {
    // The library also resolves for HTTP errors and truncated bodies.
    const { status } = (await task).info();
    const { size } = await BlobUtil.fs.stat(absolutePath);
    if (status !== 200 || Number(size) !== expectedSizeBytes) {
      throw new DownloadError('transfer_failed');
    }
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
}

async function downloadFile(request: DownloadRequest): Promise<void> {
  const absolutePath = getAbsolutePath(request.path);
  const temporaryPath = `${absolutePath}.${nanoid()}.part`;
  try {
    await createParentDirectory(absolutePath);
    await fetchToFile(request, temporaryPath);
    await deleteIfExists(absolutePath);
    await BlobUtil.fs.mv(temporaryPath, absolutePath);
  } catch {
    const isStorageFull = (await getFreeBytes()) < request.expectedSizeBytes;
    await deleteIfExists(temporaryPath);
    if (request.signal?.aborted) {
      throw new DownloadError('cancelled');
    }
    throw new DownloadError(isStorageFull ? 'storage_full' : 'transfer_failed');
  }
  request.onProgress?.(request.expectedSizeBytes);
}

export function createNativeFileStore(): FileStore {
  return {
    downloadFile,
    async writeFile(path, contents, encoding) {
      const absolutePath = getAbsolutePath(path);
      await createParentDirectory(absolutePath);
      await BlobUtil.fs.writeFile(absolutePath, contents, encoding);
    },
    readTextFile: path => BlobUtil.fs.readFile(getAbsolutePath(path), 'utf8'),
    async getFileUri(path) {
      const absolutePath = getAbsolutePath(path);
      const exists = await BlobUtil.fs.exists(absolutePath);
      return exists ? `file://${absolutePath}` : null;
    },
    async listDirectory(path) {
      const absolutePath = getAbsolutePath(path);
      const exists = await BlobUtil.fs.isDir(absolutePath);
      return exists ? BlobUtil.fs.ls(absolutePath) : [];
    },
    deletePath: path => deleteIfExists(getAbsolutePath(path)),
  };
}
