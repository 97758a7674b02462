import type { SourceSpan } from '../../api/generated';

export interface Segment {
  text: string;
  isHighlighted: boolean;
}

const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]/;

/** Splits `notes` into its non-blank lines. `spans` are code point offsets and may overlap. */
export function splitNotesIntoSegments(
  notes: string,
  spans: SourceSpan[],
): Segment[][] {
  const characters = Array.from(notes);
  const highlightFlags = characters.map(() => false);
  spans.forEach(({ start, end }) => highlightFlags.fill(true, start, end));

  const lines: Segment[][] = [[]];
  characters.forEach((character, index) => {
    const line = lines[lines.length - 1];
    const lastSegment = line.at(-1);
    if (LINE_BREAK_PATTERN.test(character)) {
      lines.push([]);
    } else if (lastSegment?.isHighlighted === highlightFlags[index]) {
      lastSegment.text += character;
    } else {
      line.push({ text: character, isHighlighted: highlightFlags[index] });
    }
  });
  return lines.filter(line => line.some(({ text }) => text.trim()));
}
