import { selectSongs } from '../../../api/songsApi';
import {
  advanceTime,
  buildSong,
  buildSongDetail,
  createTestEnvironment,
  FakeWebSocket,
  settleApp,
  startStore,
  TEST_TOKEN,
} from '../../../../jest';

const READY_SONG = buildSong();

async function startTracking() {
  const app = await startStore(
    createTestEnvironment({ songs: [buildSong({ status: 'queued' })] }),
  );
  const [socket] = FakeWebSocket.instances;
  socket.acceptConnection();
  return { ...app, socket, getSongs: () => selectSongs(app.store.getState()) };
}

it('opens no socket while every song is finished', async () => {
  await startStore(createTestEnvironment({ songs: [READY_SONG] }));

  expect(FakeWebSocket.instances).toEqual([]);
});

it('sends the token in the first message and not in the URL', async () => {
  const { socket } = await startTracking();

  expect(socket).toMatchObject({
    url: 'wss://api.test/songs/status',
    sentMessages: [{ token: TEST_TOKEN }],
  });
});

it('stores a status from the socket', async () => {
  const { getSongs, socket } = await startTracking();

  socket.receiveMessage(buildSong({ status: 'composing' }));

  expect(getSongs()).toMatchObject([{ status: 'composing' }]);
});

it('ignores a message about a song that is not in the library', async () => {
  const { getSongs, socket } = await startTracking();

  socket.receiveMessage(buildSong({ id: 'deleted-song' }));

  expect(getSongs()).toHaveLength(1);
});

it('closes the socket when the last song finishes', async () => {
  const { socket } = await startTracking();

  socket.receiveMessage(READY_SONG);
  await settleApp();

  expect(socket.isClosed).toBe(true);
});

it('refetches the quota when a song fails', async () => {
  const { api, socket } = await startTracking();

  socket.receiveMessage(buildSong({ status: 'failed' }));
  await settleApp();

  expect(api.getRequests('GET /me')).toHaveLength(2);
});

it('polls within 2 s when the socket has closed', async () => {
  const { api, getSongs, socket } = await startTracking();
  api.setReply('GET /songs/song-1', buildSongDetail());

  socket.close();
  await advanceTime(2000);

  expect(getSongs()).toEqual([READY_SONG]);
});

it('polls within 10 s when an open socket is silent', async () => {
  const { api, getSongs } = await startTracking();
  api.setReply('GET /songs/song-1', buildSongDetail());

  await advanceTime(10_000);

  expect(getSongs()).toEqual([READY_SONG]);
});

it('reopens a closed socket', async () => {
  const { socket } = await startTracking();

  socket.close();
  await advanceTime(10_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('drops a song that was deleted on another phone', async () => {
  const { api, getSongs } = await startTracking();
  api.setError('GET /songs/song-1', 404, 'not_found');
  api.setReply('GET /songs', []);

  await advanceTime(10_000);

  expect(getSongs()).toEqual([]);
});
