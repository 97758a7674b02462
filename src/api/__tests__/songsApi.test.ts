import { enterForeground } from '../../store/lifecycleActions';
import {
  buildSong,
  createTestEnvironment,
  settleApp,
  startStore,
} from '../../../jest';
import { selectSongs, storeSong } from '../songsApi';

const COMPOSING_SONG = buildSong({
  status: 'composing',
  updatedAt: '2026-05-01T10:00:05Z',
});
const READY_SONG = buildSong({
  status: 'ready',
  updatedAt: '2026-05-01T10:00:09Z',
});

it('keeps a newer status when an older list response arrives', async () => {
  const { store } = await startStore(
    createTestEnvironment({ songs: [COMPOSING_SONG] }),
  );
  store.dispatch(storeSong(READY_SONG));

  store.dispatch(enterForeground());
  await settleApp();

  expect(selectSongs(store.getState())).toEqual([READY_SONG]);
});

it('ignores an update that is older than the stored song', async () => {
  const { store } = await startStore(
    createTestEnvironment({ songs: [READY_SONG] }),
  );

  store.dispatch(storeSong(COMPOSING_SONG));

  expect(selectSongs(store.getState())).toEqual([READY_SONG]);
});

it('keeps the identity of an unchanged song when the list shifts', async () => {
  const { api, store } = await startStore(
    createTestEnvironment({ songs: [READY_SONG] }),
  );
  const [song] = selectSongs(store.getState());
  api.setReply('GET /songs', [buildSong({ id: 'song-2' }), READY_SONG]);

  store.dispatch(enterForeground());
  await settleApp();

  expect(selectSongs(store.getState())[1]).toBe(song);
});
