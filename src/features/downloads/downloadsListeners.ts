import type { UnknownAction } from '@reduxjs/toolkit';

import { selectSong, selectSongs, songsApi } from '../../api/songsApi';
import { selectIsSignedIn, startSession } from '../../store/sessionSlice';
import { showToast } from '../../store/toastSlice';
import type { AppStartListening } from '../../store/types';
import { getDirectoryPath } from './downloadFiles';
import {
  completeDownload,
  removeDownloads,
  selectCompletedDownloads,
  selectIsDownloaded,
  selectPendingSongIds,
} from './downloadsSlice';
import { downloadSong, reconcileDownloads } from './downloadsThunks';

function registerTransfers(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectPendingSongIds(state)[0] !== selectPendingSongIds(previousState)[0],
    async effect(
      _action,
      { cancelActiveListeners, dispatch, getState, signal },
    ) {
      cancelActiveListeners();
      const [songId] = selectPendingSongIds(getState());
      if (songId) {
        await dispatch(downloadSong(songId, signal));
      }
    },
  });

  startListening({
    predicate: (action, state) =>
      completeDownload.match(action) &&
      selectPendingSongIds(state).length === 0,
    effect(_action, { dispatch }) {
      dispatch(showToast('Downloaded. Ready to play offline.'));
    },
  });
}

function registerFileDeletion(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectCompletedDownloads(state) !==
      selectCompletedDownloads(previousState),
    async effect(_action, { extra, getOriginalState, getState }) {
      const previousDownloads = selectCompletedDownloads(getOriginalState());
      await Promise.all(
        Object.entries(previousDownloads)
          .filter(([songId]) => !selectIsDownloaded(getState(), songId))
          .map(([, { directoryName }]) =>
            extra.fileStore.deletePath(getDirectoryPath(directoryName)),
          ),
      );
    },
  });

  startListening({
    actionCreator: startSession,
    effect: (_action, { dispatch }) => dispatch(reconcileDownloads()),
  });
}

function isLibrarySync(action: UnknownAction): boolean {
  return (
    songsApi.endpoints.listSongs.matchFulfilled(action) &&
    !action.meta.arg.originalArgs.query
  );
}

function registerHiddenAndDeletedSongs(
  startListening: AppStartListening,
): void {
  startListening({
    // While signed out, the library has no subscriber and leaves the query cache.
    predicate: (action, state, previousState) =>
      selectIsSignedIn(state) &&
      (isLibrarySync(action) ||
        selectSongs(state) !== selectSongs(previousState)),
    effect(action, { dispatch, getOriginalState, getState }) {
      const state = getState();
      const songIds = [
        ...Object.keys(selectCompletedDownloads(state)),
        ...selectPendingSongIds(state),
      ].filter(songId => {
        const song = selectSong(state, songId);
        if (song) {
          return song.status === 'hidden';
        }
        // A song that is only missing from a damaged cache was not deleted.
        return isLibrarySync(action) || selectSong(getOriginalState(), songId);
      });
      if (songIds.length > 0) {
        dispatch(removeDownloads(songIds));
      }
    },
  });
}

export function registerDownloadsListeners(
  startListening: AppStartListening,
): void {
  registerTransfers(startListening);
  registerFileDeletion(startListening);
  registerHiddenAndDeletedSongs(startListening);
}
