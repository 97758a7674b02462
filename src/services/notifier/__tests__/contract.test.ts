import { Platform } from 'react-native';

import { createFakeNotifier } from '../../../../dev/notifier.fake';
import { createNativeNotifier } from '../native';
import {
  AuthorizationStatus,
  EventType,
  resetSystem,
  system,
} from './notifeeMock';

jest.mock('@notifee/react-native', () => require('./notifeeMock'));
jest.mock(
  '../../../../specs/NativeBackgroundTime',
  () => require('./notifeeMock').backgroundTime,
);
jest.useFakeTimers();

const NOTIFICATION = { songId: 'song-1', title: 'Song ready', body: 'Cells' };

function createNativeFixture() {
  resetSystem();
  return {
    notifier: createNativeNotifier(),
    refusePermission: () => (system.promptAnswer = AuthorizationStatus.DENIED),
    getShownTitles: () => system.shownNotifications.map(({ title }) => title),
    getScheduledIds: () => system.scheduledIds,
    isBackgroundTaskRunning: () => system.isBackgroundTaskRunning,
    pressNotification() {
      const [notification] = system.shownNotifications;
      system.eventHandlers.forEach(handler =>
        handler({ type: EventType.PRESS, detail: { notification } }),
      );
    },
  };
}

function createFakeFixture() {
  const notifier = createFakeNotifier();
  return {
    notifier,
    refusePermission: () => (notifier.grantsPermission = false),
    getShownTitles: () => notifier.shownNotifications.map(({ title }) => title),
    getScheduledIds: () => [...notifier.scheduledSongIds],
    isBackgroundTaskRunning: () => notifier.isBackgroundTaskRunning,
    pressNotification: () =>
      notifier.pressNotification(notifier.shownNotifications[0].songId),
  };
}

describe.each([
  ['native', createNativeFixture],
  ['fake', createFakeFixture],
])('%s notifier', (_name, createFixture) => {
  it('has no permission before the prompt', async () => {
    expect(await createFixture().notifier.hasPermission()).toBe(false);
  });

  it('shows a notification once permission is granted', async () => {
    const { notifier, getShownTitles } = createFixture();
    expect(await notifier.requestPermission()).toBe(true);

    await notifier.showNotification(NOTIFICATION);

    expect(getShownTitles()).toEqual(['Song ready']);
  });

  it('shows nothing when permission is refused', async () => {
    const { notifier, getShownTitles, refusePermission } = createFixture();
    refusePermission();
    expect(await notifier.requestPermission()).toBe(false);

    await notifier.showNotification(NOTIFICATION);

    expect(getShownTitles()).toEqual([]);
  });

  it.each([
    [['song-1'], ['song-2']],
    [undefined, []],
  ])('cancels the scheduled notifications %j', async (songIds, expectedIds) => {
    const { notifier, getScheduledIds } = createFixture();
    await notifier.scheduleNotification(NOTIFICATION, 1000);
    await notifier.scheduleNotification(
      { ...NOTIFICATION, songId: 'song-2' },
      1000,
    );

    await notifier.cancelScheduledNotifications(songIds);

    expect(getScheduledIds()).toEqual(expectedIds);
  });

  it('reports presses until the listener is removed', async () => {
    const { notifier, pressNotification } = createFixture();
    await notifier.requestPermission();
    await notifier.showNotification(NOTIFICATION);
    const listener = jest.fn();
    const removeListener = notifier.addPressListener(listener);

    pressNotification();
    removeListener();
    pressNotification();

    expect(listener.mock.calls).toEqual([['song-1']]);
  });

  it('runs the background task from start to stop', async () => {
    const { notifier, isBackgroundTaskRunning } = createFixture();

    await notifier.startBackgroundTask();
    expect(isBackgroundTaskRunning()).toBe(true);

    await notifier.stopBackgroundTask();
    expect(isBackgroundTaskRunning()).toBe(false);
  });
});

it('stops the background task before three minutes on Android only', async () => {
  const { notifier, isBackgroundTaskRunning } = createNativeFixture();
  await notifier.startBackgroundTask();

  await jest.advanceTimersByTimeAsync(179_000);

  expect(isBackgroundTaskRunning()).toBe(Platform.OS !== 'android');
});

it('escapes markup in the body on Android only', async () => {
  const { notifier } = createNativeFixture();
  await notifier.requestPermission();

  await notifier.showNotification({ ...NOTIFICATION, body: 'a<b & c' });

  expect(system.shownNotifications[0].body).toBe(
    Platform.select({ android: 'a&lt;b &amp; c', ios: 'a<b & c' }),
  );
});
