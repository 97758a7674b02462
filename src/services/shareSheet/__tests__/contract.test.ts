import Share from 'react-native-share';

import { createFakeShareSheet } from '../../../../dev/shareSheet.fake';
import { createNativeShareSheet } from '../native';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const LINK = { url: 'https://api.test/s/abc', message: 'Listen' };

function createDismissedNativeSheet() {
  const sharedLinks: unknown[] = [];
  jest
    .mocked(Share.open)
    .mockImplementation(async ({ failOnCancel = true, ...link }) => {
      sharedLinks.push(link);
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true, message: '' };
    });
  return { ...createNativeShareSheet(), sharedLinks };
}

it.each([
  ['native', createDismissedNativeSheet],
  ['fake', createFakeShareSheet],
])(
  '%s share sheet offers the link and resolves when dismissed',
  async (_name, createSheet) => {
    const sheet = createSheet();

    await sheet.shareLink(LINK);

    expect(sheet.sharedLinks).toEqual([LINK]);
  },
);
