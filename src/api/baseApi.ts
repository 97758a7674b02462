import { createApi } from '@reduxjs/toolkit/query/react';

import { sendApiRequest } from './baseQuery';

/** generated.ts injects the endpoints; each feature adds its tags to them. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  tagTypes: ['Account', 'SongList', 'Song', 'Playlists', 'QuizCards'],
  invalidationBehavior: 'immediately',
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
