import type { Subject } from '../api/generated';

const GREEN = '#B9F27C';
const PINK = '#FFB3D9';
const BLUE = '#9CDCFF';
const YELLOW = '#FFE95C';
const ORANGE = '#FFC58A';
const MINT = '#8FEFD6';
const VIOLET = '#D5BFFF';
const CORAL = '#FFAFA3';

export const DEFAULT_ACCENT = YELLOW;

const SUBJECT_ACCENTS: Record<Subject, string> = {
  Biology: GREEN,
  Chemistry: PINK,
  Physics: BLUE,
  Maths: YELLOW,
  History: ORANGE,
  Geography: MINT,
  'English Literature': VIOLET,
  RS: CORAL,
  'English Language': VIOLET,
  'Computer Science': BLUE,
  Psychology: PINK,
  Economics: GREEN,
  Business: MINT,
  'US History': ORANGE,
  'US Government': CORAL,
  'SAT Math': YELLOW,
  'SAT Reading and Writing': VIOLET,
  Other: DEFAULT_ACCENT,
};

export function getSubjectAccent(subject: Subject | null | undefined): string {
  return SUBJECT_ACCENTS[subject ?? 'Other'] ?? DEFAULT_ACCENT;
}
