const MIN_AGE_YEARS = 13;
const MAX_AGE_YEARS = 120;

export interface AgeAnswer {
  birthYear: number;
  hasHadBirthday?: boolean;
}

export interface AgeRefusal {
  /** The first year in which the age gate asks again. */
  expiryYear: number;
}

/** Returns `null` unless `text` is a plausible four-digit year. */
export function parseBirthYear(
  text: string,
  currentYear: number,
): number | null {
  const year = /^\d{4}$/.test(text) ? Number(text) : NaN;
  return year <= currentYear && year >= currentYear - MAX_AGE_YEARS
    ? year
    : null;
}

/** True when the user is 12 or 13, depending on this year's birthday. */
export function isAgeAmbiguous(
  birthYear: number,
  currentYear: number,
): boolean {
  return currentYear - birthYear === MIN_AGE_YEARS;
}

/** Returns `null` when the user is old enough. */
export function getAgeRefusal(
  { birthYear, hasHadBirthday }: AgeAnswer,
  currentYear: number,
): AgeRefusal | null {
  const lowestPossibleAge = currentYear - birthYear - (hasHadBirthday ? 0 : 1);
  if (lowestPossibleAge >= MIN_AGE_YEARS) {
    return null;
  }
  return { expiryYear: Math.max(birthYear + MIN_AGE_YEARS, currentYear + 1) };
}

export function isRefusalActive(
  refusal: AgeRefusal | null,
  currentYear: number,
): boolean {
  return refusal !== null && currentYear < refusal.expiryYear;
}
