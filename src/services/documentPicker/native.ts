import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';

import type { DocumentPicker, PickedDocument } from './types';

function convertResponse(response: DocumentPickerResponse): PickedDocument {
  const name = response.name ?? 'notes';
  const type = response.type ?? 'application/octet-stream';
  return {
    name,
    sizeBytes: response.size,
    appendToForm: (form, fieldName) =>
      form.append(fieldName, { uri: response.uri, name, type }),
  };
}

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      try {
        // No type filter: providers disagree on the type of a Markdown file.
        const [response] = await pick({ mode: 'import' });
        return convertResponse(response);
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}
