import type { AppThunk, RootState } from '../../store/types';
import { quizApi } from './quizApi';
import {
  confirmReviews,
  receiveReviewPage,
  resetLogPosition,
} from './quizSlice';

const MAX_BATCH_SIZE = 500;

function uploadPendingReviews(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const reviews = Object.values(getState().quiz.pendingReviews).slice(
      0,
      MAX_BATCH_SIZE,
    );
    if (reviews.length === 0) {
      return;
    }
    const { error } = await dispatch(
      quizApi.endpoints.appendQuizReviews.initiate(
        { quizReviewBatch: { reviews } },
        { track: false },
      ),
    );
    if (!error) {
      dispatch(confirmReviews(reviews));
      await dispatch(uploadPendingReviews());
    }
  };
}

function downloadNewReviews(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const after = getState().quiz.logPosition.cursor;
    const result = await dispatch(
      quizApi.endpoints.listQuizReviews.initiate(
        { after },
        { subscribe: false, forceRefetch: true },
      ),
    );
    if (!result.isSuccess) {
      return;
    }
    dispatch(receiveReviewPage({ ...result.data, after }));
    if (result.data.hasMore) {
      await dispatch(downloadNewReviews());
    }
  };
}

/** True after the cache has discarded a corrupt entry. */
function hasLostReviews({ quiz }: RootState): boolean {
  const storedCount = Object.values(quiz.progressByCardId).reduce(
    (count, { reviews }) => count + reviews.length,
    0,
  );
  return storedCount < quiz.logPosition.reviewCount;
}

/** A failed request changes nothing, so the next call continues from the same point. */
export function syncReviews(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (hasLostReviews(getState())) {
      dispatch(resetLogPosition());
    }
    await dispatch(uploadPendingReviews());
    await dispatch(downloadNewReviews());
  };
}
