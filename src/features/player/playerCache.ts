import { z } from 'zod';

import { defineCachedField } from '../../store/cache/definitions';
import { LYRICS_MODES, PLAYBACK_RATES, REPEAT_MODES } from './types';

export const playerCache = [
  defineCachedField({
    slice: 'player',
    field: 'settings',
    schema: z.object({
      repeatMode: z.enum(REPEAT_MODES),
      lyricsMode: z.enum(LYRICS_MODES),
      playbackRate: z.literal(PLAYBACK_RATES),
    }),
  }),
];
