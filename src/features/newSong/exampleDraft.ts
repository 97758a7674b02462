import { levelSchema, subjectSchema } from '../../api/schemas';
import type { DraftFields } from './draftSlice';
import exampleNotes from './exampleNotes.json';

export const EXAMPLE_DRAFT: Partial<DraftFields> = {
  ...exampleNotes,
  subject: subjectSchema.parse(exampleNotes.subject),
  level: levelSchema.parse(exampleNotes.level),
};
