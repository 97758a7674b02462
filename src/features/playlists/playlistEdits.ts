import type { PlaylistDetail } from '../../api/generated';

export type PlaylistEdit = { playlistId: string } & (
  | { kind: 'rename'; name: string }
  | { kind: 'delete' }
  | { kind: 'addSong'; songId: string }
  | { kind: 'removeSong'; songId: string }
  | { kind: 'moveSong'; songId: string; toIndex: number }
);

/** `toIndex` is the index of `id` after the move. */
export function moveId(ids: string[], id: string, toIndex: number): string[] {
  'worklet';
  const otherIds = ids.filter(otherId => otherId !== id);
  return ids.includes(id)
    ? otherIds.slice(0, toIndex).concat(id, otherIds.slice(toIndex))
    : ids;
}

/** Returns `null` for a deleted playlist. */
function buildEditedPlaylist(
  playlist: PlaylistDetail,
  edit: PlaylistEdit,
): PlaylistDetail | null {
  const { songIds } = playlist;
  switch (edit.kind) {
    case 'rename':
      return { ...playlist, name: edit.name };
    case 'delete':
      return null;
    case 'addSong':
      return { ...playlist, songIds: [...new Set([...songIds, edit.songId])] };
    case 'removeSong':
      return { ...playlist, songIds: songIds.filter(id => id !== edit.songId) };
    case 'moveSong':
      return {
        ...playlist,
        songIds: moveId(songIds, edit.songId, edit.toIndex),
      };
  }
}

/** Idempotent, because a refetch may already include a pending edit. */
export function applyEdit(
  playlists: PlaylistDetail[],
  edit: PlaylistEdit,
): PlaylistDetail[] {
  return playlists.flatMap(playlist =>
    playlist.id === edit.playlistId
      ? (buildEditedPlaylist(playlist, edit) ?? [])
      : playlist,
  );
}
