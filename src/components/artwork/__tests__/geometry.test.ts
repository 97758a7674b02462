import type { Genre } from '../../../api/generated';
import { GENRE_LABELS } from '../../../formatting/labels';
import { buildArtworkGeometry } from '../geometry';

it('gives the same figure for the same seed', () => {
  expect(buildArtworkGeometry('pop', 42, 48)).toEqual(
    buildArtworkGeometry('pop', 42, 48),
  );
});

it('gives another figure for the next seed', () => {
  expect(buildArtworkGeometry('pop', 43, 48)).not.toEqual(
    buildArtworkGeometry('pop', 42, 48),
  );
});

it.each(Object.keys(GENRE_LABELS) as Genre[])(
  'draws at least five %s arcs for each of 500 seeds',
  genre => {
    const arcCounts = Array.from(
      { length: 500 },
      (_, index) =>
        buildArtworkGeometry(genre, index * 4_294_967, 48).arcs.length,
    );

    expect(Math.min(...arcCounts)).toBeGreaterThanOrEqual(5);
  },
);

it('draws an unknown genre as pop', () => {
  expect(buildArtworkGeometry('jazz' as Genre, 42, 48)).toEqual(
    buildArtworkGeometry('pop', 42, 48),
  );
});
