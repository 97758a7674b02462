import type { AudioPlayerEvent } from '../../services/audioPlayer/types';
import type { AppThunk } from '../../store/types';
import { correctClock } from './playbackClock';
import { selectAdjacentIndex, selectShouldPlay } from './playerSelectors';
import { applyClockCorrection, setBuffering, setIntent } from './playerSlice';
import {
  pausePlayback,
  playNextSong,
  playPreviousSong,
  resumePlayback,
  seekPlayback,
  skipIfOffline,
} from './playerThunks';
import {
  failPlayback,
  getPosition,
  reloadSource,
  syncClock,
} from './trackLoading';

/** A stream that ends further than this from the song's end has lost its connection. */
const END_TOLERANCE_MS = 2000;
/** A source that fails before playing this much is not reloaded again. */
const MIN_PROGRESS_MS = 1000;

function handlePosition(positionMs: number): AppThunk {
  return (dispatch, getState) => {
    const { clock, source } = getState().player;
    const correctedClock = correctClock(clock, positionMs, Date.now());
    if (source && correctedClock !== clock) {
      dispatch(applyClockCorrection(correctedClock));
    }
  };
}

function handleBuffering(isBuffering: boolean): AppThunk {
  return dispatch => {
    dispatch(setBuffering(isBuffering));
    dispatch(syncClock());
  };
}

function recoverStream(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const startPositionMs = getState().player.source?.startPositionMs ?? 0;
    if (Math.abs(getPosition(getState()) - startPositionMs) < MIN_PROGRESS_MS) {
      dispatch(failPlayback('audio_unreadable'));
      return;
    }
    const wasPlaying = selectShouldPlay(getState());
    await dispatch(reloadSource());
    if (wasPlaying) {
      await dispatch(skipIfOffline());
    }
  };
}

function repeatSong(): AppThunk {
  return (dispatch, _getState, { audioPlayer }) => {
    dispatch(seekPlayback(0));
    audioPlayer.startPlayback();
  };
}

function handleEnded(): AppThunk {
  return (dispatch, getState) => {
    const { override, queue, settings, song } = getState().player;
    const remainingMs = (song?.durationMs ?? 0) - getPosition(getState());
    const nextIndex = selectAdjacentIndex(getState(), 1);
    const shouldRepeat = override
      ? override.track.kind === 'share' && settings.repeatMode !== 'off'
      : settings.repeatMode === 'one' || nextIndex === queue.index;
    const canContinue = shouldRepeat || nextIndex !== null;

    if (remainingMs > END_TOLERANCE_MS) {
      dispatch(recoverStream());
    } else if (canContinue && selectShouldPlay(getState())) {
      dispatch(shouldRepeat ? repeatSong() : playNextSong());
    } else {
      dispatch(pausePlayback());
      dispatch(seekPlayback(0));
    }
  };
}

function beginInterruption(): AppThunk {
  return (dispatch, getState) => {
    if (selectShouldPlay(getState())) {
      dispatch(pausePlayback());
      dispatch(setIntent('resumeAfterInterruption'));
    }
  };
}

function endInterruption(shouldResume: boolean): AppThunk {
  return (dispatch, getState) => {
    if (getState().player.intent === 'resumeAfterInterruption') {
      dispatch(shouldResume ? resumePlayback() : pausePlayback());
    }
  };
}

export function handleAudioEvent(event: AudioPlayerEvent): AppThunk {
  switch (event.type) {
    case 'position':
      return handlePosition(event.positionMs);
    case 'buffering':
      return handleBuffering(event.isBuffering);
    case 'ended':
      return handleEnded();
    case 'failed':
      return recoverStream();
    case 'interruptionBegan':
      return beginInterruption();
    case 'interruptionEnded':
      return endInterruption(event.shouldResume);
    case 'outputDisconnected':
    case 'remotePause':
      return pausePlayback();
    case 'remotePlay':
      return resumePlayback();
    case 'remoteNext':
      return playNextSong();
    case 'remotePrevious':
      return playPreviousSong();
    case 'remoteSeek':
      return seekPlayback(event.positionMs);
  }
}
