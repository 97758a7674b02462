import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { areNotificationsEnabled: true },
  reducers: {
    setNotificationsEnabled(state, action: PayloadAction<boolean>) {
      state.areNotificationsEnabled = action.payload;
    },
  },
  selectors: {
    selectAreNotificationsEnabled: state => state.areNotificationsEnabled,
  },
});

export const { setNotificationsEnabled } = preferencesSlice.actions;
export const { selectAreNotificationsEnabled } = preferencesSlice.selectors;
