import type { DocumentPicker } from '../../src/services/documentPicker/types';

function chooseFile(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function createPreviewDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      const file = await chooseFile();
      return (
        file && {
          name: file.name,
          sizeBytes: file.size,
          appendToForm: (form, fieldName) => form.append(fieldName, file),
        }
      );
    },
  };
}
