export interface CrashReporter {
  /** Sends the error's class and stack trace. The message is never sent. */
  reportError(error: Error): void;
}
