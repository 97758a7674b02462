import type { KeyValueStorage } from '../../src/services/keyValueStorage/types';
import type { TokenStore } from '../../src/services/tokenStore/types';

const CREDENTIALS_KEY = 'credentials';

export function createPreviewKeyValueStorage(): KeyValueStorage {
  return {
    getAllKeys: async () => Object.keys(localStorage),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) =>
        localStorage.setItem(key, value),
      );
    },
    async removeMany(keys) {
      keys.forEach(key => localStorage.removeItem(key));
    },
  };
}

export function createPreviewTokenStore(): TokenStore {
  return {
    loadCredentials: async () =>
      JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null'),
    saveCredentials: async credentials =>
      localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
    deleteCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
  };
}
