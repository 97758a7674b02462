import type { FileSaver } from '../../src/services/fileSaver/types';

/** Saves to the browser's download directory in place of the system picker. */
export function createPreviewFileSaver(): FileSaver {
  return {
    canSaveMultipleFiles: !navigator.userAgent.includes('Android'),
    async saveFiles(files) {
      for (const { uri, fileName } of files) {
        const anchor = document.createElement('a');
        anchor.href = uri;
        anchor.download = fileName;
        anchor.click();
      }
      return 'saved';
    },
  };
}
