import { z } from 'zod';

import { defineCachedField } from '../../store/cache/definitions';

export const authCache = [
  defineCachedField({
    slice: 'ageGate',
    field: 'refusal',
    scope: 'device',
    schema: z.object({ expiryYear: z.int() }).nullable(),
  }),
];
