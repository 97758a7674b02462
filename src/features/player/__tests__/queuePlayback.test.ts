import { signOutLocally } from '../../../store/sessionThunks';
import { advanceTime, buildSongDetail } from '../../../../jest';
import { requestDownloads } from '../../downloads/downloadsSlice';
import {
  selectPlaybackError,
  selectQueue,
  selectQueueSongId,
  selectSettings,
} from '../playerSelectors';
import { updateSettings } from '../playerSlice';
import {
  changePlaybackRate,
  playExcerpt,
  playPreviousSong,
  playSharedSong,
  restoreQueue,
} from '../playerThunks';
import { getPosition } from '../trackLoading';
import {
  SONG_DURATION_MS,
  SONGS,
  startListeningStore,
  startPlaying,
} from './playerTesting';

describe('at the end of a song', () => {
  it.each([
    ['off', 0, 'enzymes'],
    ['one', 0, 'cells'],
    ['playlist', 2, 'cells'],
  ])('repeat %s at index %i plays %s', async (repeatMode, index, songId) => {
    const app = await startPlaying(index);
    await app.dispatchAndSettle(updateSettings({ repeatMode }));

    await app.advancePlayback(SONG_DURATION_MS + 1000);

    expect(app.audioPlayer).toMatchObject({
      loadedUri: `https://media.test/${songId}/full`,
      positionMs: 1000,
    });
  });

  it('stops at the start of the last song when repeat is off', async () => {
    const app = await startPlaying(2);

    await app.advancePlayback(SONG_DURATION_MS + 1000);

    expect(app.audioPlayer.nowPlaying).toMatchObject({
      isPlaying: false,
      positionMs: 0,
    });
  });

  it('repeats without loading the source again', async () => {
    const app = await startPlaying();
    await app.dispatchAndSettle(updateSettings({ repeatMode: 'one' }));

    await app.advancePlayback(SONG_DURATION_MS + 1000);

    expect(app.audioPlayer.requestedUris).toHaveLength(1);
  });

  it('skips to a downloaded song when the API has become unreachable', async () => {
    const app = await startPlaying();
    await app.dispatchAndSettle(requestDownloads(['osmosis']));
    app.api.isReachable = false;

    await app.advancePlayback(SONG_DURATION_MS);

    expect(app.audioPlayer.nowPlaying).toMatchObject({
      title: 'Osmosis',
      isPlaying: true,
    });
  });
});

it.each([
  [1000, 'cells'],
  [5000, 'enzymes'],
])('Previous after %i ms starts %s', async (elapsedMs, songId) => {
  const app = await startPlaying(1);
  await app.advancePlayback(elapsedMs);

  await app.dispatchAndSettle(playPreviousSong());

  expect(selectQueueSongId(app.store.getState())).toBe(songId);
  expect(app.audioPlayer.positionMs).toBe(0);
});

it('continues the current song when it is chosen again', async () => {
  const app = await startPlaying();
  await app.advancePlayback(2000);

  await app.startQueue(0);

  expect(app.audioPlayer.positionMs).toBe(2000);
});

it('keeps the clock at the audio position across a speed change', async () => {
  const app = await startPlaying();
  await app.advancePlayback(1000);

  await app.dispatchAndSettle(changePlaybackRate(0.75));
  await advanceTime(200);

  expect(getPosition(app.store.getState())).toBe(1150);
});

it('resynchronises the clock when the audio is behind it', async () => {
  const app = await startPlaying();
  await advanceTime(3000);

  await app.advancePlayback(250);

  expect(getPosition(app.store.getState())).toBe(250);
});

it('restores the repeat mode after a restart', async () => {
  const app = await startListeningStore();
  await app.dispatchAndSettle(updateSettings({ repeatMode: 'one' }));
  await advanceTime(5000);

  const { store } = await startListeningStore(app);

  expect(selectSettings(store.getState()).repeatMode).toBe('one');
});

it('takes a deleted song out of the queue', async () => {
  const app = await startPlaying(1);

  await app.syncLibrary(SONGS.slice(1));

  expect(selectQueue(app.store.getState())).toEqual({
    songIds: ['enzymes', 'osmosis'],
    index: 0,
  });
});

it('stops a song that is hidden during playback', async () => {
  const app = await startPlaying();

  await app.syncLibrary([{ ...SONGS[0], status: 'hidden' }]);

  expect(app.audioPlayer.loadedUri).toBeNull();
  expect(selectPlaybackError(app.store.getState())).toBe('song_hidden');
});

it('stops and clears the lock screen at sign-out', async () => {
  const app = await startPlaying();

  await app.dispatchAndSettle(signOutLocally());

  expect(app.audioPlayer).toMatchObject({ loadedUri: null, nowPlaying: null });
});

it('deletes cached files at sign-out', async () => {
  const app = await startPlaying();

  await app.dispatchAndSettle(signOutLocally());

  expect(app.fileStore.files.size).toBe(0);
});

it('restores the queue, paused at its position, after a shared song', async () => {
  const app = await startPlaying();
  await app.advancePlayback(2000);
  await app.dispatchAndSettle(playSharedSong('token', buildSongDetail()));
  await app.advancePlayback(5000);

  await app.dispatchAndSettle(restoreQueue());

  expect(app.audioPlayer).toMatchObject({
    loadedUri: 'https://media.test/cells/full',
    positionMs: 2000,
    isPlaying: false,
  });
});

describe('an excerpt', () => {
  const excerpt = { songId: 'enzymes', startMs: 4000, endMs: 8100 };

  it('pauses at its end', async () => {
    const app = await startListeningStore();
    await app.dispatchAndSettle(playExcerpt(excerpt));

    await app.advancePlayback(6000);

    expect(getPosition(app.store.getState())).toBe(8100);
  });

  it('replays without loading the source again', async () => {
    const app = await startListeningStore();
    await app.dispatchAndSettle(playExcerpt(excerpt));
    await app.advancePlayback(6000);

    await app.dispatchAndSettle(playExcerpt(excerpt));

    expect(app.audioPlayer).toMatchObject({
      positionMs: 4000,
      isPlaying: true,
    });
    expect(app.audioPlayer.requestedUris).toHaveLength(1);
  });

  it('uses the full mix in Fill the gaps mode', async () => {
    const app = await startListeningStore();
    await app.dispatchAndSettle(updateSettings({ lyricsMode: 'fillGaps' }));

    await app.dispatchAndSettle(playExcerpt(excerpt));

    expect(app.audioPlayer.loadedUri).toBe('https://media.test/enzymes/full');
  });
});
