import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { FileSaver, LocalFile } from './types';

// `encodeURI` keeps "#" and "?", which a song title can put in a file name.
function encodeFileUri(uri: string): string {
  return encodeURI(uri).replace(/[#?]/g, encodeURIComponent);
}

async function copyThroughPicker(files: LocalFile[]): Promise<void> {
  const results = await saveDocuments({
    sourceUris: files.map(({ uri }) => encodeFileUri(uri)),
    fileName: files[0].fileName,
    mimeType: files[0].mimeType,
    copy: true,
  });
  const failure = results.find(({ error }) => error);
  if (failure) {
    throw new Error(`saveDocuments returned error ${failure.error}`);
  }
}

export function createNativeFileSaver(): FileSaver {
  const canSaveMultipleFiles = Platform.OS === 'ios';
  return {
    canSaveMultipleFiles,
    async saveFiles(files) {
      if (files.length > 1 && !canSaveMultipleFiles) {
        throw new Error(`files must have length 1, got ${files.length}`);
      }
      try {
        await copyThroughPicker(files);
        return 'saved';
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return 'cancelled';
        }
        throw error;
      }
    },
  };
}
