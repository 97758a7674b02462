export interface Clipboard {
  /** Returns an empty string when the clipboard holds no text. */
  readText(): Promise<string>;
}
