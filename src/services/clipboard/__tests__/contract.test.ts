import NativeClipboard from '@react-native-clipboard/clipboard';

import { createFakeClipboard } from '../../../../dev/clipboard.fake';
import { createNativeClipboard } from '../native';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
}));

function createNativeFixture() {
  return {
    ...createNativeClipboard(),
    writeText: (text: string) =>
      jest.mocked(NativeClipboard.getString).mockResolvedValue(text),
  };
}

it.each([
  ['native', createNativeFixture],
  ['fake', createFakeClipboard],
])(
  '%s clipboard returns the copied text unchanged',
  async (_name, createClipboard) => {
    const clipboard = createClipboard();

    clipboard.writeText(' • CO₂\r\n');

    expect(await clipboard.readText()).toBe(' • CO₂\r\n');
  },
);
