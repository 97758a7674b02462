import { AppState } from 'react-native';

import { advanceTime } from '../../../../jest';
import {
  removeDownloads,
  requestDownloads,
} from '../../downloads/downloadsSlice';
import { selectPlaybackError } from '../playerSelectors';
import {
  changeLyricsMode,
  pausePlayback,
  resumePlayback,
} from '../playerThunks';
import {
  SONG_DURATION_MS,
  startListeningStore,
  startPlaying,
  URL_LIFETIME_MS,
} from './playerTesting';

const AUDIO_ROUTE = 'GET /songs/cells/audio';
const FULL_MIX_URL = 'https://media.test/cells/full';

afterEach(() => {
  AppState.currentState = 'active';
});

it('switches to the gaps mix at the same position', async () => {
  const app = await startPlaying();
  await app.advancePlayback(3000);

  await app.dispatchAndSettle(changeLyricsMode('fillGaps'));

  expect(app.audioPlayer).toMatchObject({
    loadedUri: 'https://media.test/cells/gaps',
    positionMs: 3000,
    isPlaying: true,
  });
});

it('keeps the source when the new mode uses the same mix', async () => {
  const app = await startPlaying();

  await app.dispatchAndSettle(changeLyricsMode('hideLyrics'));

  expect(app.audioPlayer.requestedUris).toEqual([FULL_MIX_URL]);
});

it('keeps playing, with a message, when the gaps mix cannot be fetched', async () => {
  const app = await startPlaying();
  app.disconnectNetwork();

  await app.dispatchAndSettle(changeLyricsMode('fillGaps'));

  expect(app.audioPlayer).toMatchObject({
    loadedUri: FULL_MIX_URL,
    isPlaying: true,
  });
  expect(app.getToast()).toContain('You’re offline');
});

it('discards the response for a song that has been skipped', async () => {
  const app = await startListeningStore();
  let sendReply;
  app.api.setReply(
    AUDIO_ROUTE,
    () => new Promise(resolve => (sendReply = resolve)),
  );
  await app.startQueue(0);
  await app.startQueue(1);

  sendReply({ url: FULL_MIX_URL });
  await advanceTime(0);

  expect(app.audioPlayer.loadedUri).toBe('https://media.test/enzymes/full');
});

it('stays paused when Pause is pressed during a load', async () => {
  const app = await startListeningStore();
  let sendReply;
  app.api.setReply(
    AUDIO_ROUTE,
    () => new Promise(resolve => (sendReply = resolve)),
  );
  await app.startQueue();

  await app.dispatchAndSettle(pausePlayback());
  sendReply({ url: FULL_MIX_URL });
  await advanceTime(0);

  expect(app.audioPlayer).toMatchObject({
    loadedUri: FULL_MIX_URL,
    isPlaying: false,
  });
});

it('renews an expired URL and resumes at the same position', async () => {
  const app = await startPlaying();
  await app.advancePlayback(3000);
  await app.dispatchAndSettle(pausePlayback());
  await advanceTime(URL_LIFETIME_MS);

  await app.dispatchAndSettle(resumePlayback());

  expect(app.api.getRequests(AUDIO_ROUTE)).toHaveLength(2);
  expect(app.audioPlayer).toMatchObject({ positionMs: 3000, isPlaying: true });
});

it('reopens a stream that ends before the song does', async () => {
  const app = await startPlaying();
  await app.advancePlayback(5000);

  app.audioPlayer.endStream();
  await advanceTime(0);

  expect(app.audioPlayer).toMatchObject({
    loadedUri: FULL_MIX_URL,
    positionMs: 5000,
    isPlaying: true,
  });
});

it('fails when a reopened stream ends again without progress', async () => {
  const app = await startPlaying();
  await app.advancePlayback(5000);
  app.audioPlayer.endStream();
  await advanceTime(0);

  app.audioPlayer.endStream();

  expect(selectPlaybackError(app.store.getState())).toBe('audio_unreadable');
});

it('loads the song again when Play follows a failure', async () => {
  const app = await startListeningStore();
  app.audioPlayer.unreadableUris.add(FULL_MIX_URL);
  await app.startQueue();
  app.audioPlayer.unreadableUris.clear();

  await app.dispatchAndSettle(resumePlayback());

  expect(app.audioPlayer.isPlaying).toBe(true);
});

it('times out after buffering for 30 s', async () => {
  const { audioPlayer, store } = await startPlaying();

  audioPlayer.emitEvent({ type: 'buffering', isBuffering: true });
  await advanceTime(30_000);

  expect(selectPlaybackError(store.getState())).toBe('timeout');
});

it('loads the song, paused, when the connection returns', async () => {
  const app = await startListeningStore();
  app.disconnectNetwork();
  await app.startQueue();

  app.network.setConnected(true);
  await advanceTime(1000);

  expect(app.audioPlayer).toMatchObject({
    loadedUri: FULL_MIX_URL,
    isPlaying: false,
  });
});

it('continues from the stream when the download is removed', async () => {
  const app = await startListeningStore();
  await app.dispatchAndSettle(requestDownloads(['cells']));
  await app.startQueue();
  await app.advancePlayback(2000);

  await app.dispatchAndSettle(removeDownloads(['cells']));

  expect(app.audioPlayer).toMatchObject({
    loadedUri: FULL_MIX_URL,
    positionMs: 2000,
  });
});

it('plays the next song from a file while the app is in the background', async () => {
  const app = await startPlaying();
  AppState.currentState = 'background';

  await app.advancePlayback(SONG_DURATION_MS);

  expect(app.audioPlayer.loadedUri).toMatch(/^file:\/\/\/cache\/playback\//);
});
