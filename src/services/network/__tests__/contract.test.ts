import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createFakeNetwork } from '../../../../dev/network.fake';
import { createNativeNetwork } from '../native';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function createNativeFixture() {
  const listeners = new Set<(state: NetInfoState) => void>();
  jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
    listeners.add(listener);
    // NetInfo reports `null` until it has determined the state.
    listener({ isConnected: null } as NetInfoState);
    return () => listeners.delete(listener);
  });
  return {
    ...createNativeNetwork(),
    setConnected: (isConnected: boolean) =>
      listeners.forEach(listener => listener({ isConnected } as NetInfoState)),
  };
}

describe.each([
  ['native', createNativeFixture],
  ['fake', createFakeNetwork],
])('%s network', (_name, createNetwork) => {
  it('reports connected at first, then each change', () => {
    const network = createNetwork();
    const listener = jest.fn();
    network.addConnectionListener(listener);

    network.setConnected(false);

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });

  it('reports nothing to a removed listener', () => {
    const network = createNetwork();
    const listener = jest.fn();
    const removeListener = network.addConnectionListener(listener);

    removeListener();
    network.setConnected(false);

    expect(listener).not.toHaveBeenCalledWith(false);
  });
});
