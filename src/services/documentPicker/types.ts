export interface PickedDocument {
  name: string;
  /** `null` when the file's provider does not report it. */
  sizeBytes: number | null;
  appendToForm(form: FormData, fieldName: string): void;
}

export interface DocumentPicker {
  /** Resolves with `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
