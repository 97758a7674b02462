import {
  createStoppedClock,
  getClockPosition,
  hasClockDrifted,
} from '../playbackClock';

const clock = { positionMs: 10_000, timestampMs: 500, rate: 1.25 };

it('extrapolates the position at the playback rate', () => {
  expect(getClockPosition(clock, 2500)).toBe(12_500);
});

it('keeps the position of a stopped clock', () => {
  expect(getClockPosition(createStoppedClock(4000), 99_000)).toBe(4000);
});

it('treats a 20 ms difference as jitter', () => {
  expect(hasClockDrifted(clock, 12_480, 2500)).toBe(false);
});

it.each([12_450, 12_550])(
  'detects drift when audio is at %i ms',
  positionMs => {
    expect(hasClockDrifted(clock, positionMs, 2500)).toBe(true);
  },
);
