/** The audio position at one instant, from which later positions are extrapolated. */
export interface PlaybackClock {
  positionMs: number;
  /** `Date.now()` at `positionMs`, which the UI thread can also read. */
  timestampMs: number;
  /** Audio milliseconds per elapsed millisecond; 0 while no audio is playing. */
  rate: number;
}

/** Smaller differences are delivery jitter, and following them shakes the highlight. */
const MAX_DRIFT_MS = 25;

export function createStoppedClock(positionMs: number): PlaybackClock {
  return { positionMs, timestampMs: 0, rate: 0 };
}

export function getClockPosition(clock: PlaybackClock, nowMs: number): number {
  'worklet';
  return clock.positionMs + (nowMs - clock.timestampMs) * clock.rate;
}

export function hasClockDrifted(
  clock: PlaybackClock,
  audioPositionMs: number,
  nowMs: number,
): boolean {
  const driftMs = getClockPosition(clock, nowMs) - audioPositionMs;
  return Math.abs(driftMs) > MAX_DRIFT_MS;
}
