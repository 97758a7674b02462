import { createHttpClient } from '../api/httpClient';
import { createNativeAudioPlayer } from './audioPlayer/native';
import { createNativeBilling } from './billing/native';
import { getBuildConfig } from './buildConfig';
import { createNativeClipboard } from './clipboard/native';
import { createNativeCrashReporter } from './crashReporter/native';
import { createNativeDocumentPicker } from './documentPicker/native';
import { createNativeFileSaver } from './fileSaver/native';
import { createNativeFileStore } from './fileStore/native';
import { createNativeHaptics } from './haptics/native';
import { createNativeKeyValueStorage } from './keyValueStorage/native';
import { createNativeNetwork } from './network/native';
import { createNativeNotifier } from './notifier/native';
import { createNativeShareSheet } from './shareSheet/native';
import { createNativeTokenStore } from './tokenStore/native';
import type { Services } from './types';

export function createNativeServices(): Services {
  const { apiUrl, appVersion, isCrashReportingEnabled } = getBuildConfig();
  return {
    appVersion,
    crashReporter: createNativeCrashReporter(isCrashReportingEnabled),
    audioPlayer: createNativeAudioPlayer(),
    billing: createNativeBilling(),
    clipboard: createNativeClipboard(),
    documentPicker: createNativeDocumentPicker(),
    fileSaver: createNativeFileSaver(),
    fileStore: createNativeFileStore(),
    haptics: createNativeHaptics(),
    httpClient: createHttpClient(apiUrl),
    keyValueStorage: createNativeKeyValueStorage(),
    network: createNativeNetwork(),
    notifier: createNativeNotifier(),
    shareSheet: createNativeShareSheet(),
    tokenStore: createNativeTokenStore(),
  };
}
