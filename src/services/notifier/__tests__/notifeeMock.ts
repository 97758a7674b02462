import type { Event, Notification } from '@notifee/react-native';

export const AuthorizationStatus = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
};
export const AndroidImportance = { LOW: 2, HIGH: 4 };
export const EventType = { PRESS: 1 };
export const TriggerType = { TIMESTAMP: 0 };

function createSystemState() {
  return {
    authorizationStatus: AuthorizationStatus.NOT_DETERMINED,
    promptAnswer: AuthorizationStatus.AUTHORIZED,
    isBackgroundTaskRunning: false,
    shownNotifications: [] as Notification[],
    scheduledIds: [] as string[],
    eventHandlers: new Set<(event: Event) => void>(),
  };
}

export const system = createSystemState();

export function resetSystem() {
  Object.assign(system, createSystemState());
}

export const backgroundTime = {
  beginTask: () => (system.isBackgroundTaskRunning = true),
  endTask: () => (system.isBackgroundTaskRunning = false),
};

export default {
  createChannel: async ({ id }: { id: string }) => id,
  getInitialNotification: async () => null,
  onBackgroundEvent() {},
  registerForegroundService() {},
  stopForegroundService: async () => backgroundTime.endTask(),
  getNotificationSettings: async () => system,
  async requestPermission() {
    system.authorizationStatus = system.promptAnswer;
    return system;
  },
  async displayNotification(notification: Notification) {
    if (notification.android?.asForegroundService) {
      backgroundTime.beginTask();
    } else if (system.authorizationStatus === AuthorizationStatus.AUTHORIZED) {
      system.shownNotifications.push(notification);
    }
  },
  async createTriggerNotification({ id }: { id: string }) {
    system.scheduledIds.push(id);
  },
  async cancelTriggerNotifications(ids = system.scheduledIds) {
    system.scheduledIds = system.scheduledIds.filter(id => !ids.includes(id));
  },
  onForegroundEvent(handler: (event: Event) => void) {
    system.eventHandlers.add(handler);
    return () => system.eventHandlers.delete(handler);
  },
};
