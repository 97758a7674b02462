import type { CrashReporter } from '../src/services/crashReporter/types';

export interface FakeCrashReporter extends CrashReporter {
  readonly reportedErrors: Error[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reportedErrors: Error[] = [];
  return {
    reportedErrors,
    reportError(error) {
      reportedErrors.push(error);
    },
  };
}
