import { z } from 'zod';

import {
  genreSchema,
  lengthOptionSchema,
  levelSchema,
  subjectSchema,
} from '../../api/schemas';
import { defineCachedField } from '../../store/cache/definitions';

export const newSongCache = [
  defineCachedField({
    slice: 'draft',
    field: 'current',
    schema: z.object({
      title: z.string(),
      subject: subjectSchema.nullable(),
      level: levelSchema,
      notes: z.string(),
      genre: genreSchema,
      lengthOption: lengthOptionSchema,
      replacesSongId: z.string().nullable(),
      idempotencyKey: z.string(),
    }),
  }),
];
