import { z } from 'zod';

import { subjectSchema } from '../../api/schemas';
import { defineCachedQuery } from '../../store/cache/definitions';
import { playlistsApi } from './playlistsApi';

export const playlistsCache = [
  defineCachedQuery({
    endpoint: playlistsApi.endpoints.listPlaylists,
    argument: undefined,
    schema: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        subject: subjectSchema.nullable(),
        isAuto: z.boolean(),
        songIds: z.array(z.string()),
        createdAt: z.string(),
      }),
    ),
  }),
];
