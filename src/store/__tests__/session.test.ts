import { selectAccount } from '../../api/accountApi';
import { selectSongs } from '../../api/songsApi';
import { editDraft, selectDraft } from '../../features/newSong/draftSlice';
import { getDeviceTimezone } from '../../formatting/time';
import {
  advanceTime,
  buildAccount,
  buildSong,
  createTestEnvironment,
  settleApp,
  startStore,
} from '../../../jest';
import { enterForeground } from '../lifecycleActions';
import { expireSession, selectIsSignedIn } from '../sessionSlice';
import { completeSignIn, signOut } from '../sessionThunks';

const HOUR_MS = 3_600_000;
const PERSONAL_DATA_PATTERN = /Osmosis|Cell structure|student@example\.com/;

afterEach(() => jest.useRealTimers());

async function startWithPersonalData() {
  const app = await startStore(createTestEnvironment({ songs: [buildSong()] }));
  app.store.dispatch(editDraft({ notes: 'Osmosis' }));
  await settleApp();
  const readStorage = () =>
    [...app.services.keyValueStorage.values.values()].join();
  return { ...app, readStorage };
}

function signInAs(id: string) {
  return completeSignIn({
    account: buildAccount({ id, email: `${id}@example.com` }),
    token: 'new-token',
    expiresAt: '',
  });
}

it('removes the account’s data from state and storage on sign-out', async () => {
  const { readStorage, store } = await startWithPersonalData();

  await store.dispatch(signOut());
  await settleApp();

  expect(readStorage() + JSON.stringify(store.getState())).not.toMatch(
    PERSONAL_DATA_PATTERN,
  );
});

it('deletes the token on sign-out while offline', async () => {
  const { services, store } = await startStore();
  services.network.setConnected(false);

  await store.dispatch(signOut());

  expect(await services.tokenStore.loadCredentials()).toBeNull();
});

it('keeps the draft for the same account across a 401 and a restart', async () => {
  const app = await startWithPersonalData();
  app.store.dispatch(expireSession());
  await settleApp();

  const { store } = await startStore(app);
  store.dispatch(signInAs('user-1'));

  expect(selectDraft(store.getState()).notes).toBe('Osmosis');
});

it('removes the previous account’s data when another signs in', async () => {
  const { api, readStorage, store } = await startWithPersonalData();
  store.dispatch(expireSession());
  api.isReachable = false;

  store.dispatch(signInAs('user-2'));
  await settleApp();

  expect(readStorage() + JSON.stringify(store.getState())).not.toMatch(
    PERSONAL_DATA_PATTERN,
  );
});

it('caches the library of an account that signs in after a sign-out', async () => {
  const app = await startWithPersonalData();
  await app.store.dispatch(signOut());
  app.store.dispatch(signInAs('user-1'));
  await settleApp();
  app.api.isReachable = false;

  const { store } = await startStore(app);

  expect(selectSongs(store.getState())).toHaveLength(1);
});

it('does not restore a token that belongs to another account than the cache', async () => {
  const app = await startWithPersonalData();
  await app.services.tokenStore.saveCredentials({
    userId: 'user-2',
    token: 'other-token',
  });

  const { store } = await startStore(app);

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

it('starts signed out when the keychain cannot be read', async () => {
  const environment = createTestEnvironment();
  jest
    .spyOn(environment.services.tokenStore, 'loadCredentials')
    .mockRejectedValue(new Error('Keystore error'));

  const { store } = await startStore(environment);

  expect(store.getState().session.status).toBe('signedOut');
});

it.each([
  { elapsedHours: 1, expectedToken: 'test-token' },
  { elapsedHours: 25, expectedToken: 'renewed-token' },
])(
  'holds $expectedToken on a return after $elapsedHours h',
  async ({ elapsedHours, expectedToken }) => {
    const { api, services, store } = await startStore();
    api.setReply('POST /auth/refresh', { token: 'renewed-token' });

    jest.setSystemTime(Date.now() + elapsedHours * HOUR_MS);
    store.dispatch(enterForeground());
    await settleApp();

    expect(await services.tokenStore.loadCredentials()).toMatchObject({
      token: expectedToken,
    });
  },
);

it('refetches the quota at its reset time', async () => {
  const { api, store } = await startStore(
    createTestEnvironment({ account: buildAccount({ remainingCount: 0 }) }),
  );
  api.setReply('GET /me', () => buildAccount());

  await advanceTime(6 * HOUR_MS);

  expect(selectAccount(store.getState())?.quota.remainingCount).toBe(3);
});

it('sends the phone’s time zone when the account has another', async () => {
  const account = buildAccount({ timezone: 'Pacific/Chatham' });

  const { api } = await startStore(createTestEnvironment({ account }));

  expect(api.getRequests('PATCH /me')).toMatchObject([
    { body: { timezone: getDeviceTimezone() } },
  ]);
});
