import { formatQuota } from '../quota';
import { countCharacters, formatDuration } from '../text';

it.each([
  ['  cell \n', 4],
  ['🧬🧬', 2],
  ['\ufeffCO₂\u00a0', 3],
])('counts %j as %i characters', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

it.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [144_000, '2:24'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  [2, 0, '2 of 3 left'],
  [0, 0, '0 of 3 left · Resets at midnight'],
  [0, 5, '0 of 3 left · Resets at 05:00'],
])(
  'formats %i songs left with a reset at hour %i',
  (remainingCount, hour, expectedText) => {
    const resetsAt = new Date(2026, 4, 2, hour).toISOString();

    expect(formatQuota({ remainingCount, dailyCount: 3, resetsAt })).toBe(
      expectedText,
    );
  },
);
