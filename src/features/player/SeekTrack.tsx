import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { type ColorName, useColors } from '../../theme';
import type { Section } from './lyricTiming';

const TRACK_HEIGHT = 18;
const THUMB_WIDTH = 2;

interface SegmentsProps {
  sections: Section[];
  durationMs: number;
}

/** One segment for the intro and one for each section; choruses are thicker. */
function Segments({
  sections,
  durationMs,
  color,
}: SegmentsProps & { color: ColorName }) {
  const backgroundColor = useColors()[color];
  const segments = [{ kind: 'intro', startMs: 0 }, ...sections];
  return (
    <View style={styles.segments}>
      {segments.map(({ kind, startMs }, index) => {
        const endMs = segments[index + 1]?.startMs ?? durationMs;
        return (
          <View
            key={index}
            style={[
              kind === 'chorus' ? styles.chorus : styles.segment,
              { flex: Math.max(endMs - startMs, 1), backgroundColor },
            ]}
          />
        );
      })}
    </View>
  );
}

interface SeekTrackProps extends SegmentsProps {
  /** The played fraction, from 0 to 1. */
  progress: DerivedValue<number>;
}

function SeekTrackView({ progress, ...segmentsProps }: SeekTrackProps) {
  const colors = useColors();
  const playedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(progress.get() - 1) * 100}%` }],
  }));
  const inverseStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(1 - progress.get()) * 100}%` }],
  }));
  return (
    <View style={styles.track}>
      <Segments {...segmentsProps} color="border" />
      <Animated.View style={[StyleSheet.absoluteFill, playedStyle]}>
        <View style={styles.clip}>
          <Animated.View style={inverseStyle}>
            <Segments {...segmentsProps} color="text" />
          </Animated.View>
        </View>
        <View style={[styles.thumb, { backgroundColor: colors.text }]} />
      </Animated.View>
    </View>
  );
}

export const SeekTrack = memo(SeekTrackView);

const styles = StyleSheet.create({
  track: { pointerEvents: 'none' },
  segments: {
    height: TRACK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  segment: { height: 2 },
  chorus: { height: 4 },
  clip: { overflow: 'hidden' },
  thumb: {
    position: 'absolute',
    right: -THUMB_WIDTH / 2,
    width: THUMB_WIDTH,
    height: TRACK_HEIGHT,
  },
});
