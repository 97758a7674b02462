const IGNORED_CHARACTERS_PATTERN = /[\p{Mark}\p{Format}\p{Quotation_Mark},]/gu;

/** Folds case, accents, subscripts and quotes as the server does: "bronte's co2" matches "Brontë’s CO₂". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS_PATTERN, '')
    .toLowerCase();
}

export function splitSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
}
