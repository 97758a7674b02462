import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { endSession } from '../../store/sessionSlice';

export interface Download {
  /** Unique to one attempt, so cleaning up after another attempt cannot touch it. */
  directoryName: string;
  sizeBytes: number;
}

interface DownloadsState {
  /** By song id. An entry is added only once all of its files are whole. */
  completed: Record<string, Download>;
  /** The first song is downloading and the others are waiting. */
  pendingSongIds: string[];
  /** From 0 to 1, for the first pending song. */
  progress: number;
}

const initialState: DownloadsState = {
  completed: {},
  pendingSongIds: [],
  progress: 0,
};

function removePendingSongs(state: DownloadsState, songIds: string[]) {
  if (songIds.includes(state.pendingSongIds[0])) {
    state.progress = 0;
  }
  state.pendingSongIds = state.pendingSongIds.filter(
    songId => !songIds.includes(songId),
  );
}

function clearPendingSongs(state: DownloadsState) {
  removePendingSongs(state, state.pendingSongIds);
}

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    requestDownloads(state, { payload: songIds }: PayloadAction<string[]>) {
      const missingIds = songIds.filter(songId => !state.completed[songId]);
      state.pendingSongIds = [
        ...new Set([...state.pendingSongIds, ...missingIds]),
      ];
    },
    setDownloadProgress(state, action: PayloadAction<number>) {
      state.progress = action.payload;
    },
    completeDownload(
      state,
      { payload }: PayloadAction<{ songId: string; download: Download }>,
    ) {
      state.completed[payload.songId] = payload.download;
      removePendingSongs(state, [payload.songId]);
    },
    /** Also cancels the songs' pending downloads. */
    removeDownloads(state, { payload: songIds }: PayloadAction<string[]>) {
      songIds.forEach(songId => delete state.completed[songId]);
      removePendingSongs(state, songIds);
    },
    cancelPendingDownloads: clearPendingSongs,
  },
  extraReducers: builder => builder.addCase(endSession, clearPendingSongs),
  selectors: {
    selectCompletedDownloads: state => state.completed,
    selectPendingSongIds: state => state.pendingSongIds,
    selectDownload: (state, songId: string): Download | undefined =>
      state.completed[songId],
    selectIsDownloaded: (state, songId: string) => songId in state.completed,
    selectDownloadedCount: state => Object.keys(state.completed).length,
    selectDownloadedSizeBytes: state =>
      Object.values(state.completed).reduce(
        (totalBytes, { sizeBytes }) => totalBytes + sizeBytes,
        0,
      ),
    /** Returns `null` unless the song is pending. */
    selectDownloadProgress(state, songId: string) {
      if (state.pendingSongIds[0] === songId) {
        return state.progress;
      }
      return state.pendingSongIds.includes(songId) ? 0 : null;
    },
  },
});

export const {
  requestDownloads,
  setDownloadProgress,
  completeDownload,
  removeDownloads,
  cancelPendingDownloads,
} = downloadsSlice.actions;

export const {
  selectCompletedDownloads,
  selectPendingSongIds,
  selectDownload,
  selectIsDownloaded,
  selectDownloadedCount,
  selectDownloadedSizeBytes,
  selectDownloadProgress,
} = downloadsSlice.selectors;
