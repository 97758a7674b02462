import type { Network } from '../src/services/network/types';

export interface FakeNetwork extends Network {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let currentState = true;
  return {
    addConnectionListener(listener) {
      listeners.add(listener);
      listener(currentState);
      return () => listeners.delete(listener);
    },
    isConnected: () => currentState,
    setConnected(isConnected) {
      currentState = isConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}
