import { createSelector } from '@reduxjs/toolkit';

import type { QuizCard, SongSummary } from '../../api/generated';
import { selectSongs } from '../../api/songsApi';
import type { RootState } from '../../store/types';
import { ALL_CARDS, quizApi } from './quizApi';
import type { RoundCard } from './round';
import { getEndOfTodayMs, isDue } from './scheduling';

/** The cards of one song. */
export interface Deck {
  id: string;
  song: SongSummary;
  cards: QuizCard[];
  dueCards: QuizCard[];
  learnedCount: number;
}

const ROUND_SIZE = 20;

const selectCardsQuery = quizApi.endpoints.listQuizCards.select(ALL_CARDS);

const selectCardsBySongId = createSelector(
  (state: RootState) => selectCardsQuery(state).data,
  (cards = []) => {
    const cardsBySongId: Record<string, QuizCard[]> = {};
    cards.forEach(card => (cardsBySongId[card.songId] ??= []).push(card));
    return cardsBySongId;
  },
);

/** One deck for each ready song that has cards, newest song first. */
export const selectDecks = createSelector(
  [
    selectSongs,
    selectCardsBySongId,
    (state: RootState) => state.quiz.progressByCardId,
    getEndOfTodayMs,
  ],
  (songs, cardsBySongId, progressByCardId, endOfTodayMs): Deck[] =>
    songs
      .filter(song => song.status === 'ready' && song.id in cardsBySongId)
      .map(song => {
        const cards = cardsBySongId[song.id];
        return {
          id: song.id,
          song,
          cards,
          dueCards: cards.filter(({ id }) =>
            isDue(progressByCardId[id], endOfTodayMs),
          ),
          learnedCount: cards.filter(
            ({ id }) => progressByCardId[id]?.isLearned,
          ).length,
        };
      }),
);

export function selectHasPendingReviews(state: RootState): boolean {
  return Object.keys(state.quiz.pendingReviews).length > 0;
}

/** `songIds` undefined means the whole library. */
function selectDecksOfSongs(state: RootState, songIds?: string[]): Deck[] {
  return selectDecks(state).filter(({ id }) => songIds?.includes(id) ?? true);
}

export function selectDueCount(state: RootState, songIds?: string[]): number {
  return selectDecksOfSongs(state, songIds).reduce(
    (count, { dueCards }) => count + dueCards.length,
    0,
  );
}

/** Most overdue first, then new cards. With none due, the cards that will be due soonest. */
export function selectRoundCards(
  state: RootState,
  songIds?: string[],
): RoundCard[] {
  const hasDueCards = selectDueCount(state, songIds) > 0;
  const cards = selectDecksOfSongs(state, songIds).flatMap(deck =>
    (hasDueCards ? deck.dueCards : deck.cards).map(card => ({
      ...card,
      song: deck.song,
    })),
  );
  const getDueAtMs = ({ id }: QuizCard): number =>
    state.quiz.progressByCardId[id]?.dueAtMs ?? Number.MAX_SAFE_INTEGER;
  return cards
    .sort((first, second) => getDueAtMs(first) - getDueAtMs(second))
    .slice(0, ROUND_SIZE);
}
