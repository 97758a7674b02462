import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { useListSongsQuery } from '../../api/generated';
import { selectSongs } from '../../api/songsApi';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAppSelector, useIsOffline } from '../../store/hooks';
import { normalizeSearchText, splitSearchTerms } from './search';
import { useDownloadedLyrics } from './useDownloadedLyrics';

const SERVER_SEARCH_DELAY_MS = 250;

const selectSearchTitles = createSelector(selectSongs, songs =>
  songs.map(song => normalizeSearchText(song.title)),
);

/** Matches titles and downloaded lyrics at once, then adds the server's matches. */
export function useSongSearch(query: string) {
  const isOffline = useIsOffline();
  const songs = useAppSelector(selectSongs);
  const searchTitles = useAppSelector(selectSearchTitles);
  const downloadedLyrics = useDownloadedLyrics();
  const debouncedQuery = useDebouncedValue(query, SERVER_SEARCH_DELAY_MS);
  const isServerSkipped = isOffline || !debouncedQuery;
  const serverSearch = useListSongsQuery(
    { query: debouncedQuery },
    { skip: isServerSkipped },
  );
  // The previous query's matches stay until the next arrive, so rows do not flicker.
  const serverMatches =
    isServerSkipped || serverSearch.isError ? undefined : serverSearch.data;

  const matches = useMemo(() => {
    const terms = splitSearchTerms(query);
    if (terms.length === 0) {
      return [];
    }
    const serverMatchIds = new Set(serverMatches?.map(song => song.id));
    const containsAllTerms = (text: string) =>
      terms.every(term => text.includes(term));
    const titleMatches = songs.filter((_song, index) =>
      containsAllTerms(searchTitles[index]),
    );
    const allMatches = songs.filter(
      ({ id }, index) =>
        serverMatchIds.has(id) ||
        containsAllTerms(
          `${searchTitles[index]}\n${downloadedLyrics.get(id) ?? ''}`,
        ),
    );
    return [...new Set([...titleMatches, ...allMatches])];
  }, [downloadedLyrics, query, searchTitles, serverMatches, songs]);

  return {
    matches,
    isSearching:
      !isOffline && (query !== debouncedQuery || serverSearch.isFetching),
    isLocalOnly: isOffline || serverSearch.isError,
  };
}
