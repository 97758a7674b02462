import { createSelector } from '@reduxjs/toolkit';

import { getErrorCode } from '../../api/errors';
import type { SongSummary } from '../../api/generated';
import { songSummarySchema } from '../../api/schemas';
import {
  isUnfinished,
  selectSong,
  selectSongs,
  songsApi,
  storeSong,
} from '../../api/songsApi';
import { selectIsOffline } from '../../store/connectivitySlice';
import { selectIsSignedIn, selectToken } from '../../store/sessionSlice';
import type { AppStartListening, AppThunk, RootState } from '../../store/types';
import { openStatusSocket, type StatusSocket } from './statusSocket';

export const POLL_INTERVAL_MS = 2000;
// A socket can die without closing, so every fifth interval polls regardless.
// A closed socket is reopened at the same rate.
const SOCKET_CHECK_INTERVAL_COUNT = 5;

const selectUnfinishedSongs = createSelector(selectSongs, songs =>
  songs.filter(isUnfinished),
);

function selectShouldTrack(state: RootState): boolean {
  return (
    selectIsSignedIn(state) &&
    !selectIsOffline(state) &&
    selectUnfinishedSongs(state).length > 0
  );
}

/** Ignores a song that has been deleted or replaced since it was sent. */
function updateKnownSong(song: SongSummary): AppThunk {
  return (dispatch, getState) => {
    if (selectSong(getState(), song.id)) {
      dispatch(storeSong(song));
    }
  };
}

function connectSocket(): AppThunk<StatusSocket> {
  return (dispatch, getState, { httpClient }) =>
    openStatusSocket({
      httpUrl: httpClient.getUri({ url: '/songs/status' }),
      token: selectToken(getState()) ?? '',
      onSong: song => dispatch(updateKnownSong(song)),
    });
}

function pollSong(songId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const { data, error } = await dispatch(
      songsApi.endpoints.getSong.initiate(
        { songId },
        { subscribe: false, forceRefetch: true },
      ),
    );
    if (getErrorCode(error) === 'not_found') {
      dispatch(songsApi.util.invalidateTags(['SongList']));
    } else if (data) {
      // Parsing drops `lines`, which the library does not store.
      dispatch(updateKnownSong(songSummarySchema.parse(data)));
    }
  };
}

/** Follows unfinished songs over the WebSocket, with polling as the fallback. */
export function registerStatusTracking(
  startListening: AppStartListening,
): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectShouldTrack(state) !== selectShouldTrack(previousState),
    async effect(
      _action,
      { cancelActiveListeners, delay, dispatch, getState },
    ) {
      cancelActiveListeners();
      if (!selectShouldTrack(getState())) {
        return;
      }
      let socket = dispatch(connectSocket());
      try {
        for (let intervalCount = 1; ; intervalCount += 1) {
          await delay(POLL_INTERVAL_MS);
          const isCheckDue = intervalCount % SOCKET_CHECK_INTERVAL_COUNT === 0;
          if (isCheckDue || socket.state !== 'open') {
            selectUnfinishedSongs(getState()).forEach(song =>
              dispatch(pollSong(song.id)),
            );
          }
          if (isCheckDue && socket.state === 'closed') {
            socket = dispatch(connectSocket());
          }
        }
      } finally {
        socket.closeSocket();
      }
    },
  });
}
