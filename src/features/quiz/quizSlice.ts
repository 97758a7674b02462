import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type {
  QuizReview,
  QuizReviewPage,
  ReviewRating,
} from '../../api/generated';
import { addReview, type CardProgress } from './scheduling';

interface QuizState {
  progressByCardId: Record<string, CardProgress>;
  /** Answers that the server has not confirmed, by review id. */
  pendingReviews: Record<string, QuizReview>;
  /** How far the server's review log has been read. */
  logPosition: { cursor: number; reviewCount: number };
}

const initialState: QuizState = {
  progressByCardId: {},
  pendingReviews: {},
  logPosition: { cursor: 0, reviewCount: 0 },
};

function applyReview(
  { progressByCardId }: QuizState,
  review: QuizReview,
): void {
  progressByCardId[review.cardId] = addReview(
    progressByCardId[review.cardId],
    review,
  );
}

export const quizSlice = createSlice({
  name: 'quiz',
  initialState,
  reducers: {
    answerCard: {
      prepare: (cardId: string, rating: ReviewRating) => ({
        payload: {
          id: nanoid(),
          cardId,
          rating,
          reviewedAt: new Date().toISOString(),
        },
      }),
      reducer(state, { payload: review }: PayloadAction<QuizReview>) {
        state.pendingReviews[review.id] = review;
        applyReview(state, review);
      },
    },
    confirmReviews(state, { payload: reviews }: PayloadAction<QuizReview[]>) {
      reviews.forEach(({ id }) => delete state.pendingReviews[id]);
    },
    receiveReviewPage(
      state,
      { payload: page }: PayloadAction<QuizReviewPage & { after: number }>,
    ) {
      page.reviews.forEach(review => applyReview(state, review));
      // Two overlapping synchronisations can fetch the same page.
      if (page.after === state.logPosition.cursor) {
        state.logPosition.cursor = page.cursor;
        state.logPosition.reviewCount += page.reviews.length;
      }
    },
    resetLogPosition(state) {
      state.logPosition = initialState.logPosition;
    },
  },
});

export const {
  answerCard,
  confirmReviews,
  receiveReviewPage,
  resetLogPosition,
} = quizSlice.actions;
