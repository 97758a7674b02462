import type { Credentials, TokenStore } from '../src/services/tokenStore/types';

export function createFakeTokenStore(
  initialCredentials: Credentials | null = null,
): TokenStore {
  let storedCredentials = initialCredentials;
  return {
    loadCredentials: async () => storedCredentials,
    async saveCredentials(credentials) {
      storedCredentials = credentials;
    },
    async deleteCredentials() {
      storedCredentials = null;
    },
  };
}
