import type { Clipboard } from '../src/services/clipboard/types';

export interface FakeClipboard extends Clipboard {
  writeText(text: string): void;
}

export function createFakeClipboard(): FakeClipboard {
  let copiedText = '';
  return {
    readText: async () => copiedText,
    writeText(text) {
      copiedText = text;
    },
  };
}
