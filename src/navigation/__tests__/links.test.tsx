import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { completeSignIn } from '../../store/sessionThunks';
import {
  buildAccount,
  buildSong,
  createTestEnvironment,
  getCurrentRoute,
  renderApp,
  settleApp,
} from '../../../jest';
import { parseShareToken } from '../links';
import { navigationRef } from '../navigationRef';

const SHARED_SONG_ROUTE = { name: 'SharedSong', params: { token: 'aB3_x-9' } };

function launchWithLink(environment = createTestEnvironment()) {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce('earmark://s/aB3_x-9');
  return renderApp(environment);
}

it.each([
  'earmark://s/aB3_x-9',
  'https://songs.example.com/s/aB3_x-9',
  'https://songs.example.com/s/aB3_x-9/',
  'https://songs.example.com/s/aB3_x-9?utm_source=chat#top',
])('reads the token of %s', url => {
  expect(parseShareToken(url)).toBe('aB3_x-9');
});

it.each([
  '',
  'earmark://s/',
  'earmark://s/../me',
  'earmark://s/a/copy',
  'https://songs.example.com/songs/a',
])('finds no token in "%s"', url => {
  expect(parseShareToken(url)).toBeNull();
});

it('opens a shared song on top of Home from a cold start', async () => {
  await launchWithLink();

  expect(navigationRef.getRootState()?.routes).toMatchObject([
    { name: 'Home' },
    SHARED_SONG_ROUTE,
  ]);
});

it('opens a link that arrives while the app is running', async () => {
  const addEventListener = jest.mocked(Linking.addEventListener).mockClear();
  await renderApp();

  addEventListener.mock.calls.forEach(([, handleUrl]) =>
    handleUrl({ url: 'https://songs.example.com/s/aB3_x-9' }),
  );
  await settleApp();

  expect(getCurrentRoute()).toEqual(SHARED_SONG_ROUTE);
});

it('keeps a link through a restart and sign-in', async () => {
  const firstLaunch = await launchWithLink(
    createTestEnvironment({ isSignedIn: false }),
  );
  const { store } = await renderApp(firstLaunch);

  act(() =>
    store.dispatch(
      completeSignIn({
        account: buildAccount(),
        token: 'new-token',
        expiresAt: '',
      }),
    ),
  );
  await settleApp();

  expect(getCurrentRoute()).toEqual(SHARED_SONG_ROUTE);
});

it('does not reopen a link at the next start', async () => {
  await renderApp(await launchWithLink());

  expect(getCurrentRoute().name).toBe('Home');
});

it.each([
  { status: 'ready' as const, routeName: 'Player' },
  { status: 'failed' as const, routeName: 'Generating' },
])(
  'opens $routeName from the notification of a $status song',
  async ({ status, routeName }) => {
    const { services } = await renderApp(
      createTestEnvironment({ songs: [buildSong({ status })] }),
    );

    act(() => services.notifier.pressNotification('song-1'));
    await settleApp();

    expect(getCurrentRoute().name).toBe(routeName);
  },
);
