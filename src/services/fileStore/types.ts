/** The system may empty `cache`; `downloads` is kept but not backed up. */
export type StorageRoot = 'downloads' | 'cache';

/** Relative, because iOS moves the app's container on each update. */
export type StoragePath = StorageRoot | `${StorageRoot}/${string}`;

export type DownloadErrorCode =
  'cancelled' | 'storage_full' | 'transfer_failed';

export class DownloadError extends Error {
  readonly code: DownloadErrorCode;

  constructor(code: DownloadErrorCode) {
    super(`Download stopped with code ${code}`);
    this.name = 'DownloadError';
    this.code = code;
  }
}

export interface DownloadRequest {
  url: string;
  path: StoragePath;
  expectedSizeBytes: number;
  onProgress?: (receivedBytes: number) => void;
  signal?: AbortSignal;
}

export interface FileStore {
  /** Stores the whole file, or rejects with `DownloadError` and stores nothing. */
  downloadFile(request: DownloadRequest): Promise<void>;
  writeFile(
    path: StoragePath,
    contents: string,
    encoding: 'utf8' | 'base64',
  ): Promise<void>;
  /** Rejects if `path` does not exist. */
  readTextFile(path: StoragePath): Promise<string>;
  /** Returns a URI without percent-encoding, or `null` if `path` does not exist. */
  getFileUri(path: StoragePath): Promise<string | null>;
  /** Returns the names of direct children; none if `path` does not exist. */
  listDirectory(path: StoragePath): Promise<string[]>;
  /** Deletes a file or a directory tree, if it exists. */
  deletePath(path: StoragePath): Promise<void>;
}
