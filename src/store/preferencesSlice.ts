import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    areNotificationsEnabled: true,
    hasRequestedPermission: false,
  },
  reducers: {
    setNotificationsEnabled(state, action: PayloadAction<boolean>) {
      state.areNotificationsEnabled = action.payload;
    },
    recordPermissionRequest(state) {
      state.hasRequestedPermission = true;
    },
  },
  selectors: {
    selectAreNotificationsEnabled: state => state.areNotificationsEnabled,
  },
});

export const { setNotificationsEnabled, recordPermissionRequest } =
  preferencesSlice.actions;
export const { selectAreNotificationsEnabled } = preferencesSlice.selectors;
