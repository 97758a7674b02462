import { z } from 'zod';

import { accountApi } from '../../api/accountApi';
import {
  accountSchema,
  catalogSchema,
  songSummarySchema,
} from '../../api/schemas';
import { ALL_SONGS, songsApi } from '../../api/songsApi';
import { authCache } from '../../features/auth/authCache';
import { downloadsCache } from '../../features/downloads/downloadsCache';
import { newSongCache } from '../../features/newSong/newSongCache';
import { playerCache } from '../../features/player/playerCache';
import { playlistsCache } from '../../features/playlists/playlistsCache';
import { quizCache } from '../../features/quiz/quizCache';
import {
  defineCachedField,
  defineCachedList,
  defineCachedQuery,
} from './definitions';
import type { CacheDefinition } from './types';

/** Everything that the app keeps in key-value storage. */
export const CACHE_DEFINITIONS: CacheDefinition[] = [
  defineCachedField({
    slice: 'session',
    field: 'userId',
    scope: 'device',
    schema: z.string().nullable(),
  }),
  defineCachedField({
    slice: 'links',
    field: 'shareToken',
    scope: 'device',
    schema: z.string().nullable(),
  }),
  defineCachedField({
    slice: 'preferences',
    field: 'areNotificationsEnabled',
    scope: 'device',
    schema: z.boolean(),
  }),
  defineCachedField({
    slice: 'preferences',
    field: 'hasRequestedPermission',
    scope: 'device',
    schema: z.boolean(),
  }),
  defineCachedQuery({
    endpoint: accountApi.endpoints.getAccount,
    argument: undefined,
    schema: accountSchema,
  }),
  defineCachedQuery({
    endpoint: accountApi.endpoints.getCatalog,
    argument: undefined,
    schema: catalogSchema,
  }),
  defineCachedList({
    endpoint: songsApi.endpoints.listSongs,
    argument: ALL_SONGS,
    schema: songSummarySchema,
    getId: song => song.id,
    compareItems: (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  }),
  ...authCache,
  ...downloadsCache,
  ...newSongCache,
  ...playerCache,
  ...playlistsCache,
  ...quizCache,
];
