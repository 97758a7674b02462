import type { QuizCard, ReviewRating, SongSummary } from '../../api/generated';

export type RoundCard = QuizCard & { song: SongSummary };

export interface Round {
  /** The first card is the one being asked. */
  queue: RoundCard[];
  completedCount: number;
  firstAttemptCount: number;
  missedCardIds: string[];
}

export function createRound(queue: RoundCard[]): Round {
  return { queue, completedCount: 0, firstAttemptCount: 0, missedCardIds: [] };
}

/** A missed card returns at the end of the round. */
export function advanceRound(
  round: Round,
  result: ReviewRating | 'removed',
): Round {
  const [card, ...queue] = round.queue;
  switch (result) {
    case 'removed':
      return { ...round, queue };
    case 'again':
      return {
        ...round,
        queue: [...queue, card],
        missedCardIds: [...round.missedCardIds, card.id],
      };
    case 'good':
      return {
        ...round,
        queue,
        completedCount: round.completedCount + 1,
        firstAttemptCount:
          round.firstAttemptCount +
          (round.missedCardIds.includes(card.id) ? 0 : 1),
      };
  }
}
