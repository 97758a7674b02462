import Bugsnag, { type Event } from '@bugsnag/react-native';

import type { CrashReporter } from './types';

/** An error message can quote its input, so only the class and trace are kept. */
function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
  }
  event.breadcrumbs = [];
}

/** `isEnabled` is false in a build without a key, where `Bugsnag.start` throws. */
export function createNativeCrashReporter(isEnabled: boolean): CrashReporter {
  if (!isEnabled) {
    return { reportError: () => undefined };
  }
  Bugsnag.start({ onError: redactEvent, onBreadcrumb: () => false });
  return { reportError: error => Bugsnag.notify(error) };
}
