import type {
  Catalog,
  LengthOption,
  Tier,
  TierLimits,
} from '../../api/generated';
import {
  countCharacters,
  formatCount,
  formatNumber,
} from '../../formatting/text';
import type { DraftFields } from './draftSlice';

/** The most that the form holds. Beyond it, typing lags and Android cannot store the draft. */
export const MAX_EDITABLE_NOTES_LENGTH = 200_000;

export function hasContent({
  title,
  notes,
}: Pick<DraftFields, 'title' | 'notes'>): boolean {
  return title.trim() !== '' || notes.trim() !== '';
}

export function getTitleError(
  title: string,
  maxLength: number,
  isRequired: boolean,
): string | null {
  const characterCount = countCharacters(title);
  if (characterCount > maxLength) {
    return `Keep the title to ${maxLength} characters.`;
  }
  return isRequired && characterCount === 0 ? 'Give your song a title.' : null;
}

export function getNotesLengthError(
  characterCount: number,
  { minNotesLength, maxNotesLength }: TierLimits,
): string | null {
  if (characterCount < minNotesLength) {
    return `At least ${minNotesLength} characters: ${minNotesLength - characterCount} to go.`;
  }
  if (characterCount > maxNotesLength) {
    return `${formatCount(characterCount - maxNotesLength, 'character')} too many. Trim your notes to ${formatNumber(maxNotesLength)}.`;
  }
  return null;
}

/** A draft may hold a length that the account has lost since it was saved. */
export function getAllowedLength(
  lengthOption: LengthOption,
  limits: TierLimits,
): LengthOption {
  return limits.lengthOptions.includes(lengthOption)
    ? lengthOption
    : 'standard';
}

export function findLowestTier(
  catalog: Catalog,
  isSufficient: (limits: TierLimits) => boolean,
): Tier | undefined {
  return catalog.tiers.find(({ limits }) => isSufficient(limits))?.tier;
}

export function joinNotes(existingNotes: string, addedNotes: string): string {
  return existingNotes.trim()
    ? `${existingNotes.trimEnd()}\n\n${addedNotes}`
    : addedNotes;
}

export function buildTitleFromFileName(fileName: string): string {
  return fileName
    .replace(/\.[^.]+$/, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
}
