import { jest } from '@jest/globals';

import { createFakeAudioPlayer } from '../dev/audioPlayer.fake';
import { createFakeBilling } from '../dev/billing.fake';
import { createFakeClipboard } from '../dev/clipboard.fake';
import { createFakeCrashReporter } from '../dev/crashReporter.fake';
import { createFakeDocumentPicker } from '../dev/documentPicker.fake';
import { createFakeFileSaver } from '../dev/fileSaver.fake';
import { createFakeFileStore } from '../dev/fileStore.fake';
import { createFakeHaptics } from '../dev/haptics.fake';
import { createFakeKeyValueStorage } from '../dev/keyValueStorage.fake';
import { createFakeNetwork } from '../dev/network.fake';
import { createFakeNotifier } from '../dev/notifier.fake';
import { createFakeShareSheet } from '../dev/shareSheet.fake';
import { createFakeTokenStore } from '../dev/tokenStore.fake';
import type { Account, SongDetail, SongSummary } from '../src/api/generated';
import { createHttpClient } from '../src/api/httpClient';
import type { Services } from '../src/services';
import type { Credentials } from '../src/services/tokenStore/types';
import { FakeApi } from './FakeApi';
import { FakeWebSocket } from './FakeWebSocket';
import { buildAccount, buildSongDetail, CATALOG } from './fixtures';

export const TEST_TOKEN = 'test-token';

export interface EnvironmentOptions {
  account?: Account;
  songs?: (SongSummary | SongDetail)[];
  isSignedIn?: boolean;
}

function createFakeApi(account: Account, songs: SongSummary[]): FakeApi {
  const api = new FakeApi();
  api.setReply('GET /health', { status: 'ok' });
  api.setReply('GET /catalog', CATALOG);
  api.setReply('GET /me', account);
  api.setReply('POST /auth/refresh', { token: TEST_TOKEN });
  api.setReply('POST /auth/sign-out', null);
  api.setReply('GET /playlists', []);
  api.setReply('GET /quiz/cards', []);
  api.setReply('GET /quiz/reviews', { reviews: [], cursor: 0, hasMore: false });
  api.setReply(
    'GET /songs',
    songs.map(song => ({ ...song, lines: undefined })),
  );
  songs.forEach(song =>
    api.setReply(`GET /songs/${song.id}`, () => buildSongDetail(song)),
  );
  return api;
}

function createFakeServices(api: FakeApi, credentials: Credentials | null) {
  const network = createFakeNetwork();
  const httpClient = createHttpClient('https://api.test');
  httpClient.defaults.adapter = config =>
    api.handleRequest(config, network.isConnected());
  return {
    appVersion: '1.0',
    audioPlayer: createFakeAudioPlayer(),
    billing: createFakeBilling(),
    clipboard: createFakeClipboard(),
    crashReporter: createFakeCrashReporter(),
    documentPicker: createFakeDocumentPicker(),
    fileSaver: createFakeFileSaver(),
    fileStore: createFakeFileStore(),
    haptics: createFakeHaptics(),
    httpClient,
    keyValueStorage: createFakeKeyValueStorage(),
    network,
    notifier: createFakeNotifier(),
    shareSheet: createFakeShareSheet(),
    tokenStore: createFakeTokenStore(credentials),
  } satisfies Services;
}

/** A phone and a server, on fake timers. Reuse one to test a restart of the app. */
export function createTestEnvironment({
  account = buildAccount(),
  songs = [],
  isSignedIn = true,
}: EnvironmentOptions = {}) {
  jest.useFakeTimers();
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  const api = createFakeApi(account, songs);
  const credentials = isSignedIn
    ? { userId: account.id, token: TEST_TOKEN }
    : null;
  return { api, services: createFakeServices(api, credentials) };
}

export type TestEnvironment = ReturnType<typeof createTestEnvironment>;
