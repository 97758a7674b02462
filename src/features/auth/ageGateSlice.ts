import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AgeRefusal } from './age';

const initialState: { refusal: AgeRefusal | null } = { refusal: null };

export const ageGateSlice = createSlice({
  name: 'ageGate',
  initialState,
  reducers: {
    recordAgeRefusal(state, action: PayloadAction<AgeRefusal>) {
      state.refusal = action.payload;
    },
  },
});

export const { recordAgeRefusal } = ageGateSlice.actions;
