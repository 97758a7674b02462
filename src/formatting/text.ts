/** Returns "2:24" for 144,000. */
export function formatDuration(durationMs: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${seconds}`;
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** Returns "1 song" or "1,200 songs". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
