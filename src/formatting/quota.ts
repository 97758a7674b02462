import type { Quota } from '../api/generated';
import { joinDetails } from './text';

function formatResetTime(resetsAt: string): string {
  const resetDate = new Date(resetsAt);
  if (resetDate.getHours() === 0 && resetDate.getMinutes() === 0) {
    return 'midnight';
  }
  return resetDate.toLocaleTimeString('en-GB', {
    hour: '2-digit',
    minute: '2-digit',
  });
}

/** Returns "2 of 3 left", with the reset time once none is left. */
export function formatQuota({
  remainingCount,
  dailyCount,
  resetsAt,
}: Quota): string {
  return joinDetails(
    `${remainingCount} of ${dailyCount} left`,
    remainingCount === 0 && `Resets at ${formatResetTime(resetsAt)}`,
  );
}
