import { formatFileSize } from '../formatFileSize';

it.each([
  [0, '0 MB'],
  [2_440_000, '2.4 MB'],
  [11_400_000, '11 MB'],
  [999_600_000, '1.0 GB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
