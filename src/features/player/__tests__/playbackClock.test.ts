import {
  correctClock,
  createStoppedClock,
  getClockPosition,
} from '../playbackClock';

const clock = {
  positionMs: 10_000,
  timestampMs: 500,
  rate: 1.25,
  startedAtMs: 500,
};

it('extrapolates the position at the playback rate', () => {
  expect(getClockPosition(clock, 2500)).toBe(12_500);
});

it('keeps the position of a stopped clock', () => {
  expect(getClockPosition(createStoppedClock(4000), 99_000)).toBe(4000);
});

it('treats a 20 ms difference as jitter', () => {
  expect(correctClock(clock, 12_480, 2500)).toBe(clock);
});

it('follows a report that is ahead of it', () => {
  expect(correctClock(clock, 12_800, 2500).positionMs).toBe(12_800);
});

it('moves back only 40 ms for a report that may have arrived late', () => {
  expect(correctClock(clock, 12_200, 2500).positionMs).toBe(12_460);
});

it('moves back fully while the audio is starting', () => {
  expect(correctClock(clock, 10_200, 900).positionMs).toBe(10_200);
});
