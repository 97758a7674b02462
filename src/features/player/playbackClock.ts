/** The audio position at one instant, from which later positions are extrapolated. */
export interface PlaybackClock {
  positionMs: number;
  /** `Date.now()` at `positionMs`, which the UI thread can also read. */
  timestampMs: number;
  /** Audio milliseconds per elapsed millisecond; 0 while no audio is playing. */
  rate: number;
  /** `Date.now()` at the last start, seek or change of rate. */
  startedAtMs: number;
}

/** Smaller differences are delivery jitter, and following them shakes the highlight. */
const MAX_DRIFT_MS = 25;
/** For this long after `startedAtMs`, the audio's start-up delay is still unknown. */
const START_UP_DURATION_MS = 1000;
const MAX_DELIVERY_DELAY_MS = 1000;
const MAX_BACKWARD_STEP_MS = 40;

export function createStoppedClock(positionMs: number): PlaybackClock {
  return { positionMs, timestampMs: 0, rate: 0, startedAtMs: 0 };
}

export function getClockPosition(clock: PlaybackClock, nowMs: number): number {
  'worklet';
  return clock.positionMs + (nowMs - clock.timestampMs) * clock.rate;
}

/** Returns `clock` itself if it agrees with `reportedPositionMs`. */
export function correctClock(
  clock: PlaybackClock,
  reportedPositionMs: number,
  nowMs: number,
): PlaybackClock {
  const clockPositionMs = getClockPosition(clock, nowMs);
  const leadMs = clockPositionMs - reportedPositionMs;
  if (Math.abs(leadMs) <= MAX_DRIFT_MS) {
    return clock;
  }
  // Reports have no timestamp, and a busy JavaScript thread receives them late.
  const mayBeLate =
    nowMs - clock.startedAtMs > START_UP_DURATION_MS &&
    leadMs < MAX_DELIVERY_DELAY_MS;
  const stepMs = mayBeLate ? Math.min(leadMs, MAX_BACKWARD_STEP_MS) : leadMs;
  return { ...clock, positionMs: clockPositionMs - stepMs, timestampMs: nowMs };
}
