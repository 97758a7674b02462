import { expireSession } from '../../../store/sessionSlice';
import { signOutLocally } from '../../../store/sessionThunks';
import { advanceTime } from '../../../../jest';
import {
  SONG_IDS,
  SONGS,
  startListeningStore,
} from '../../player/__tests__/playerTesting';
import { selectLoadedSong } from '../../player/playerSelectors';
import {
  removeDownloads,
  requestDownloads,
  selectCompletedDownloads,
  selectDownloadProgress,
} from '../downloadsSlice';

const NOTHING_STORED = { songIds: [], fileNames: [] };

async function downloadSongs(songIds, fileStoreOptions = {}) {
  const app = await startListeningStore();
  Object.assign(app.fileStore, fileStoreOptions);
  await app.dispatchAndSettle(requestDownloads(songIds));
  return app;
}

async function restartApp(app) {
  await advanceTime(5000);
  return startListeningStore(app);
}

function getStoredDownloads({ store, fileStore }) {
  return {
    songIds: Object.keys(selectCompletedDownloads(store.getState())),
    fileNames: [...fileStore.files.keys()]
      .filter(path => path.startsWith('downloads/'))
      .map(path => path.split('/').at(-1)),
  };
}

it('stores both mixes and the lyrics', async () => {
  expect(getStoredDownloads(await downloadSongs(['cells']))).toEqual({
    songIds: ['cells'],
    fileNames: ['full.mp3', 'gaps.mp3', 'lyrics.json'],
  });
});

it('plays with lyrics after an offline restart', async () => {
  const app = await downloadSongs(['cells']);
  app.disconnectNetwork();
  const { startQueue, store, audioPlayer } = await restartApp(app);

  await startQueue();

  expect(audioPlayer.loadedUri).toMatch(/^file:.*full\.mp3$/);
  expect(selectLoadedSong(store.getState()).lines).toHaveLength(3);
});

it('reports progress across both mixes', async () => {
  const { store } = await downloadSongs(['cells'], {
    stalledUrlPattern: /gaps/,
  });

  expect(selectDownloadProgress(store.getState(), 'cells')).toBe(0.75);
});

it('stores nothing when the second file fails', async () => {
  const app = await downloadSongs(['cells'], { failingUrlPattern: /gaps/ });

  expect(getStoredDownloads(app)).toEqual(NOTHING_STORED);
});

it('says that the phone is full', async () => {
  const { getToast } = await downloadSongs(['cells'], { freeBytes: 1000 });

  expect(getToast()).toContain('Your phone is full');
});

it('continues with the waiting songs after one is cancelled', async () => {
  const app = await downloadSongs(SONG_IDS, { stalledUrlPattern: /cells/ });

  await app.dispatchAndSettle(removeDownloads(['cells']));

  expect(getStoredDownloads(app).songIds).toEqual(['enzymes', 'osmosis']);
});

it.each([
  ['hidden', [{ ...SONGS[0], status: 'hidden' }]],
  ['deleted', SONGS.slice(1)],
])('removes a %s song at the next sync', async (_description, songs) => {
  const app = await downloadSongs(['cells']);

  await app.syncLibrary(songs);

  expect(getStoredDownloads(app)).toEqual(NOTHING_STORED);
});

it('removes every download at sign-out', async () => {
  const app = await downloadSongs(SONG_IDS, {
    stalledUrlPattern: /osmosis\/gaps/,
  });

  await app.dispatchAndSettle(signOutLocally());

  expect(getStoredDownloads(app)).toEqual(NOTHING_STORED);
});

it('keeps downloads when the session expires', async () => {
  const app = await downloadSongs(['cells']);

  await app.dispatchAndSettle(expireSession());

  expect(getStoredDownloads(app).songIds).toEqual(['cells']);
});

it('keeps downloads when an expired session outlasts the query cache', async () => {
  const app = await downloadSongs(['cells']);
  await app.dispatchAndSettle(expireSession());

  await advanceTime(120_000);

  expect(getStoredDownloads(app).songIds).toEqual(['cells']);
});

it('deletes the files of a download that a restart interrupted', async () => {
  const app = await downloadSongs(['cells'], { stalledUrlPattern: /gaps/ });

  expect(getStoredDownloads(await restartApp(app))).toEqual(NOTHING_STORED);
});

it('removes an entry whose files are missing at start-up', async () => {
  const app = await downloadSongs(['cells']);
  app.fileStore.files.clear();

  expect(getStoredDownloads(await restartApp(app))).toEqual(NOTHING_STORED);
});

it('streams a song whose downloaded lyrics are corrupt', async () => {
  const { fileStore, startQueue, audioPlayer } = await downloadSongs(['cells']);
  const lyricsPath = [...fileStore.files.keys()].find(path =>
    path.endsWith('.json'),
  );
  fileStore.files.set(lyricsPath, '{"version": 1, "lin');

  await startQueue();

  expect(audioPlayer.loadedUri).toBe('https://media.test/cells/full');
});
