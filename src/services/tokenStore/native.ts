import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStore } from './types';

const service = 'com.earmark.app.session';

export function createNativeTokenStore(): TokenStore {
  return {
    async loadCredentials() {
      const entry = await getGenericPassword({ service });
      return entry ? { userId: entry.username, token: entry.password } : null;
    },
    async saveCredentials({ userId, token }) {
      const result = await setGenericPassword(userId, token, {
        service,
        // Readable behind the lock screen, and excluded from backups.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`The keychain refused a write to service ${service}`);
      }
    },
    async deleteCredentials() {
      await resetGenericPassword({ service });
    },
  };
}
