import type { Services } from '../services';

/** Reports a failure that the app recovers from. `error` may be any thrown value. */
export function reportError(services: Services, error: unknown): void {
  services.crashReporter.reportError(
    error instanceof Error ? error : new Error(String(error)),
  );
}
