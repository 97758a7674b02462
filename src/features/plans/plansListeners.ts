import { isAnyOf } from '@reduxjs/toolkit';

import {
  enterForeground,
  restoreConnection,
} from '../../store/lifecycleActions';
import { endSession, startSession } from '../../store/sessionSlice';
import type { AppStartListening } from '../../store/types';
import { resendPurchases } from './purchaseThunks';

export function registerPlansListeners(
  startListening: AppStartListening,
): void {
  startListening({
    matcher: isAnyOf(startSession, enterForeground, restoreConnection),
    effect: (_action, { dispatch }) => dispatch(resendPurchases()),
  });
  startListening({
    actionCreator: startSession,
    effect: async (_action, { dispatch, condition, extra }) => {
      const removeListener = extra.billing.addPurchaseListener(() =>
        dispatch(resendPurchases()),
      );
      await condition(endSession.match).finally(removeListener);
    },
  });
}
