export function SongMenu(_props: { songId: string | null; onClose: () => void }) {
  return null;
}
