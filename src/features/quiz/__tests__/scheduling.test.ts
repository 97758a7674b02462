import { addReview, getNextIntervalDays, isDue } from '../scheduling';

const DAY_MS = 86_400_000;
const START_MS = Date.parse('2027-01-10T12:00:00Z');
const END_OF_FIRST_DAY_MS = START_MS + DAY_MS / 2;

function buildReview(rating, dayOffset = 0) {
  const reviewedAt = new Date(START_MS + dayOffset * DAY_MS).toISOString();
  return { id: `${rating}-${dayOffset}`, cardId: 'card', rating, reviewedAt };
}

function buildProgress(...reviews) {
  return reviews.reduce(addReview, undefined);
}

it('treats a new card as due', () => {
  expect(isDue(undefined, END_OF_FIRST_DAY_MS)).toBe(true);
});

it('keeps a missed card due today', () => {
  expect(isDue(buildProgress(buildReview('again')), END_OF_FIRST_DAY_MS)).toBe(
    true,
  );
});

it('schedules a remembered card after the interval that it announced', () => {
  const intervalDays = getNextIntervalDays(undefined, START_MS);

  const { dueAtMs } = buildProgress(buildReview('good'));

  expect(intervalDays).toBeGreaterThanOrEqual(1);
  expect(dueAtMs).toBe(START_MS + intervalDays * DAY_MS);
});

it('lengthens the interval after a remembered card is due', () => {
  const progress = buildProgress(buildReview('good'));

  expect(getNextIntervalDays(progress, progress.dueAtMs)).toBeGreaterThan(
    getNextIntervalDays(undefined, START_MS),
  );
});

it('stops counting a forgotten card as learned', () => {
  expect(
    buildProgress(buildReview('good'), buildReview('again', 3)).isLearned,
  ).toBe(false);
});

it('gives the same progress for reviews that arrive out of order', () => {
  const [first, second] = [buildReview('again'), buildReview('good', 3)];

  expect(buildProgress(second, first)).toEqual(buildProgress(first, second));
});

it('ignores a repeated review', () => {
  const review = buildReview('good');

  expect(buildProgress(review, review)).toEqual(buildProgress(review));
});

it('accepts a last review that is later than the clock', () => {
  expect(
    getNextIntervalDays(buildProgress(buildReview('good', 5)), START_MS),
  ).toBeGreaterThanOrEqual(1);
});
