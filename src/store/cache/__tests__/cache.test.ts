import { selectAccount } from '../../../api/accountApi';
import { selectSongs, storeSong } from '../../../api/songsApi';
import { editDraft } from '../../../features/newSong/draftSlice';
import {
  buildSong,
  createTestEnvironment,
  settleApp,
  startStore,
} from '../../../../jest';
import { createAppStore } from '../../createStore';
import { enterForeground } from '../../lifecycleActions';
import { restoreCache } from '../cacheListeners';
import { CACHE_DEFINITIONS } from '../registry';
import version1Entries from './version1.json';

const NEWER_SONG = buildSong({
  id: 'newer',
  createdAt: '2026-05-02T10:00:00Z',
});
const OLDER_SONG = buildSong({
  id: 'older',
  createdAt: '2026-05-01T10:00:00Z',
});
const OLDER_SONG_KEY = 'account/listSongs/older';

function startWithSongs(songs = [NEWER_SONG, OLDER_SONG]) {
  return startStore(createTestEnvironment({ songs }));
}

it('restores the songs, newest first, on a cold start offline', async () => {
  const app = await startWithSongs([OLDER_SONG]);
  app.store.dispatch(storeSong(NEWER_SONG));
  await settleApp();
  app.services.network.setConnected(false);

  const { store } = await startStore(app);

  expect(selectSongs(store.getState())).toEqual([NEWER_SONG, OLDER_SONG]);
});

it('restores the account on a cold start offline', async () => {
  const app = await startWithSongs();
  app.services.network.setConnected(false);

  const { store } = await startStore(app);

  expect(selectAccount(store.getState())).toEqual(
    selectAccount(app.store.getState()),
  );
});

it('writes only the key of the song that changed', async () => {
  const { services, store } = await startWithSongs();
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  store.dispatch(storeSong({ ...OLDER_SONG, title: 'Osmosis' }));
  await settleApp();

  expect(setMany.mock.calls).toEqual([
    [{ [OLDER_SONG_KEY]: expect.stringContaining('Osmosis') }],
  ]);
});

it('removes the key of a song that the server no longer lists', async () => {
  const { api, services, store } = await startWithSongs();
  api.setReply('GET /songs', [NEWER_SONG]);

  store.dispatch(enterForeground());
  await settleApp();

  expect(services.keyValueStorage.values.has(OLDER_SONG_KEY)).toBe(false);
});

it('replaces a corrupt song with the server’s copy', async () => {
  const app = await startWithSongs();
  const { values } = app.services.keyValueStorage;
  const validText = values.get(OLDER_SONG_KEY);
  values.set(OLDER_SONG_KEY, '{"version":1,"data":{"id":');

  await startStore(app);

  expect(values.get(OLDER_SONG_KEY)).toBe(validText);
});

it('starts from the server when storage cannot be read', async () => {
  const environment = createTestEnvironment({ songs: [OLDER_SONG] });
  jest
    .spyOn(environment.services.keyValueStorage, 'getAllKeys')
    .mockRejectedValue(new Error('SQLITE_CORRUPT'));

  const { store } = await startStore(environment);

  expect(selectSongs(store.getState())).toEqual([OLDER_SONG]);
});

it('repeats a failed write with the next change', async () => {
  const { services, store } = await startWithSongs();
  jest
    .spyOn(services.keyValueStorage, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  store.dispatch(storeSong({ ...OLDER_SONG, title: 'Osmosis' }));
  await settleApp();

  store.dispatch(storeSong({ ...NEWER_SONG, title: 'Enzymes' }));
  await settleApp();

  expect(services.keyValueStorage.values.get(OLDER_SONG_KEY)).toContain(
    'Osmosis',
  );
});

it('writes a burst of edits once', async () => {
  const { services, store } = await startWithSongs();
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  ['O', 'Os', 'Osm'].forEach(notes => store.dispatch(editDraft({ notes })));
  await settleApp();

  expect(setMany).toHaveBeenCalledTimes(1);
});

// version1.json is what release 1.0 stores. Add a migration rather than edit it.
it('restores every entry that release 1.0 stored', async () => {
  const { services } = createTestEnvironment();
  const storedEntries = Object.entries(version1Entries);
  storedEntries.forEach(([key, entry]) =>
    services.keyValueStorage.values.set(key, JSON.stringify(entry)),
  );
  const store = createAppStore(services);

  await store.dispatch(restoreCache());

  const restoredEntries = CACHE_DEFINITIONS.flatMap(
    ({ scope = 'account', name, selectEntries }) =>
      Object.entries(selectEntries(store.getState()) ?? {}).map(
        ([id, data]) => [`${scope}/${name}/${id}`, { version: 1, data }],
      ),
  );
  expect(Object.fromEntries(restoredEntries)).toMatchObject(version1Entries);
});
