import type { SongLine, SongWord } from '../../api/generated';
import type { LyricsMode } from './types';

export type LinePhase = 'past' | 'current' | 'upcoming';

export function getLinePhase(
  lineIndex: number,
  currentIndex: number,
): LinePhase {
  if (lineIndex === currentIndex) {
    return 'current';
  }
  return lineIndex < currentIndex ? 'past' : 'upcoming';
}

export function isWordBlank(
  word: SongWord,
  mode: LyricsMode,
  phase: LinePhase,
): boolean {
  return (
    mode === 'hideLyrics' ||
    (mode === 'fillGaps' && word.isKeyTerm && phase !== 'past')
  );
}

export function maskLineText(
  line: SongLine,
  mode: LyricsMode,
  phase: LinePhase,
  placeholder: string,
): string {
  return line.words
    .map(word => (isWordBlank(word, mode, phase) ? placeholder : word.text))
    .join(' ');
}
