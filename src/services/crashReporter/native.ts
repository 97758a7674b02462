import Bugsnag, { type Event } from '@bugsnag/react-native';

import type { CrashReporter } from './types';

// Bugsnag copies a thrown value that is not an Error into one of these metadata sections.
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'error cause',
  'promise rejection tracking',
  'ErrorUtils globalHandler',
];

/** An error message can quote its input, so only the class and trace are kept. */
function redactEvent(event: Event): void {
  for (const error of event.errors) {
    // Lines of a multi-line message are parsed as frames.
    error.stacktrace = error.stacktrace.filter(
      ({ file, method }) => !error.errorMessage.includes(file || method || ''),
    );
    error.errorMessage = '';
  }
  THROWN_VALUE_SECTIONS.forEach(section => event.clearMetadata(section));
  event.breadcrumbs = [];
  event.setUser();
}

/** `isEnabled` is false in a build without a key, where `Bugsnag.start` throws. */
export function createNativeCrashReporter(isEnabled: boolean): CrashReporter {
  if (!isEnabled) {
    return { reportError: () => undefined };
  }
  Bugsnag.start({ onError: redactEvent, onBreadcrumb: () => false });
  return { reportError: error => Bugsnag.notify(error) };
}
