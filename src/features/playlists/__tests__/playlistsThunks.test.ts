import { advanceTime } from '../../../../jest';
import { startListeningStore } from '../../player/__tests__/playerTesting';
import { selectPlaylists } from '../playlistsApi';
import { editPlaylist } from '../playlistsThunks';
import { createPlaylistEnvironment, PLAYLIST } from './playlistsTesting';

const RENAME = { kind: 'rename', name: 'Paper 1' };
const REMOVE = { kind: 'removeSong', songId: 'cells' };
const RENAME_ROUTE = 'PATCH /playlists/biology';
const REMOVE_ROUTE = 'DELETE /playlists/biology/songs/cells';
const REQUEST_TIMEOUT_MS = 15_000;

async function startPlaylistStore() {
  const app = await startListeningStore(createPlaylistEnvironment());
  return {
    ...app,
    getPlaylists: () => selectPlaylists(app.store.getState()),
    dispatchEdit: edit =>
      app.store.dispatch(editPlaylist({ playlistId: PLAYLIST.id, ...edit })),
  };
}

it.each([
  [RENAME, [{ name: 'Paper 1' }]],
  [REMOVE, [{ songIds: ['enzymes', 'osmosis'] }]],
  [
    { kind: 'moveSong', songId: 'cells', toIndex: 1 },
    [{ songIds: ['enzymes', 'cells', 'osmosis'] }],
  ],
  [
    { kind: 'addSong', songId: 'waves' },
    [{ songIds: [...PLAYLIST.songIds, 'waves'] }],
  ],
  [{ kind: 'delete' }, []],
])('shows %j before the server replies', async (edit, expectedPlaylists) => {
  const { dispatchEdit, getPlaylists } = await startPlaylistStore();

  dispatchEdit(edit);

  expect(getPlaylists()).toMatchObject(expectedPlaylists);
});

it('does not add a song twice', async () => {
  const { dispatchEdit, getPlaylists } = await startPlaylistStore();

  dispatchEdit({ kind: 'addSong', songId: 'cells' });

  expect(getPlaylists()).toEqual([PLAYLIST]);
});

it('rolls back with a message when the connection is lost', async () => {
  const { api, dispatchEdit, getPlaylists, getToast } =
    await startPlaylistStore();
  api.isReachable = false;

  dispatchEdit(REMOVE);
  await advanceTime(0);

  expect(getPlaylists()).toEqual([PLAYLIST]);
  expect(getToast()).toContain('That change wasn’t saved');
});

it('keeps a later edit when an earlier one is rolled back', async () => {
  const { api, dispatchEdit, getPlaylists } = await startPlaylistStore();
  api.setNoReply(RENAME_ROUTE);
  api.setNoReply(REMOVE_ROUTE);

  dispatchEdit(RENAME);
  dispatchEdit(REMOVE);
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(getPlaylists()).toMatchObject([
    { name: 'Biology', songIds: ['enzymes', 'osmosis'] },
  ]);
});

it('sends an edit only after the previous one has settled', async () => {
  const { api, dispatchEdit } = await startPlaylistStore();
  api.setNoReply(RENAME_ROUTE);

  dispatchEdit(RENAME);
  dispatchEdit(REMOVE);
  await advanceTime(1000);

  expect(api.getRequests(REMOVE_ROUTE)).toEqual([]);
});

it('keeps an accepted edit when the refetch fails', async () => {
  const { api, dispatchEdit, getPlaylists } = await startPlaylistStore();
  api.setReply(RENAME_ROUTE, { ...PLAYLIST, name: 'Paper 1' });
  api.setError('GET /playlists', 500, 'internal_error');

  dispatchEdit(RENAME);
  await advanceTime(1000);

  expect(getPlaylists()).toMatchObject([{ name: 'Paper 1' }]);
});
