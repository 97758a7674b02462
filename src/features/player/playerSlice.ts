import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { endSession } from '../../store/sessionSlice';
import { createStoppedClock, type PlaybackClock } from './playbackClock';
import { EMPTY_QUEUE, type Queue } from './queue';
import type {
  AudioSource,
  PlayableSong,
  PlaybackErrorCode,
  PlayerSettings,
  Track,
} from './types';

/** A shared song or an excerpt that plays in place of the queue's song. */
interface QueueOverride {
  track: Track;
  queuePositionMs: number;
}

interface LoadedSource extends AudioSource {
  startPositionMs: number;
}

type TimedPosition = Pick<PlaybackClock, 'positionMs' | 'timestampMs'>;

interface PlayerState {
  settings: PlayerSettings;
  queue: Queue;
  override: QueueOverride | null;
  /** The current track's song, once its lyrics have loaded. */
  song: PlayableSong | null;
  source: LoadedSource | null;
  /** Identifies the latest load, so that earlier ones discard their results. */
  loadId: string | null;
  errorCode: PlaybackErrorCode | null;
  /** The listener's intent, which also holds while loading and buffering. */
  intent: 'play' | 'pause' | 'resumeAfterInterruption';
  isBuffering: boolean;
  clock: PlaybackClock;
}

export interface TrackChange {
  queue?: Queue;
  override?: QueueOverride;
  positionMs?: number;
  intent: PlayerState['intent'];
}

const initialState: PlayerState = {
  settings: { repeatMode: 'off', lyricsMode: 'singAlong', playbackRate: 1 },
  queue: EMPTY_QUEUE,
  override: null,
  song: null,
  source: null,
  loadId: null,
  errorCode: null,
  intent: 'pause',
  isBuffering: false,
  clock: createStoppedClock(0),
};

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<PlayerSettings>>) {
      Object.assign(state.settings, action.payload);
    },
    setQueue(state, action: PayloadAction<Queue>) {
      state.queue = action.payload;
    },
    setTrack: (state, { payload }: PayloadAction<TrackChange>) => ({
      ...initialState,
      settings: state.settings,
      queue: payload.queue ?? state.queue,
      override: payload.override ?? null,
      intent: payload.intent,
      clock: createStoppedClock(payload.positionMs ?? 0),
    }),
    setOverride(state, action: PayloadAction<QueueOverride>) {
      state.override = action.payload;
    },
    startLoad: {
      prepare: () => ({ payload: nanoid() }),
      reducer(state, action: PayloadAction<string>) {
        state.loadId = action.payload;
        state.errorCode = null;
      },
    },
    setSong(state, action: PayloadAction<PlayableSong>) {
      state.song = action.payload;
    },
    setSource(state, action: PayloadAction<AudioSource | null>) {
      state.source = action.payload && {
        ...action.payload,
        startPositionMs: state.clock.positionMs,
      };
      state.isBuffering = false;
    },
    setPlaybackError(state, action: PayloadAction<PlaybackErrorCode>) {
      state.errorCode = action.payload;
      state.source = null;
      state.loadId = null;
      state.intent = 'pause';
    },
    setIntent(state, action: PayloadAction<PlayerState['intent']>) {
      state.intent = action.payload;
      state.isBuffering = false;
    },
    setBuffering(state, action: PayloadAction<boolean>) {
      state.isBuffering = action.payload;
    },
    setClock(state, action: PayloadAction<TimedPosition>) {
      const isAudible =
        state.intent === 'play' && state.source && !state.isBuffering;
      const rate = isAudible ? state.settings.playbackRate : 0;
      const startedAtMs = action.payload.timestampMs;
      state.clock = { ...action.payload, rate, startedAtMs };
    },
    applyClockCorrection(state, action: PayloadAction<PlaybackClock>) {
      state.clock = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(endSession, ({ settings }) => ({
      ...initialState,
      settings,
    })),
});

export const {
  updateSettings,
  setQueue,
  setTrack,
  setOverride,
  startLoad,
  setSong,
  setSource,
  setPlaybackError,
  setIntent,
  setBuffering,
  setClock,
  applyClockCorrection,
} = playerSlice.actions;
