import NetInfo from '@react-native-community/netinfo';

import type { Network } from './types';

export function createNativeNetwork(): Network {
  // NetInfo's own probe calls a third-party host. The app probes its API instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    addConnectionListener(listener) {
      return NetInfo.addEventListener(state =>
        listener(state.isConnected ?? true),
      );
    },
  };
}
