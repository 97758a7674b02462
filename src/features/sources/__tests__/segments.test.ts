import { splitNotesIntoSegments } from '../segments';

function getHighlightedTexts(notes, spans) {
  return splitNotesIntoSegments(notes, spans)
    .flat()
    .filter(segment => segment.isHighlighted)
    .map(segment => segment.text);
}

it('counts an emoji as one code point', () => {
  expect(getHighlightedTexts('😭 ions flow', [{ start: 2, end: 6 }])).toEqual([
    'ions',
  ]);
});

it('merges overlapping spans', () => {
  const spans = [
    { start: 3, end: 9 },
    { start: 0, end: 4 },
  ];

  expect(getHighlightedTexts('ions flow freely', spans)).toEqual(['ions flow']);
});

it('splits a span at a Windows line ending', () => {
  expect(getHighlightedTexts('ions\r\nflow', [{ start: 0, end: 10 }])).toEqual([
    'ions',
    'flow',
  ]);
});
