export interface Queue {
  songIds: string[];
  index: number;
}

export type QueueDirection = 1 | -1;

interface QueueSearch {
  direction: QueueDirection;
  shouldWrap: boolean;
  isAvailable: (songId: string) => boolean;
}

export const EMPTY_QUEUE: Queue = { songIds: [], index: 0 };

/** With `shouldWrap`, the current song is the last candidate. */
export function findAdjacentIndex(
  { songIds, index }: Queue,
  { direction, shouldWrap, isAvailable }: QueueSearch,
): number | null {
  for (let distance = 1; distance <= songIds.length; distance++) {
    const unwrappedIndex = index + distance * direction;
    const candidateIndex = (unwrappedIndex + songIds.length) % songIds.length;
    if (candidateIndex !== unwrappedIndex && !shouldWrap) {
      return null;
    }
    if (isAvailable(songIds[candidateIndex])) {
      return candidateIndex;
    }
  }
  return null;
}

/** If the current song is removed, the song after it becomes current. */
export function removeSongs(queue: Queue, removedIds: string[]): Queue {
  const isKept = (songId: string) => !removedIds.includes(songId);
  const songIds = queue.songIds.filter(isKept);
  const index = queue.songIds.slice(0, queue.index).filter(isKept).length;
  return { songIds, index: index < songIds.length ? index : 0 };
}
