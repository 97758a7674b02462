import { containsKeyTerm, groupWords, splitPunctuation } from '../cardText';

it('joins the words of a key term into one group', () => {
  const words = [
    { text: 'Active', isKeyTerm: true },
    { text: 'transport', isKeyTerm: true },
    { text: 'needs', isKeyTerm: false },
    { text: 'energy', isKeyTerm: false },
  ];

  expect(groupWords(words).map(({ text }) => text)).toEqual([
    'Active transport',
    'needs energy',
  ]);
});

it.each([
  ['Osmosis:', { prefix: '', term: 'Osmosis', suffix: ':' }],
  ['“evil”,', { prefix: '“', term: 'evil', suffix: '”,' }],
  ['serfs –', { prefix: '', term: 'serfs', suffix: ' –' }],
  ['(NADP),', { prefix: '(', term: 'NADP', suffix: '),' }],
  ['(x+1)(x−1)', { prefix: '', term: '(x+1)(x−1)', suffix: '' }],
  ['3.14', { prefix: '', term: '3.14', suffix: '' }],
  ['O(n)', { prefix: '', term: 'O(n)', suffix: '' }],
])('separates only sentence punctuation from %s', (text, expected) => {
  expect(splitPunctuation(text)).toEqual(expected);
});

it.each([
  ['OSMOSIS', 'osmosis,'],
  ['Ions and bonding', 'ion'],
  ['Noble gases', 'gas'],
  ['Macbeth’s ambition', '“Macbeth”'],
  ['Mitochondria', 'mitochondrion'],
  ['Germany 1918–1939', '1918'],
  ['Testing for CO2', 'CO₂'],
])('finds the key term in the title %s', (title, text) => {
  expect(containsKeyTerm(title, [{ text, isKeyTerm: true }])).toBe(true);
});

it('ignores words that are not part of the key term', () => {
  expect(
    containsKeyTerm('Cell structure', [{ text: 'cell', isKeyTerm: false }]),
  ).toBe(false);
});
