import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import NativeBackgroundTime from '../../../specs/NativeBackgroundTime';
import type { Notifier, SongNotification } from './types';

const RESULT_CHANNEL = {
  id: 'song-results',
  name: 'Song ready',
  importance: AndroidImportance.HIGH,
};
const PROGRESS_CHANNEL = {
  id: 'song-progress',
  name: 'Making a song',
  importance: AndroidImportance.LOW,
};
const ANDROID_OPTIONS = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
};
// Android ends the app if a `shortService` runs for three minutes.
const FOREGROUND_SERVICE_TIMEOUT_MS = 150_000;

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Android parses a notification's text as HTML, and the body holds a song's title. */
function escapeBody(body: string): string {
  return Platform.OS === 'android'
    ? body.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : body;
}

async function buildNotification({
  songId,
  title,
  body,
}: SongNotification): Promise<Notification> {
  const channelId = await notifee.createChannel(RESULT_CHANNEL);
  return {
    id: songId,
    title,
    body: escapeBody(body),
    data: { songId },
    android: { ...ANDROID_OPTIONS, channelId },
  };
}

type BackgroundTask = Pick<
  Notifier,
  'startBackgroundTask' | 'stopBackgroundTask'
>;

function createAndroidBackgroundTask(): BackgroundTask {
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  // The service runs until `stopForegroundService`, so its task never settles.
  notifee.registerForegroundService(() => new Promise(() => {}));

  async function stopBackgroundTask() {
    if (timeoutTimer) {
      clearTimeout(timeoutTimer);
      timeoutTimer = undefined;
      await notifee.stopForegroundService();
    }
  }

  async function startBackgroundTask() {
    if (timeoutTimer) {
      return;
    }
    timeoutTimer = setTimeout(
      stopBackgroundTask,
      FOREGROUND_SERVICE_TIMEOUT_MS,
    );
    const channelId = await notifee.createChannel(PROGRESS_CHANNEL);
    await notifee.displayNotification({
      id: PROGRESS_CHANNEL.id,
      title: 'Making your song',
      android: {
        ...ANDROID_OPTIONS,
        channelId,
        asForegroundService: true,
        progress: { indeterminate: true },
      },
    });
  }

  return { startBackgroundTask, stopBackgroundTask };
}

function createIosBackgroundTask(): BackgroundTask {
  return {
    startBackgroundTask: async () => NativeBackgroundTime?.beginTask(),
    stopBackgroundTask: async () => NativeBackgroundTime?.endTask(),
  };
}

function createPressSource(): Notifier['addPressListener'] {
  const listeners = new Set<(songId: string) => void>();

  function reportPress(notification: Notification | undefined) {
    const songId = notification?.data?.songId;
    if (typeof songId === 'string') {
      listeners.forEach(listener => listener(songId));
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  return listener => {
    listeners.add(listener);
    const removeForegroundHandler = notifee.onForegroundEvent(handleEvent);
    // iOS delivers the press that launched the app as a foreground event.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => reportPress(initial?.notification));
    }
    return () => {
      listeners.delete(listener);
      removeForegroundHandler();
    };
  };
}

export function createNativeNotifier(): Notifier {
  return {
    ...(Platform.OS === 'android'
      ? createAndroidBackgroundTask()
      : createIosBackgroundTask()),
    addPressListener: createPressSource(),
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    async showNotification(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    async scheduleNotification(notification, delayMs) {
      await notifee.createTriggerNotification(
        await buildNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.now() + delayMs,
        },
      );
    },
    cancelScheduledNotifications: songIds =>
      notifee.cancelTriggerNotifications(songIds),
  };
}
