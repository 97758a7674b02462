import { selectSongs, selectSongsById } from '../../api/songsApi';
import { endSession } from '../../store/sessionSlice';
import { enterBackground } from '../../store/lifecycleActions';
import type { AppStartListening } from '../../store/types';
import { registerLockScreenUpdates } from './lockScreen';
import {
  selectClock,
  selectIsTrackHidden,
  selectQueue,
  selectTrack,
} from './playerSelectors';
import { setQueue } from './playerSlice';
import { pausePlayback, restoreQueue } from './playerThunks';
import { removeSongs } from './queue';
import { changeTrack, failPlayback, getPosition } from './trackLoading';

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

export function registerPlayerListeners(
  startListening: AppStartListening,
): void {
  registerLockScreenUpdates(startListening);
  registerExcerptEnd(startListening);
  registerDeletedSongs(startListening);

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
}
