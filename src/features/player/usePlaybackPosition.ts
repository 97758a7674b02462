import { useCallback, useEffect, useState } from 'react';
import {
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { useStore } from 'react-redux';

import type { RootState } from '../../store/types';
import { findBoundaryIndex } from './lyricTiming';
import {
  createStoppedClock,
  getClockPosition,
  type PlaybackClock,
} from './playbackClock';
import { selectClock } from './playerSelectors';
import { getPosition } from './trackLoading';

/**
 * Runs `effect` for the current clock and each later one without rendering.
 * `effect` may return a clean-up function, and must have a stable identity.
 */
function useClockEffect(effect: (clock: PlaybackClock) => (() => void) | void) {
  const store = useStore<RootState>();
  useEffect(() => {
    let clock = selectClock(store.getState());
    let cleanUp = effect(clock);
    const unsubscribe = store.subscribe(() => {
      if (selectClock(store.getState()) !== clock) {
        clock = selectClock(store.getState());
        cleanUp?.();
        cleanUp = effect(clock);
      }
    });
    return () => {
      unsubscribe();
      cleanUp?.();
    };
  }, [effect, store]);
}

function useInitialPosition(): number {
  const store = useStore<RootState>();
  return useState(() => getPosition(store.getState()))[0];
}

/** The position in milliseconds, updated on the UI thread in every frame of playback. */
export function usePlaybackPosition(): SharedValue<number> {
  const sharedClock = useSharedValue(createStoppedClock(0));
  const positionMs = useSharedValue(useInitialPosition());
  const frameCallback = useFrameCallback(
    useCallback(() => {
      'worklet';
      positionMs.set(getClockPosition(sharedClock.get(), Date.now()));
    }, [positionMs, sharedClock]),
    false,
  );
  useClockEffect(
    useCallback(
      clock => {
        sharedClock.set(clock);
        positionMs.set(getClockPosition(clock, Date.now()));
        frameCallback.setActive(clock.rate > 0);
      },
      [frameCallback, positionMs, sharedClock],
    ),
  );
  return positionMs;
}

/**
 * The index of the last of `boundariesMs` that playback has reached, or -1.
 * Renders only when that index changes. `boundariesMs` must be memoised.
 */
export function useBoundaryIndex(boundariesMs: number[]): number {
  const [boundaryIndex, setBoundaryIndex] = useState(
    findBoundaryIndex(boundariesMs, useInitialPosition()),
  );
  useClockEffect(
    useCallback(
      clock => {
        let timer: ReturnType<typeof setTimeout>;
        function updateIndex() {
          const positionMs = getClockPosition(clock, Date.now());
          const index = findBoundaryIndex(boundariesMs, positionMs);
          setBoundaryIndex(index);
          if (clock.rate > 0 && index + 1 < boundariesMs.length) {
            const delayMs = (boundariesMs[index + 1] - positionMs) / clock.rate;
            timer = setTimeout(updateIndex, Math.ceil(delayMs));
          }
        }
        updateIndex();
        return () => clearTimeout(timer);
      },
      [boundariesMs],
    ),
  );
  return boundaryIndex;
}
