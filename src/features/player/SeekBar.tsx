import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import {
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { SongLine } from '../../api/generated';
import { Text } from '../../components';
import { formatDuration } from '../../formatting/text';
import { useAppDispatch } from '../../store/hooks';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme';
import { getSections, type Section } from './lyricTiming';
import { seekPlayback } from './playerThunks';
import { SeekTrack } from './SeekTrack';
import { useBoundaryIndex } from './usePlaybackPosition';

const ACCESSIBILITY_STEP_MS = 10_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function useElapsedMs(durationMs: number): number {
  const secondBoundariesMs = useMemo(
    () =>
      Array.from(
        { length: Math.floor(durationMs / 1000) + 1 },
        (_, seconds) => seconds * 1000,
      ),
    [durationMs],
  );
  return Math.max(useBoundaryIndex(secondBoundariesMs), 0) * 1000;
}

/** A touch previews a position, and its release seeks there. */
function useScrubbing(
  durationMs: number,
  onSeek: (positionMs: number) => void,
) {
  const trackWidth = useSharedValue(1);
  const scrubMs = useSharedValue<number | null>(null);
  const [previewMs, setPreviewMs] = useState<number | null>(null);

  function updateScrub({ x }: { x: number }) {
    'worklet';
    const positionMs =
      Math.min(Math.max(x / trackWidth.get(), 0), 1) * durationMs;
    scrubMs.set(positionMs);
    scheduleOnRN(setPreviewMs, Math.floor(positionMs / 1000) * 1000);
  }

  function finishScrub() {
    const positionMs = scrubMs.get();
    if (positionMs !== null) {
      onSeek(positionMs);
    }
    scrubMs.set(null);
    setPreviewMs(null);
  }

  const gesture = usePanGesture({
    enabled: durationMs > 0,
    minDistance: 0,
    onBegin: updateScrub,
    onUpdate: updateScrub,
    onFinalize: () => {
      'worklet';
      scheduleOnRN(finishScrub);
    },
  });
  return { gesture, trackWidth, scrubMs, previewMs };
}

function getSectionLabel(sections: Section[], positionMs: number): string {
  const startedSections = sections.filter(
    ({ startMs }) => startMs <= positionMs,
  );
  return startedSections.at(-1)?.label ?? 'Intro';
}

interface SeekBarProps {
  durationMs: number;
  /** Undefined while the lyrics load. */
  lines?: SongLine[];
  positionMs: SharedValue<number>;
  /** Shown between the times, except while scrubbing. */
  hint?: string;
}

export function SeekBar({ durationMs, lines, positionMs, hint }: SeekBarProps) {
  const dispatch = useAppDispatch();
  const sections = useMemo(() => getSections(lines ?? []), [lines]);
  const elapsedMs = useElapsedMs(durationMs);

  function seekWithinSong(targetMs: number) {
    dispatch(seekPlayback(Math.min(Math.max(targetMs, 0), durationMs)));
  }

  const { gesture, trackWidth, scrubMs, previewMs } = useScrubbing(
    durationMs,
    seekWithinSong,
  );
  const labelColor = previewMs === null ? 'textMuted' : 'text';
  const progress = useDerivedValue(() =>
    durationMs > 0
      ? Math.min((scrubMs.get() ?? positionMs.get()) / durationMs, 1)
      : 0,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // On iOS, `role="slider"` sets no trait, so VoiceOver cannot adjust it.
        accessibilityRole="adjustable"
        aria-label="Song position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={elapsedMs / 1000}
        aria-valuetext={`${formatDuration(elapsedMs)} of ${formatDuration(durationMs)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekWithinSong(
            elapsedMs +
              (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS,
          )
        }
        onLayout={event => trackWidth.set(event.nativeEvent.layout.width)}
        style={styles.bar}
      >
        <SeekTrack
          sections={sections}
          durationMs={durationMs}
          progress={progress}
        />
        <View style={styles.labels}>
          <Text variant="label" color={labelColor}>
            {formatDuration(previewMs ?? elapsedMs)}
          </Text>
          <Text
            variant="label"
            color={labelColor}
            numberOfLines={1}
            style={styles.hint}
          >
            {previewMs === null ? hint : getSectionLabel(sections, previewMs)}
          </Text>
          <Text variant="label" color="textMuted">
            {formatDuration(durationMs)}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH_TARGET_SIZE, paddingTop: SPACING.sm, gap: 2 },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  hint: { flexShrink: 1 },
});
