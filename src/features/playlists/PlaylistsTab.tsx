export function PlaylistsTab() {
  return null;
}
