import { createSelector } from '@reduxjs/toolkit';

import { generatedApi, type PlaylistDetail } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { applyEdit } from './playlistEdits';
import { selectPendingEdits } from './playlistsSlice';

export const playlistsApi = generatedApi.enhanceEndpoints({
  endpoints: { listPlaylists: { providesTags: ['Playlists'] } },
});

const selectPlaylistsQuery = playlistsApi.endpoints.listPlaylists.select();

/** The server's playlists with the pending edits applied; `undefined` until loaded. */
export const selectPlaylists = createSelector(
  [(state: RootState) => selectPlaylistsQuery(state).data, selectPendingEdits],
  (playlists, edits) => playlists && edits.reduce(applyEdit, playlists),
);

export function usePlaylist(
  playlistId: string | undefined,
): PlaylistDetail | undefined {
  return useAppSelector(selectPlaylists)?.find(({ id }) => id === playlistId);
}
