import { EMPTY_QUEUE, findAdjacentIndex, removeSongs } from '../queue';

const songIds = ['a', 'b', 'c', 'd'];

function findFromIndex(index, search = {}) {
  return findAdjacentIndex(
    { songIds, index },
    { direction: 1, shouldWrap: false, isAvailable: () => true, ...search },
  );
}

describe('findAdjacentIndex', () => {
  it('returns the following index', () => {
    expect(findFromIndex(1)).toBe(2);
  });

  it('returns null after the last song', () => {
    expect(findFromIndex(3)).toBeNull();
  });

  it('wraps forwards to the first song', () => {
    expect(findFromIndex(3, { shouldWrap: true })).toBe(0);
  });

  it('wraps backwards to the last song', () => {
    expect(findFromIndex(0, { direction: -1, shouldWrap: true })).toBe(3);
  });

  it('skips unavailable songs', () => {
    expect(findFromIndex(0, { isAvailable: id => id === 'd' })).toBe(3);
  });

  it('wraps to the current song when no other is available', () => {
    const isAvailable = id => id === 'b';

    expect(findFromIndex(1, { shouldWrap: true, isAvailable })).toBe(1);
  });

  it('returns null when no song is available', () => {
    const isAvailable = () => false;

    expect(findFromIndex(1, { shouldWrap: true, isAvailable })).toBeNull();
  });
});

describe('removeSongs', () => {
  it('keeps the current song when an earlier one is removed', () => {
    expect(removeSongs({ songIds, index: 2 }, ['a'])).toEqual({
      songIds: ['b', 'c', 'd'],
      index: 1,
    });
  });

  it('selects the following song when the current one is removed', () => {
    expect(removeSongs({ songIds, index: 1 }, ['b'])).toEqual({
      songIds: ['a', 'c', 'd'],
      index: 1,
    });
  });

  it('selects the first song when the removed current song was last', () => {
    expect(removeSongs({ songIds, index: 3 }, ['d']).index).toBe(0);
  });

  it('returns an empty queue when every song is removed', () => {
    expect(removeSongs({ songIds, index: 2 }, songIds)).toEqual(EMPTY_QUEUE);
  });
});
