import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { ageGateSlice } from '../features/auth/ageGateSlice';
import { downloadsSlice } from '../features/downloads/downloadsSlice';
import { draftSlice } from '../features/newSong/draftSlice';
import { playerSlice } from '../features/player/playerSlice';
import { playlistsSlice } from '../features/playlists/playlistsSlice';
import { quizSlice } from '../features/quiz/quizSlice';
import { linksSlice } from '../navigation/linksSlice';
import { restoreSliceField } from './cache/actions';
import { connectivitySlice } from './connectivitySlice';
import { clearAccountData } from './lifecycleActions';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { toastSlice } from './toastSlice';
import type { RootState } from './types';

export const combinedReducer = combineSlices(
  baseApi,
  ageGateSlice,
  connectivitySlice,
  downloadsSlice,
  draftSlice,
  linksSlice,
  playerSlice,
  playlistsSlice,
  preferencesSlice,
  quizSlice,
  sessionSlice,
  toastSlice,
);

/** Every slice that is not listed here belongs to the account. */
function selectDeviceState(state: RootState): Partial<RootState> {
  const { api, ageGate, connectivity, links, preferences, session, toast } =
    state;
  // `resetApiState` clears `api`, because its middleware must see the reset.
  return { api, ageGate, connectivity, links, preferences, session, toast };
}

export function reduceRootState(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && clearAccountData.match(action)) {
    return combinedReducer(selectDeviceState(state), action);
  }
  if (state && restoreSliceField.match(action)) {
    const { slice, field, value } = action.payload;
    const sliceState = state[slice as keyof RootState];
    return { ...state, [slice]: { ...sliceState, [field]: value } };
  }
  return combinedReducer(state, action);
}
