import { createSelector, current } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { RootState } from '../store/types';
import { generatedApi, type SongStatus, type SongSummary } from './generated';

/** The `listSongs` argument of the whole library, which is always subscribed. */
export const ALL_SONGS = {};

const NO_SONGS: SongSummary[] = [];
const FINAL_STATUSES: SongStatus[] = ['ready', 'blocked', 'failed', 'hidden'];

function isUpToDate(
  cachedSong: SongSummary,
  receivedSong: SongSummary,
): boolean {
  return (
    Date.parse(cachedSong.updatedAt) > Date.parse(receivedSong.updatedAt) ||
    shallowEqual(cachedSong, receivedSong)
  );
}

/** Keeps unchanged objects, and any status that the WebSocket delivered first. */
function mergeSongs(
  cachedSongs: SongSummary[],
  receivedSongs: SongSummary[],
): SongSummary[] {
  const cachedSongsById = indexSongs(cachedSongs);
  return receivedSongs.map(song => {
    const cachedSong = cachedSongsById.get(song.id);
    return cachedSong && isUpToDate(cachedSong, song) ? cachedSong : song;
  });
}

function indexSongs(songs: SongSummary[]): Map<string, SongSummary> {
  return new Map(songs.map(song => [song.id, song]));
}

export const songsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listSongs: {
      providesTags: ['SongList'],
      merge: (draft, songs) => mergeSongs(current(draft), songs),
    },
    getSong: {
      providesTags: (_song, _error, { songId }) => [
        { type: 'Song', id: songId },
      ],
    },
    createSong: { invalidatesTags: ['Account', 'SongList'] },
    retrySong: { invalidatesTags: ['Account', 'SongList'] },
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

export const selectSongsById = createSelector(selectSongs, indexSongs);

export function selectSong(
  state: RootState,
  songId: string,
): SongSummary | undefined {
  return selectSongsById(state).get(songId);
}

/** Adds or updates `song` in the library, unless the library's copy is newer. */
export function storeSong(song: SongSummary, replacedSongId?: string | null) {
  return songsApi.util.updateQueryData('listSongs', ALL_SONGS, draft => {
    const songs = current(draft);
    const index = songs.findIndex(({ id }) => id === song.id);
    if (index < 0) {
      return [song, ...songs.filter(({ id }) => id !== replacedSongId)];
    }
    if (!isUpToDate(songs[index], song)) {
      draft[index] = song;
    }
  });
}
