import type { SectionKind, SongLine } from '../../api/generated';

// A line becomes current before its first word, so that its highlight is
// mounted in time and the reader's eye arrives first.
const MIN_LEAD_MS = 80;
const MAX_LEAD_MS = 300;

const SECTION_NAMES: Record<SectionKind, string> = {
  verse: 'Verse',
  chorus: 'Chorus',
  bridge: 'Bridge',
};

export interface Section {
  kind: SectionKind;
  label: string;
  firstLineIndex: number;
  startMs: number;
}

/** Returns the position at which each line becomes the current line. */
export function getLineBoundaries(lines: SongLine[]): number[] {
  return lines.map(({ startMs }, index) => {
    const restMs = startMs - (lines[index - 1]?.endMs ?? 0);
    return startMs - Math.min(Math.max(restMs, MIN_LEAD_MS), MAX_LEAD_MS);
  });
}

/** Returns the index of the last boundary at or before `positionMs`, or -1. */
export function findBoundaryIndex(
  boundariesMs: number[],
  positionMs: number,
): number {
  return boundariesMs.filter(boundaryMs => boundaryMs <= positionMs).length - 1;
}

export function getSections(lines: SongLine[]): Section[] {
  const firstLines = lines.filter(
    (line, index) => line.sectionIndex !== lines[index - 1]?.sectionIndex,
  );
  const verseLines = firstLines.filter(line => line.section === 'verse');
  return firstLines.map(line => {
    const name = SECTION_NAMES[line.section];
    const isNumbered = line.section === 'verse' && verseLines.length > 1;
    return {
      kind: line.section,
      label: isNumbered ? `${name} ${verseLines.indexOf(line) + 1}` : name,
      firstLineIndex: line.index,
      startMs: line.startMs,
    };
  });
}
