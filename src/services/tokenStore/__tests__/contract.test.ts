import { setGenericPassword } from 'react-native-keychain';

import { createFakeTokenStore } from '../../../../dev/tokenStore.fake';
import { createNativeTokenStore } from '../native';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: jest.fn(
      async ({ service }) => entries.get(service) ?? false,
    ),
    resetGenericPassword: jest.fn(async ({ service }) =>
      entries.delete(service),
    ),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      entries.set(service, { username, password });
      return { service };
    }),
  };
});

const CREDENTIALS = { userId: 'user-1', token: 'token-1' };

describe.each([
  ['native', createNativeTokenStore],
  ['fake', createFakeTokenStore],
])('%s token store', (_name, createTokenStore) => {
  it('returns the saved credentials', async () => {
    const tokenStore = createTokenStore();

    await tokenStore.saveCredentials(CREDENTIALS);

    expect(await tokenStore.loadCredentials()).toEqual(CREDENTIALS);
  });

  it('returns null after deletion', async () => {
    const tokenStore = createTokenStore();
    await tokenStore.saveCredentials(CREDENTIALS);

    await tokenStore.deleteCredentials();

    expect(await tokenStore.loadCredentials()).toBeNull();
  });
});

it('rejects when the keychain reports a failed write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(
    createNativeTokenStore().saveCredentials(CREDENTIALS),
  ).rejects.toThrow('refused a write');
});
