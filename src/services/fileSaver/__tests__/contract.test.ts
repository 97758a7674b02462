import { saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import {
  createFakeFileSaver,
  type FakeFileSaver,
} from '../../../../dev/fileSaver.fake';
import { createNativeFileSaver } from '../native';

jest.mock('@react-native-documents/picker', () => ({
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const FILE = {
  uri: 'file:///cache/Why 100% #1? - vocals.flac',
  fileName: 'Why 100% #1? - vocals.flac',
  mimeType: 'audio/flac',
};

function createNativeFixture(outcome: FakeFileSaver['outcome']) {
  jest.mocked(saveDocuments).mockImplementation(async () => {
    if (outcome === 'cancelled') {
      throw Object.assign(new Error(), { code: 'OPERATION_CANCELED' });
    }
    return [
      {
        uri: 'content://saved',
        name: null,
        error: outcome === 'failed' ? 'ENOSPC' : null,
      },
    ];
  });
  return createNativeFileSaver();
}

function createFakeFixture(outcome: FakeFileSaver['outcome']) {
  return Object.assign(createFakeFileSaver(), {
    outcome,
    canSaveMultipleFiles: Platform.OS === 'ios',
  });
}

describe.each([
  ['native', createNativeFixture],
  ['fake', createFakeFixture],
])('%s file saver', (_name, createSaver) => {
  it('resolves to saved when the user chooses a location', async () => {
    expect(await createSaver('saved').saveFiles([FILE])).toBe('saved');
  });

  it('resolves to cancelled when the user closes the picker', async () => {
    expect(await createSaver('cancelled').saveFiles([FILE])).toBe('cancelled');
  });

  it('rejects when a write fails', async () => {
    await expect(createSaver('failed').saveFiles([FILE])).rejects.toThrow();
  });

  it('accepts several files only on iOS', async () => {
    const [result] = await Promise.allSettled([
      createSaver('saved').saveFiles([FILE, FILE]),
    ]);

    expect(result.status).toBe(
      Platform.OS === 'ios' ? 'fulfilled' : 'rejected',
    );
  });
});

it('percent-encodes the source URI', async () => {
  await createNativeFixture('saved').saveFiles([FILE]);

  expect(saveDocuments).toHaveBeenLastCalledWith(
    expect.objectContaining({
      sourceUris: ['file:///cache/Why%20100%25%20%231%3F%20-%20vocals.flac'],
    }),
  );
});
