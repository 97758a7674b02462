import type {
  DocumentPicker,
  PickedDocument,
} from '../src/services/documentPicker/types';

type FakeDocument = Pick<PickedDocument, 'name' | 'sizeBytes'>;

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets what the user picks; `null` cancels. */
  setSelection(document: FakeDocument | null): void;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  let selection: PickedDocument | null = null;
  return {
    pickDocument: async () => selection,
    setSelection(document) {
      selection = document && {
        ...document,
        appendToForm: (form, fieldName) =>
          form.append(fieldName, document.name),
      };
    },
  };
}
