export interface SongNotification {
  songId: string;
  title: string;
  body: string;
}

/** A song has at most one notification: a later one replaces it. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt unless the user has already answered it. */
  requestPermission(): Promise<boolean>;
  /** Shows nothing without permission. */
  showNotification(notification: SongNotification): Promise<void>;
  /** The system shows it after `delayMs`, also when the app is suspended. */
  scheduleNotification(
    notification: SongNotification,
    delayMs: number,
  ): Promise<void>;
  /** Cancels the notifications of `songIds`, or all, that are not yet shown. */
  cancelScheduledNotifications(songIds?: string[]): Promise<void>;
  /** Keeps JavaScript running, for as long as the system allows, outside the foreground. */
  startBackgroundTask(): Promise<void>;
  stopBackgroundTask(): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that removes `listener`. */
  addPressListener(listener: (songId: string) => void): () => void;
}
