import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

interface Toast {
  id: string;
  message: string;
}

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: {
      prepare: (message: string) => ({ payload: { id: nanoid(), message } }),
      reducer(state, action: PayloadAction<Toast>) {
        state.current = action.payload;
      },
    },
    dismissToast: () => initialState,
  },
});

export const { showToast, dismissToast } = toastSlice.actions;
