import type { FileSaver, RemoteFile } from '../src/services/fileSaver/types';

export interface FakeFileSaver extends FileSaver {
  readonly savedFiles: RemoteFile[];
}

export function createFakeFileSaver({
  canSaveMultipleFiles = true,
} = {}): FakeFileSaver {
  const savedFiles: RemoteFile[] = [];
  return {
    savedFiles,
    canSaveMultipleFiles,
    async saveFiles(files, { signal, onProgress }) {
      let receivedBytes = 0;
      for (const file of files) {
        receivedBytes += file.sizeBytes;
        onProgress(receivedBytes);
        if (signal.aborted) {
          return 'cancelled';
        }
      }
      savedFiles.push(...(canSaveMultipleFiles ? files : files.slice(0, 1)));
      return 'saved';
    },
  };
}
