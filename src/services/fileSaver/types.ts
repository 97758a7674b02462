export interface RemoteFile {
  url: string;
  fileName: string;
  sizeBytes: number;
}

export interface SaveOptions {
  signal: AbortSignal;
  /** `receivedBytes` is the total over all files. */
  onProgress(receivedBytes: number): void;
}

export type SaveOutcome = 'saved' | 'cancelled';

/** Downloads files and saves them through the system file picker. */
export interface FileSaver {
  /** False on Android, whose picker saves one file per dialog. */
  readonly canSaveMultipleFiles: boolean;
  /** Rejects when a download or a write fails. */
  saveFiles(files: RemoteFile[], options: SaveOptions): Promise<SaveOutcome>;
}
