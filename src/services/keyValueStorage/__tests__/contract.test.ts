import { createFakeKeyValueStorage } from '../../../../dev/keyValueStorage.fake';
import { createNativeKeyValueStorage } from '../native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

describe.each([
  ['native', createNativeKeyValueStorage],
  ['fake', createFakeKeyValueStorage],
])('%s key-value storage', (_name, createStorage) => {
  it('returns stored values, and null for a missing key', async () => {
    const storage = createStorage();

    await storage.setMany({ first: '1' });

    expect(await storage.getMany(['first', 'missing'])).toEqual({
      first: '1',
      missing: null,
    });
  });

  it('lists only the keys that were not removed', async () => {
    const storage = createStorage();
    await storage.setMany({ first: '1', second: '2' });

    await storage.removeMany(['first', 'missing']);

    expect(await storage.getAllKeys()).toEqual(['second']);
  });
});
