import Share from 'react-native-share';

import type { ShareSheet } from './types';

export function createNativeShareSheet(): ShareSheet {
  return {
    async shareLink({ url, message }) {
      await Share.open({ url, message, failOnCancel: false });
    },
  };
}
