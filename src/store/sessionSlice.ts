import {
  createSlice,
  type Dispatch,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { getErrorMessage } from '../api/errors';
import type { Credentials } from '../services/tokenStore/types';
import { clearAccountData } from './lifecycleActions';
import { showToast } from './toastSlice';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  token: string | null;
  /** The account whose data is on this phone. It outlives an expired session. */
  userId: string | null;
}

const initialState: SessionState = {
  status: 'restoring',
  token: null,
  userId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (
      _state,
      action: PayloadAction<Credentials>,
    ): SessionState => ({
      status: 'signedIn',
      ...action.payload,
    }),
    replaceToken(state, action: PayloadAction<string>) {
      state.token = action.payload;
    },
    endSession(state) {
      state.status = 'signedOut';
      state.token = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(clearAccountData, state => {
      state.userId = null;
    }),
  selectors: {
    selectToken: state => state.token,
    selectIsSignedIn: state => state.status === 'signedIn',
  },
});

export const { startSession, replaceToken, endSession } = sessionSlice.actions;
export const { selectToken, selectIsSignedIn } = sessionSlice.selectors;

/** Signs out after a 401, and keeps the account's data for its next sign-in. */
export function expireSession() {
  return (dispatch: Dispatch) => {
    dispatch(endSession());
    dispatch(showToast(getErrorMessage({ code: 'unauthorized' })));
  };
}
