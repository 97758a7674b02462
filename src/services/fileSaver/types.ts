export interface LocalFile {
  /** Without percent-encoding, as `FileStore.getFileUri` returns it. */
  uri: string;
  /** Used on Android; iOS takes the last segment of `uri`. */
  fileName: string;
  mimeType: string;
}

export type SaveOutcome = 'saved' | 'cancelled';

/** Copies files to a location that the user chooses in the system file picker. */
export interface FileSaver {
  /** False on Android, whose picker saves one file per dialog. */
  readonly canSaveMultipleFiles: boolean;
  /** Rejects when a write fails, or when the picker cannot save all of `files`. */
  saveFiles(files: LocalFile[]): Promise<SaveOutcome>;
}
