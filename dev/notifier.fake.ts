import type {
  Notifier,
  SongNotification,
} from '../src/services/notifier/types';

export class FakeNotifier implements Notifier {
  /** The user's answer to the permission prompt. */
  grantsPermission = true;
  permissionRequestCount = 0;
  isBackgroundTaskRunning = false;
  readonly shownNotifications: SongNotification[] = [];
  readonly scheduledSongIds = new Set<string>();
  private readonly pressListeners = new Set<(songId: string) => void>();

  async hasPermission() {
    return this.permissionRequestCount > 0 && this.grantsPermission;
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    return this.grantsPermission;
  }

  async showNotification(notification: SongNotification) {
    if (await this.hasPermission()) {
      this.shownNotifications.push(notification);
    }
  }

  async scheduleNotification({ songId }: SongNotification) {
    this.scheduledSongIds.add(songId);
  }

  async cancelScheduledNotifications(songIds = [...this.scheduledSongIds]) {
    songIds.forEach(songId => this.scheduledSongIds.delete(songId));
  }

  async startBackgroundTask() {
    this.isBackgroundTaskRunning = true;
  }

  async stopBackgroundTask() {
    this.isBackgroundTaskRunning = false;
  }

  addPressListener(listener: (songId: string) => void) {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  pressNotification(songId: string) {
    this.pressListeners.forEach(listener => listener(songId));
  }
}

export function createFakeNotifier(): FakeNotifier {
  return new FakeNotifier();
}
