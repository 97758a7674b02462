import { z } from 'zod';

import { defineCachedRecord } from '../../store/cache/definitions';

export const downloadsCache = [
  defineCachedRecord({
    slice: 'downloads',
    field: 'completed',
    schema: z.object({ directoryName: z.string(), sizeBytes: z.number() }),
  }),
];
