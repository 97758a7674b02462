import type { FileSaver, RemoteFile } from '../../src/services/fileSaver/types';

async function fetchFile(file: RemoteFile, signal: AbortSignal): Promise<File> {
  const response = await fetch(file.url, { signal });
  if (!response.ok) {
    throw new Error(`Expected status 200, got ${response.status}`);
  }
  return new File([await response.blob()], file.fileName);
}

function startBrowserDownload(file: File): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(file);
  anchor.download = file.name;
  anchor.click();
}

/** Saves to the browser's download directory in place of the system picker. */
export function createPreviewFileSaver(): FileSaver {
  return {
    canSaveMultipleFiles: !navigator.userAgent.includes('Android'),
    async saveFiles(files, { signal, onProgress }) {
      const fetchedFiles: File[] = [];
      try {
        for (const file of files) {
          fetchedFiles.push(await fetchFile(file, signal));
          onProgress(fetchedFiles.reduce((total, { size }) => total + size, 0));
        }
      } catch (error) {
        if (signal.aborted) {
          return 'cancelled';
        }
        throw error;
      }
      fetchedFiles.forEach(startBrowserDownload);
      return 'saved';
    },
  };
}
