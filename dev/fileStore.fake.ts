import {
  DownloadError,
  type DownloadRequest,
  type FileStore,
  type StoragePath,
} from '../src/services/fileStore/types';

export function isWithinPath(filePath: string, path: StoragePath): boolean {
  return filePath === path || filePath.startsWith(`${path}/`);
}

export function listChildNames(
  filePaths: string[],
  directory: StoragePath,
): string[] {
  const names = filePaths
    .filter(filePath => filePath.startsWith(`${directory}/`))
    .map(filePath => filePath.slice(directory.length + 1).split('/')[0]);
  return [...new Set(names)];
}

/** An in-memory store. A downloaded file contains its own URL. */
export class FakeFileStore implements FileStore {
  readonly files = new Map<string, string>();
  freeBytes = Infinity;
  /** Downloads whose URL matches fail halfway. */
  failingUrlPattern: RegExp | null = null;
  /** Downloads whose URL matches stop halfway until they are cancelled. */
  stalledUrlPattern: RegExp | null = null;

  async downloadFile(request: DownloadRequest) {
    const { url, path, expectedSizeBytes, onProgress, signal } = request;
    await Promise.resolve();
    onProgress?.(Math.floor(expectedSizeBytes / 2));
    if (this.stalledUrlPattern?.test(url) && !signal?.aborted) {
      await new Promise(resolve => signal?.addEventListener('abort', resolve));
    }
    if (signal?.aborted) {
      throw new DownloadError('cancelled');
    }
    if (expectedSizeBytes > this.freeBytes) {
      throw new DownloadError('storage_full');
    }
    if (this.failingUrlPattern?.test(url)) {
      throw new DownloadError('transfer_failed');
    }
    this.files.set(path, url);
    onProgress?.(expectedSizeBytes);
  }

  async writeFile(path: StoragePath, contents: string) {
    this.files.set(path, contents);
  }

  async readTextFile(path: StoragePath) {
    const contents = this.files.get(path);
    if (contents === undefined) {
      throw new Error(`No file at path ${path}`);
    }
    return contents;
  }

  async getFileUri(path: StoragePath) {
    return this.files.has(path) ? `file:///${path}` : null;
  }

  async listDirectory(path: StoragePath) {
    return listChildNames([...this.files.keys()], path);
  }

  async deletePath(path: StoragePath) {
    [...this.files.keys()]
      .filter(filePath => isWithinPath(filePath, path))
      .forEach(filePath => this.files.delete(filePath));
  }
}

export function createFakeFileStore(): FakeFileStore {
  return new FakeFileStore();
}
