import { selectIsOffline } from '../../store/connectivitySlice';
import { replaceToken, selectIsSignedIn } from '../../store/sessionSlice';
import {
  advanceTime,
  buildSong,
  ErrorReply,
  startStore,
  TEST_TOKEN,
} from '../../../jest';
import { type ErrorCode, generatedApi } from '../generated';
import { selectSongs } from '../songsApi';

const ROUTE = 'GET /songs/song-1/notes';

function requestNotes() {
  return generatedApi.endpoints.getSongNotes.initiate({ songId: 'song-1' });
}

it('sends the session token as a bearer token', async () => {
  const { api } = await startStore();

  expect(api.getRequests('GET /me')[0].authorization).toBe(
    `Bearer ${TEST_TOKEN}`,
  );
});

it('returns the error code of the server', async () => {
  const { api, store } = await startStore();
  api.setError(ROUTE, 409, 'song_hidden');

  const { error } = await store.dispatch(requestNotes());

  expect(error).toEqual({ code: 'song_hidden' });
});

it('returns "unexpected" for a code that this release does not know', async () => {
  const { api, store } = await startStore();
  api.setError(ROUTE, 409, 'future_code' as ErrorCode);

  const { error } = await store.dispatch(requestNotes());

  expect(error).toEqual({ code: 'unexpected' });
});

it('times out at 15 s without going offline', async () => {
  const { api, store } = await startStore();
  api.setNoReply(ROUTE);

  const request = store.dispatch(requestNotes());
  await advanceTime(15_000);

  expect((await request).error).toEqual({ code: 'timeout' });
  expect(selectIsOffline(store.getState())).toBe(false);
});

it('signs out on a 401', async () => {
  const { api, store } = await startStore();
  api.setError(ROUTE, 401, 'unauthorized');

  await store.dispatch(requestNotes());

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

it('ignores a 401 for a token that has since been replaced', async () => {
  const { api, store } = await startStore();
  api.setReply(ROUTE, () => {
    store.dispatch(replaceToken('new-token'));
    return new ErrorReply(401, 'unauthorized');
  });

  await store.dispatch(requestNotes());

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

it.each([
  { source: 'a proxy', code: undefined, isOffline: true },
  { source: 'the API', code: 'queue_busy' as const, isOffline: false },
])(
  'sets offline to $isOffline for a 503 from $source',
  async ({ code, isOffline }) => {
    const { api, store } = await startStore();
    api.setError(ROUTE, 503, code);

    await store.dispatch(requestNotes());

    expect(selectIsOffline(store.getState())).toBe(isOffline);
  },
);

it('goes offline when the API is unreachable', async () => {
  const { api, store } = await startStore();
  api.isReachable = false;

  await store.dispatch(requestNotes());

  expect(selectIsOffline(store.getState())).toBe(true);
});

it('recovers and refetches when the API is reachable again', async () => {
  const { api, store } = await startStore();
  api.isReachable = false;
  await store.dispatch(requestNotes());
  await advanceTime(60_000);

  api.isReachable = true;
  api.setReply('GET /songs', [buildSong()]);
  await advanceTime(10_000);

  expect(selectIsOffline(store.getState())).toBe(false);
  expect(selectSongs(store.getState())).toHaveLength(1);
});

it('probes the API at once when the phone reconnects', async () => {
  const { services, store } = await startStore();
  services.network.setConnected(false);

  services.network.setConnected(true);
  await advanceTime(10);

  expect(selectIsOffline(store.getState())).toBe(false);
});
