import { showToast } from '../../store/toastSlice';
import type { AppThunk, RootState } from '../../store/types';
import { getPlaybackErrorText } from './playbackErrors';
import {
  selectAdjacentIndex,
  selectPlaybackError,
  selectQueue,
  selectQueueSongId,
  selectShouldPlay,
} from './playerSelectors';
import {
  setIntent,
  setOverride,
  setQueue,
  updateSettings,
} from './playerSlice';
import { EMPTY_QUEUE } from './queue';
import {
  changeTrack,
  getPosition,
  loadTrack,
  reloadSource,
  syncClock,
} from './trackLoading';
import type { LyricsMode, PlayableSong, Track } from './types';

/** Past this position, Previous restarts the song. */
const RESTART_THRESHOLD_MS = 3000;
const URL_EXPIRY_MARGIN_MS = 30_000;

function hasSourceExpired(state: RootState): boolean {
  const expiresAtMs = state.player.source?.expiresAtMs ?? Infinity;
  return Date.now() > expiresAtMs - URL_EXPIRY_MARGIN_MS;
}

export function resumePlayback(): AppThunk {
  return (dispatch, getState, { audioPlayer }) => {
    if (selectShouldPlay(getState())) {
      return;
    }
    dispatch(setIntent('play'));
    if (selectPlaybackError(getState()) || hasSourceExpired(getState())) {
      dispatch(reloadSource());
      return;
    }
    audioPlayer.startPlayback();
    dispatch(syncClock());
  };
}

export function pausePlayback(): AppThunk {
  return (dispatch, _getState, { audioPlayer }) => {
    audioPlayer.pausePlayback();
    dispatch(setIntent('pause'));
    dispatch(syncClock());
  };
}

export function togglePlayback(): AppThunk {
  return (dispatch, getState) =>
    dispatch(selectShouldPlay(getState()) ? pausePlayback() : resumePlayback());
}

export function seekPlayback(positionMs: number): AppThunk {
  return (dispatch, getState, { audioPlayer }) => {
    dispatch(syncClock(positionMs));
    if (hasSourceExpired(getState())) {
      dispatch(reloadSource());
    } else {
      audioPlayer.seekToPosition(positionMs);
    }
  };
}

export function changePlaybackRate(playbackRate: number): AppThunk {
  return (dispatch, _getState, { audioPlayer }) => {
    audioPlayer.setPlaybackRate(playbackRate);
    dispatch(updateSettings({ playbackRate }));
    dispatch(syncClock());
  };
}

export function changeLyricsMode(lyricsMode: LyricsMode): AppThunk {
  return dispatch => {
    dispatch(updateSettings({ lyricsMode }));
    dispatch(loadTrack());
  };
}

/** If the song at `startIndex` is already current, it continues from its position. */
export function playQueue({
  songIds,
  startIndex,
}: {
  songIds: string[];
  startIndex: number;
}): AppThunk {
  return (dispatch, getState) => {
    const queue = { songIds, index: startIndex };
    const isCurrentSong =
      !getState().player.override &&
      selectQueueSongId(getState()) === songIds[startIndex];
    if (isCurrentSong) {
      dispatch(setQueue(queue));
      dispatch(resumePlayback());
    } else {
      dispatch(changeTrack({ queue, intent: 'play' }));
    }
  };
}

export function clearQueue(): AppThunk {
  return dispatch => {
    dispatch(changeTrack({ queue: EMPTY_QUEUE, intent: 'pause' }));
  };
}

function playQueueIndex(index: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const queue = selectQueue(getState());
    if (index === queue.index) {
      dispatch(seekPlayback(0));
      dispatch(resumePlayback());
    } else {
      await dispatch(
        changeTrack({ queue: { ...queue, index }, intent: 'play' }),
      );
    }
  };
}

export function playNextSong(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const nextIndex = selectAdjacentIndex(getState(), 1);
    if (nextIndex !== null) {
      await dispatch(playQueueIndex(nextIndex));
      await dispatch(skipIfOffline());
    }
  };
}

/** A failed load can be the first sign of being offline; a later song may be downloaded. */
export function skipIfOffline(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectPlaybackError(getState()) === 'offline') {
      await dispatch(playNextSong());
    }
  };
}

export function playPreviousSong(): AppThunk {
  return (dispatch, getState) => {
    const previousIndex = selectAdjacentIndex(getState(), -1);
    if (
      previousIndex === null ||
      getPosition(getState()) > RESTART_THRESHOLD_MS
    ) {
      dispatch(seekPlayback(0));
    } else {
      dispatch(playQueueIndex(previousIndex));
    }
  };
}

function buildOverride(state: RootState, track: Track) {
  const queuePositionMs =
    state.player.override?.queuePositionMs ?? getPosition(state);
  return { track, queuePositionMs };
}

export function playSharedSong(
  shareToken: string,
  song: PlayableSong,
): AppThunk {
  return (dispatch, getState) => {
    const track: Track = { kind: 'share', shareToken, song };
    const override = buildOverride(getState(), track);
    dispatch(changeTrack({ override, intent: 'play' }));
  };
}

/** Plays `startMs` to `endMs` of the full mix, in place of the queue. */
export function playExcerpt({
  songId,
  startMs,
  endMs,
}: {
  songId: string;
  startMs: number;
  endMs: number;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { source, override: currentOverride } = getState().player;
    const currentTrack = currentOverride?.track;
    const track: Track = { kind: 'excerpt', songId, endMs };
    const override = buildOverride(getState(), track);
    if (
      source &&
      currentTrack?.kind === 'excerpt' &&
      currentTrack.songId === songId
    ) {
      dispatch(setOverride(override));
      dispatch(seekPlayback(startMs));
      dispatch(resumePlayback());
      return;
    }
    await dispatch(
      changeTrack({ override, positionMs: startMs, intent: 'play' }),
    );
    const errorCode = selectPlaybackError(getState());
    if (errorCode) {
      dispatch(showToast(getPlaybackErrorText(errorCode).cause));
    }
  };
}

/** Ends a shared song or an excerpt, and leaves the queue paused where it was. */
export function restoreQueue(): AppThunk {
  return (dispatch, getState) => {
    const { override } = getState().player;
    if (override) {
      const positionMs = override.queuePositionMs;
      dispatch(changeTrack({ positionMs, intent: 'pause' }));
    }
  };
}
