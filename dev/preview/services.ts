import { version } from '../../package.json';
import { createHttpClient } from '../../src/api/httpClient';
import { createNativeAudioPlayer } from '../../src/services/audioPlayer/native';
import type { Services } from '../../src/services/types';
import { createFakeBilling } from '../billing.fake';
import { createFakeCrashReporter } from '../crashReporter.fake';
import { createFakeHaptics } from '../haptics.fake';
import { createFakeNotifier } from '../notifier.fake';
import { createPreviewDocumentPicker } from './documentPicker';
import { createPreviewFileSaver } from './fileSaver';
import { createPreviewFileStore } from './fileStore';
import { createPreviewNetwork } from './network';
import { createPreviewShareSheet } from './shareSheet';
import {
  createPreviewKeyValueStorage,
  createPreviewTokenStore,
} from './storage';

export function createPreviewServices(apiUrl: string): Services {
  const previewServices: Services = {
    appVersion: version,
    audioPlayer: createNativeAudioPlayer(),
    billing: createFakeBilling(),
    clipboard: { readText: () => navigator.clipboard.readText() },
    crashReporter: createFakeCrashReporter(),
    documentPicker: createPreviewDocumentPicker(),
    fileSaver: createPreviewFileSaver(),
    fileStore: createPreviewFileStore(),
    haptics: createFakeHaptics(),
    httpClient: createHttpClient(apiUrl),
    keyValueStorage: createPreviewKeyValueStorage(),
    network: createPreviewNetwork(),
    notifier: createFakeNotifier(),
    shareSheet: createPreviewShareSheet(),
    tokenStore: createPreviewTokenStore(),
  };
  // End-to-end tests and the browser console control the fakes through this global.
  Object.assign(globalThis, { previewServices });
  return previewServices;
}
