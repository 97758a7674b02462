import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlaylistEdit } from './playlistEdits';

const initialState: { pendingEdits: PlaylistEdit[] } = { pendingEdits: [] };

/**
 * Edits that the server has not answered, oldest first. They stay outside the
 * cached playlists, so dropping one rolls it back without disturbing the others.
 */
export const playlistsSlice = createSlice({
  name: 'playlists',
  initialState,
  reducers: {
    enqueueEdit(state, action: PayloadAction<PlaylistEdit>) {
      state.pendingEdits.push(action.payload);
    },
    dequeueEdit(state) {
      state.pendingEdits.shift();
    },
  },
  selectors: { selectPendingEdits: state => state.pendingEdits },
});

export const { enqueueEdit, dequeueEdit } = playlistsSlice.actions;
export const { selectPendingEdits } = playlistsSlice.selectors;
