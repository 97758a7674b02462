import { pick } from '@react-native-documents/picker';

import {
  createFakeDocumentPicker,
  type FakeDocumentPicker,
} from '../../../../dev/documentPicker.fake';
import { createNativeDocumentPicker } from '../native';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
}));

const mockPick = pick as jest.Mock;
const DOCUMENT = { name: 'Cells.md', sizeBytes: 120 };

function createNativeFixture(): FakeDocumentPicker {
  return {
    ...createNativeDocumentPicker(),
    setSelection(document) {
      if (document) {
        mockPick.mockResolvedValue([
          {
            uri: 'content://notes/1',
            name: document.name,
            size: document.sizeBytes,
            type: null,
          },
        ]);
      } else {
        mockPick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
      }
    },
  };
}

describe.each([
  ['native', createNativeFixture],
  ['fake', createFakeDocumentPicker],
])('%s document picker', (_name, createPicker) => {
  it('returns the name and size of the picked file', async () => {
    const picker = createPicker();
    picker.setSelection(DOCUMENT);

    expect(await picker.pickDocument()).toMatchObject(DOCUMENT);
  });

  it('returns null when the user cancels', async () => {
    const picker = createPicker();
    picker.setSelection(null);

    expect(await picker.pickDocument()).toBeNull();
  });
});

it('gives a file of unknown type the MIME type that an Android upload requires', async () => {
  const picker = createNativeFixture();
  picker.setSelection(DOCUMENT);
  const form = new FormData();
  const append = jest.spyOn(form, 'append');

  (await picker.pickDocument())?.appendToForm(form, 'file');

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'content://notes/1',
    name: 'Cells.md',
    type: 'application/octet-stream',
  });
});

it('rejects for a failure other than cancellation', async () => {
  mockPick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(createNativeDocumentPicker().pickDocument()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
