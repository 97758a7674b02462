import { useMemo } from 'react';

import type { PlaylistDetail, SongSummary } from '../../api/generated';
import { selectSongsById } from '../../api/songsApi';
import { formatCount, joinDetails } from '../../formatting/text';
import { useAppSelector } from '../../store/hooks';

export function usePlaylistSongs({ songIds }: PlaylistDetail): SongSummary[] {
  const songsById = useAppSelector(selectSongsById);
  return useMemo(
    () => songIds.flatMap(songId => songsById.get(songId) ?? []),
    [songIds, songsById],
  );
}

/** Returns, for example, "5 songs · 10 min". */
export function describeSongs(songs: SongSummary[]): string {
  const durationMs = songs.reduce(
    (sum, song) => sum + (song.durationMs ?? 0),
    0,
  );
  const minuteCount = Math.max(1, Math.round(durationMs / 60_000));
  return songs.length === 0
    ? 'No songs yet'
    : joinDetails(formatCount(songs.length, 'song'), `${minuteCount} min`);
}

export function getReadySongIds(songs: SongSummary[]): string[] {
  return songs.filter(song => song.status === 'ready').map(song => song.id);
}
