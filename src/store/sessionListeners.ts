import { isAnyOf } from '@reduxjs/toolkit';

import { accountApi } from '../api/accountApi';
import { getDeviceTimezone } from '../formatting/time';
import { enterForeground, restoreConnection } from './lifecycleActions';
import { replaceToken, selectToken, startSession } from './sessionSlice';
import type { AppStartListening } from './types';

const DAY_MS = 24 * 60 * 60 * 1000;
// Bounds the refetch rate when the phone's clock is ahead of the server's.
const MIN_QUOTA_REFETCH_DELAY_MS = 30_000;

function registerCredentialStorage(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectToken(state) !== selectToken(previousState),
    async effect(_action, { getState, extra: { tokenStore } }) {
      const { userId, token } = getState().session;
      await (userId && token
        ? tokenStore.saveCredentials({ userId, token })
        : tokenStore.deleteCredentials());
    },
  });
}

function registerTokenRenewal(startListening: AppStartListening): void {
  let renewedAtMs = 0;
  startListening({
    matcher: isAnyOf(startSession, enterForeground, restoreConnection),
    async effect(_action, { dispatch, getState }) {
      const token = selectToken(getState());
      if (!token || Date.now() - renewedAtMs < DAY_MS) {
        return;
      }
      const { data } = await dispatch(
        accountApi.endpoints.refreshToken.initiate(undefined, { track: false }),
      );
      if (data && selectToken(getState()) === token) {
        renewedAtMs = Date.now();
        dispatch(replaceToken(data.token));
      }
    },
  });
}

/** Keeps the quota's day aligned with the phone's, and refetches it at midnight. */
function registerQuotaReset(startListening: AppStartListening): void {
  startListening({
    matcher: accountApi.endpoints.getAccount.matchFulfilled,
    async effect(
      { payload: account },
      { cancelActiveListeners, delay, dispatch },
    ) {
      cancelActiveListeners();
      const resetDelayMs = Date.parse(account.quota.resetsAt) - Date.now();
      await delay(
        Math.min(Math.max(resetDelayMs, MIN_QUOTA_REFETCH_DELAY_MS), DAY_MS),
      );
      dispatch(accountApi.util.invalidateTags(['Account']));
    },
  });

  startListening({
    actionCreator: startSession,
    async effect(_action, { dispatch, take }) {
      const [{ payload: account }] = await take(
        accountApi.endpoints.getAccount.matchFulfilled,
      );
      const timezone = getDeviceTimezone();
      if (account.timezone !== timezone) {
        dispatch(
          accountApi.endpoints.updateAccount.initiate({
            accountUpdate: { timezone },
          }),
        );
      }
    },
  });
}

export function registerSessionListeners(
  startListening: AppStartListening,
): void {
  registerCredentialStorage(startListening);
  registerTokenRenewal(startListening);
  registerQuotaReset(startListening);
}
