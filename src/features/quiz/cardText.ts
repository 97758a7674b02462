import type { QuizCardWord } from '../../api/generated';

// Long enough to be specific, and short enough to match other forms of a word.
const STEM_LENGTH = 4;
const TOKEN_SEPARATOR_PATTERN = /[\s"'‘’“”(),.:;!?/–-]+/;
const PUNCTUATED_TERM_PATTERN = /^(“?)(.+?)([”,.:;?]*(?: [–→])?)$/;
const BRACKETED_TERM_PATTERN = /^(\()([^()]+)(\)[,.:;?]*)$/;

/** Joins neighbouring words of the same kind, so that a term of several words is one blank. */
export function groupWords(words: QuizCardWord[]): QuizCardWord[] {
  const groups: QuizCardWord[] = [];
  for (const word of words) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.isKeyTerm === word.isKeyTerm) {
      lastGroup.text += ` ${word.text}`;
    } else {
      groups.push({ ...word });
    }
  }
  return groups;
}

/** Separates the sentence's punctuation from a key term, so that a blank does not hide it. */
export function splitPunctuation(text: string) {
  const [, prefix = '', term = text, suffix = ''] =
    text.match(BRACKETED_TERM_PATTERN) ??
    text.match(PUNCTUATED_TERM_PATTERN) ??
    [];
  return { prefix, term, suffix };
}

function getStems(text: string): string[] {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .split(TOKEN_SEPARATOR_PATTERN)
    .map(token => token.replace(/[es]+$/, '').slice(0, STEM_LENGTH))
    .filter(Boolean);
}

/** True when `label` contains any word of the key term, in any form. */
export function containsKeyTerm(label: string, words: QuizCardWord[]): boolean {
  const labelStems = getStems(label);
  return words
    .filter(word => word.isKeyTerm)
    .flatMap(word => getStems(word.text))
    .some(stem => labelStems.includes(stem));
}
