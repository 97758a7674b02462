import { isAnyOf } from '@reduxjs/toolkit';

import { selectIsOffline } from '../../store/connectivitySlice';
import {
  enterForeground,
  restoreConnection,
} from '../../store/lifecycleActions';
import { selectIsSignedIn, startSession } from '../../store/sessionSlice';
import type { AppStartListening } from '../../store/types';
import { answerCard } from './quizSlice';
import { syncReviews } from './reviewSync';

export function registerQuizListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(
      startSession,
      enterForeground,
      restoreConnection,
      answerCard,
    ),
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsSignedIn(getState()) && !selectIsOffline(getState())) {
        await dispatch(syncReviews());
      }
    },
  });
}
