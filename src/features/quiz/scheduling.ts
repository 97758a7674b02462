import { type Card, createEmptyCard, fsrs, Rating, State } from 'ts-fsrs';

import type { QuizReview } from '../../api/generated';

export interface CardProgress {
  /** Oldest first. The other fields are derived from it. */
  reviews: QuizReview[];
  dueAtMs: number;
  isLearned: boolean;
}

const GRADES = { again: Rating.Again, good: Rating.Good } as const;
// With one step, "Not yet" returns today and "Got it" returns after at least a day.
const scheduler = fsrs({ learning_steps: ['1m'], relearning_steps: ['1m'] });

function replayReviews(reviews: QuizReview[]): Card {
  return reviews.reduce<Card>(
    (card, { reviewedAt, rating }) =>
      scheduler.next(card, new Date(reviewedAt), GRADES[rating]).card,
    createEmptyCard(),
  );
}

/** The result depends only on the set of reviews, so every phone agrees on it. */
export function addReview(
  progress: CardProgress | undefined,
  review: QuizReview,
): CardProgress {
  if (progress?.reviews.some(({ id }) => id === review.id)) {
    return progress;
  }
  const reviews = [...(progress?.reviews ?? []), review].sort(
    (first, second) =>
      Date.parse(first.reviewedAt) - Date.parse(second.reviewedAt),
  );
  const { due, state } = replayReviews(reviews);
  return { reviews, dueAtMs: due.getTime(), isLearned: state === State.Review };
}

/** Returns the days until a card is due again if it is answered "Got it" at `nowMs`. */
export function getNextIntervalDays(
  progress: CardProgress | undefined,
  nowMs: number,
): number {
  const card = replayReviews(progress?.reviews ?? []);
  // FSRS rejects negative elapsed time, which another phone's clock can cause.
  const reviewedAtMs = Math.max(nowMs, card.last_review?.getTime() ?? 0);
  return scheduler.next(card, new Date(reviewedAtMs), Rating.Good).card
    .scheduled_days;
}

export function getEndOfTodayMs(): number {
  return new Date().setHours(23, 59, 59, 999);
}

/** A card that has never been reviewed is due. */
export function isDue(
  progress: CardProgress | undefined,
  endOfTodayMs: number,
): boolean {
  return !progress || progress.dueAtMs <= endOfTodayMs;
}
