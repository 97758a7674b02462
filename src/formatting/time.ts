/** Returns an IANA name. Android reports a manual offset as "GMT+01:00", which is not one. */
export function getDeviceTimezone(): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return timeZone?.includes('/') ? timeZone : 'UTC';
}
