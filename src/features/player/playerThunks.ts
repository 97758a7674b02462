export function playQueue(_queue: { songIds: string[]; startIndex: number }) {
  return () => {};
}
