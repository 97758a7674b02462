import type { AxiosInstance } from 'axios';

import type { AudioPlayer } from './audioPlayer/types';
import type { Billing } from './billing/types';
import type { Clipboard } from './clipboard/types';
import type { CrashReporter } from './crashReporter/types';
import type { DocumentPicker } from './documentPicker/types';
import type { FileSaver } from './fileSaver/types';
import type { FileStore } from './fileStore/types';
import type { Haptics } from './haptics/types';
import type { KeyValueStorage } from './keyValueStorage/types';
import type { Network } from './network/types';
import type { Notifier } from './notifier/types';
import type { ShareSheet } from './shareSheet/types';
import type { TokenStore } from './tokenStore/types';

/** Everything outside JavaScript that the app uses. The entry point supplies it. */
export interface Services {
  appVersion: string;
  audioPlayer: AudioPlayer;
  billing: Billing;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  documentPicker: DocumentPicker;
  fileSaver: FileSaver;
  fileStore: FileStore;
  haptics: Haptics;
  httpClient: AxiosInstance;
  keyValueStorage: KeyValueStorage;
  network: Network;
  notifier: Notifier;
  shareSheet: ShareSheet;
  tokenStore: TokenStore;
}
