import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface LinksState {
  shareToken: string | null;
  notifiedSongId: string | null;
}

const initialState: LinksState = { shareToken: null, notifiedSongId: null };

/** What the user opened from outside the app, kept until they are signed in. */
export const linksSlice = createSlice({
  name: 'links',
  initialState,
  reducers: {
    openShareLink: (_state, action: PayloadAction<string>) => ({
      ...initialState,
      shareToken: action.payload,
    }),
    openSongNotification: (_state, action: PayloadAction<string>) => ({
      ...initialState,
      notifiedSongId: action.payload,
    }),
    clearPendingLink: () => initialState,
  },
});

export const { openShareLink, openSongNotification, clearPendingLink } =
  linksSlice.actions;
