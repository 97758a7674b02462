import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Offline means that the phone has no connection or that the API is unreachable. */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOffline: false },
  reducers: {
    setOffline(state, action: PayloadAction<boolean>) {
      state.isOffline = action.payload;
    },
  },
  selectors: { selectIsOffline: state => state.isOffline },
});

export const { setOffline } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
