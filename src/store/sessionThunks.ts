import { accountApi } from '../api/accountApi';
import type { SignInResult } from '../api/generated';
import { clearAccountData } from './lifecycleActions';
import { reportError } from './reportError';
import { endSession, startSession } from './sessionSlice';
import type { AppThunk } from './types';

/** Ends the session and removes the account's cache, drafts and downloads. */
export function signOutLocally(): AppThunk {
  return dispatch => {
    dispatch(endSession());
    dispatch(clearAccountData());
  };
}

/** Never fails: without a connection, the token is only deleted from the phone. */
export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      accountApi.endpoints.signOut.initiate(undefined, { track: false }),
    );
    dispatch(signOutLocally());
  };
}

export function completeSignIn({ account, token }: SignInResult): AppThunk {
  return (dispatch, getState) => {
    if (getState().session.userId !== account.id) {
      dispatch(clearAccountData());
    }
    dispatch(
      accountApi.util.upsertQueryEntries([
        { endpointName: 'getAccount', arg: undefined, value: account },
      ]),
    );
    dispatch(startSession({ userId: account.id, token }));
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const credentials = await services.tokenStore
      .loadCredentials()
      .catch(error => reportError(services, error));
    const cachedUserId = getState().session.userId;
    // The ids differ when a keychain write failed and left an earlier account's token.
    const isUsable =
      credentials &&
      (cachedUserId ?? credentials.userId) === credentials.userId;
    dispatch(isUsable ? startSession(credentials) : endSession());
  };
}
