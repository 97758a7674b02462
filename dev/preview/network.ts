import type { Network } from '../../src/services/network/types';
import { createFakeNetwork } from '../network.fake';

export function createPreviewNetwork(): Network {
  const network = createFakeNetwork();
  network.setConnected(navigator.onLine);
  window.addEventListener('online', () => network.setConnected(true));
  window.addEventListener('offline', () => network.setConnected(false));
  return network;
}
