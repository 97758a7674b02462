import NativeClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from './types';

export function createNativeClipboard(): Clipboard {
  return { readText: () => NativeClipboard.getString() };
}
