import { selectSongs, selectSongsById } from '../../api/songsApi';
import { endSession } from '../../store/sessionSlice';
import {
  clearAccountData,
  enterBackground,
  restoreConnection,
} from '../../store/lifecycleActions';
import type { AppStartListening } from '../../store/types';
import { removeDownloads } from '../downloads/downloadsSlice';
import { registerLockScreenUpdates } from './lockScreen';
import {
  selectClock,
  selectIsTrackDownloaded,
  selectIsTrackHidden,
  selectIsWaitingForAudio,
  selectPlaybackError,
  selectQueue,
  selectTrack,
} from './playerSelectors';
import { setQueue, setTrack } from './playerSlice';
import { pausePlayback, restoreQueue } from './playerThunks';
import { removeSongs } from './queue';
import {
  changeTrack,
  failPlayback,
  getPosition,
  loadTrack,
  reloadSource,
} from './trackLoading';

const AUDIO_TIMEOUT_MS = 30_000;

function registerExcerptEnd(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectClock(state) !== selectClock(previousState),
    async effect(
      _action,
      { cancelActiveListeners, delay, dispatch, getState },
    ) {
      cancelActiveListeners();
      const track = selectTrack(getState());
      const { rate } = selectClock(getState());
      if (track?.kind === 'excerpt' && rate > 0) {
        await delay((track.endMs - getPosition(getState())) / rate);
        dispatch(pausePlayback());
      }
    },
  });

  // The lock screen controls the queue, and `delay` stops in the background.
  startListening({
    actionCreator: enterBackground,
    effect(_action, { dispatch, getState }) {
      if (selectTrack(getState())?.kind === 'excerpt') {
        dispatch(restoreQueue());
      }
    },
  });
}

function registerDeletedSongs(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectSongs(state) !== selectSongs(previousState),
    effect(_action, { dispatch, getOriginalState, getState }) {
      const previousSongs = selectSongsById(getOriginalState());
      const songs = selectSongsById(getState());
      const deletedIds = selectQueue(getState()).songIds.filter(
        songId => previousSongs.has(songId) && !songs.has(songId),
      );
      const queue = removeSongs(selectQueue(getState()), deletedIds);
      const track = selectTrack(getState());
      if (track?.kind === 'queue' && deletedIds.includes(track.songId)) {
        dispatch(changeTrack({ queue, intent: 'pause' }));
      } else if (deletedIds.length > 0) {
        dispatch(setQueue(queue));
      }
    },
  });
}

function registerSourceRecovery(startListening: AppStartListening): void {
  // The audio library has no timeout for opening or reading a stream.
  startListening({
    predicate: (action, state, previousState) =>
      setTrack.match(action) ||
      selectIsWaitingForAudio(state) !== selectIsWaitingForAudio(previousState),
    async effect(
      _action,
      { cancelActiveListeners, delay, dispatch, getState },
    ) {
      cancelActiveListeners();
      if (selectIsWaitingForAudio(getState())) {
        await delay(AUDIO_TIMEOUT_MS);
        dispatch(failPlayback('timeout'));
      }
    },
  });

  startListening({
    predicate: (action, state) =>
      restoreConnection.match(action) &&
      selectPlaybackError(state) === 'offline',
    effect: (_action, { dispatch }) => dispatch(loadTrack()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      removeDownloads.match(action) &&
      state.player.source !== null &&
      selectIsTrackDownloaded(previousState) &&
      !selectIsTrackDownloaded(state),
    effect: (_action, { dispatch }) => dispatch(reloadSource()),
  });
}

export function registerPlayerListeners(
  startListening: AppStartListening,
): void {
  registerLockScreenUpdates(startListening);
  registerExcerptEnd(startListening);
  registerDeletedSongs(startListening);
  registerSourceRecovery(startListening);

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsTrackHidden(state) && !selectIsTrackHidden(previousState),
    effect: (_action, { dispatch }) => dispatch(failPlayback('song_hidden')),
  });

  startListening({
    actionCreator: endSession,
    effect(_action, { extra: { audioPlayer } }) {
      audioPlayer.pausePlayback();
      audioPlayer.unloadSource();
    },
  });

  startListening({
    actionCreator: clearAccountData,
    effect: (_action, { extra }) => extra.fileStore.deletePath('cache'),
  });
}
