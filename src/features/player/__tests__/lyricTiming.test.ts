import {
  findBoundaryIndex,
  getLineBoundaries,
  getSections,
} from '../lyricTiming';

function getSectionLabels(sections) {
  const lines = sections.map(([section, sectionIndex], index) => ({
    index,
    section,
    sectionIndex,
  }));
  return getSections(lines).map(({ label }) => label);
}

it.each([
  [0, 80],
  [200, 200],
  [4000, 300],
])(
  'after a rest of %i ms, a line becomes current %i ms early',
  (restMs, leadMs) => {
    const lines = [
      { startMs: 0, endMs: 9000 - restMs },
      { startMs: 9000, endMs: 12_000 },
    ];

    expect(getLineBoundaries(lines)[1]).toBe(9000 - leadMs);
  },
);

it.each([
  [999, -1],
  [1000, 0],
  [4999, 0],
  [60_000, 1],
])('position %i has boundary index %i', (positionMs, expectedIndex) => {
  expect(findBoundaryIndex([1000, 5000], positionMs)).toBe(expectedIndex);
});

it('numbers verses but not choruses', () => {
  const labels = getSectionLabels([
    ['verse', 0],
    ['verse', 0],
    ['chorus', 1],
    ['verse', 2],
    ['chorus', 3],
  ]);

  expect(labels).toEqual(['Verse 1', 'Chorus', 'Verse 2', 'Chorus']);
});

it('does not number the only verse', () => {
  expect(getSectionLabels([['verse', 0]])).toEqual(['Verse']);
});
