import axios from 'axios';

import {
  DownloadError,
  type DownloadRequest,
  type FileStore,
} from '../../src/services/fileStore/types';
import { isWithinPath, listChildNames } from '../fileStore.fake';

const openCache = () => caches.open('earmark-files');
const getCacheKey = (path: string) => `/${encodeURIComponent(path)}`;

async function readBlob(path: string): Promise<Blob | undefined> {
  const response = await (await openCache()).match(getCacheKey(path));
  return response?.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(getCacheKey(path), new Response(blob));
}

async function listFilePaths(): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests.map(({ url }) =>
    decodeURIComponent(new URL(url).pathname.slice(1)),
  );
}

async function downloadFile(request: DownloadRequest): Promise<void> {
  const { url, path, expectedSizeBytes, onProgress, signal } = request;
  try {
    const { data } = await axios.get<Blob>(url, {
      responseType: 'blob',
      signal,
      onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
    });
    if (data.size !== expectedSizeBytes) {
      throw new DownloadError('transfer_failed');
    }
    await writeBlob(path, data);
  } catch {
    throw new DownloadError(signal?.aborted ? 'cancelled' : 'transfer_failed');
  }
}

/** Keeps files in the browser's Cache Storage, so they survive a reload. */
export function createPreviewFileStore(): FileStore {
  return {
    downloadFile,
    writeFile(path, contents, encoding) {
      const part =
        encoding === 'utf8'
          ? contents
          : Uint8Array.from(atob(contents), byte => byte.charCodeAt(0));
      return writeBlob(path, new Blob([part]));
    },
    async readTextFile(path) {
      const blob = await readBlob(path);
      if (!blob) {
        throw new Error(`No file at path ${path}`);
      }
      return blob.text();
    },
    async getFileUri(path) {
      const blob = await readBlob(path);
      return blob ? URL.createObjectURL(blob) : null;
    },
    listDirectory: async path => listChildNames(await listFilePaths(), path),
    async deletePath(path) {
      const cache = await openCache();
      const filePaths = await listFilePaths();
      await Promise.all(
        filePaths
          .filter(filePath => isWithinPath(filePath, path))
          .map(filePath => cache.delete(getCacheKey(filePath))),
      );
    },
  };
}
