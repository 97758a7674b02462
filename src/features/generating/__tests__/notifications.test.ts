import type { SongStatus } from '../../../api/generated';
import { songsApi, storeSong } from '../../../api/songsApi';
import {
  enterBackground,
  enterForeground,
} from '../../../store/lifecycleActions';
import { setNotificationsEnabled } from '../../../store/preferencesSlice';
import { signOut } from '../../../store/sessionThunks';
import { buildSong, settleApp, startStore } from '../../../../jest';

type TestApp = Awaited<ReturnType<typeof startStore>>;

async function submitSong({ api, store }: TestApp) {
  const song = buildSong({ status: 'queued' });
  api.setReply('POST /songs/failed-song/retry', song);
  api.setReply('GET /songs', [song]);
  store.dispatch(
    songsApi.endpoints.retrySong.initiate({ songId: 'failed-song' }),
  );
  await settleApp();
}

async function finishSong({ store }: TestApp, status: SongStatus = 'ready') {
  store.dispatch(storeSong(buildSong({ status })));
  await settleApp();
}

async function startGenerating() {
  const app = await startStore();
  await submitSong(app);
  return app;
}

it.each([
  ['ready', 'Song ready'],
  ['failed', 'Song not made'],
  ['blocked', 'Song not made'],
] as const)('notifies a %s song as "%s"', async (status, title) => {
  const app = await startGenerating();

  await finishSong(app, status);

  expect(app.services.notifier.shownNotifications).toMatchObject([
    { songId: 'song-1', title },
  ]);
});

it('asks for permission at the first generation only', async () => {
  const app = await startStore(await startGenerating());

  await submitSong(app);

  expect(app.services.notifier.permissionRequestCount).toBe(1);
});

it('shows a toast instead when permission is refused', async () => {
  const app = await startGenerating();
  app.services.notifier.grantsPermission = false;

  await finishSong(app);

  expect(app.store.getState().toast.current?.message).toBe(
    '“Cell structure” is ready to play.',
  );
});

it('notifies nothing when the preference is off', async () => {
  const app = await startGenerating();
  app.store.dispatch(setNotificationsEnabled(false));

  await finishSong(app);

  expect(app.services.notifier.shownNotifications).toEqual([]);
});

it('runs the background task until the song finishes', async () => {
  const app = await startGenerating();
  expect(app.services.notifier.isBackgroundTaskRunning).toBe(true);

  await finishSong(app);

  expect(app.services.notifier.isBackgroundTaskRunning).toBe(false);
});

it('stops the background task on sign-out', async () => {
  const { services, store } = await startGenerating();

  await store.dispatch(signOut());
  await settleApp();

  expect(services.notifier.isBackgroundTaskRunning).toBe(false);
});

it('schedules a reminder when the app enters the background', async () => {
  const { services, store } = await startGenerating();

  store.dispatch(enterBackground());

  expect([...services.notifier.scheduledSongIds]).toEqual(['song-1']);
});

it('cancels the reminder when the result arrives', async () => {
  const app = await startGenerating();
  app.store.dispatch(enterBackground());

  await finishSong(app);

  expect(app.services.notifier.scheduledSongIds.size).toBe(0);
});

it('cancels the reminder when the user returns', async () => {
  const { services, store } = await startGenerating();
  store.dispatch(enterBackground());

  store.dispatch(enterForeground());

  expect(services.notifier.scheduledSongIds.size).toBe(0);
});
