import { createSelector } from '@reduxjs/toolkit';

import type { AppThunk, RootState } from '../store/types';
import { generatedApi, type SongStatus, type SongSummary } from './generated';

/** The `listSongs` argument of the whole library, which is always subscribed. */
export const ALL_SONGS = {};

const NO_SONGS: SongSummary[] = [];
const FINAL_STATUSES: SongStatus[] = ['ready', 'blocked', 'failed', 'hidden'];

export const songsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listSongs: { providesTags: ['SongList'] },
    getSong: {
      providesTags: (_song, _error, { songId }) => [
        { type: 'Song', id: songId },
      ],
    },
    createSong: { invalidatesTags: ['Account'] },
    retrySong: { invalidatesTags: ['Account'] },
  },
});

export function isUnfinished({ status }: Pick<SongSummary, 'status'>): boolean {
  return !FINAL_STATUSES.includes(status);
}

const selectSongsQuery = songsApi.endpoints.listSongs.select(ALL_SONGS);

/** Newest first. */
export function selectSongs(state: RootState): SongSummary[] {
  return selectSongsQuery(state).data ?? NO_SONGS;
}

export const selectSongsById = createSelector(
  selectSongs,
  songs => new Map(songs.map(song => [song.id, song])),
);

export function selectSong(
  state: RootState,
  songId: string,
): SongSummary | undefined {
  return selectSongsById(state).get(songId);
}

/** Adds or updates `song` in the library, unless the library's copy is newer. */
export function storeSong(
  song: SongSummary,
  replacedSongId?: string | null,
): AppThunk {
  return (dispatch, getState) => {
    const { data, isLoading } = selectSongsQuery(getState());
    dispatch(
      songsApi.util.updateQueryData('listSongs', ALL_SONGS, songs => {
        const index = songs.findIndex(({ id }) => id === song.id);
        if (index < 0) {
          return [song, ...songs.filter(({ id }) => id !== replacedSongId)];
        }
        if (Date.parse(song.updatedAt) >= Date.parse(songs[index].updatedAt)) {
          Object.assign(songs[index], song);
        }
      }),
    );
    // A response that is missing or in flight may predate `song`.
    if (!data || isLoading) {
      dispatch(songsApi.util.invalidateTags(['SongList']));
    }
  };
}
