import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, SPACING } from '../theme';
import { ROW_ARTWORK_SIZE } from './SongRow';
import { useRowHeight } from './useRowHeight';

const PULSE_DURATION_MS = 900;
const TITLE_WIDTHS = ['62%', '48%', '70%'] as const;

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles();
  const height = useRowHeight();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={pulseStyle}
    >
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height }]}>
          <View style={styles.artwork} />
          <View style={styles.texts}>
            <View
              style={[
                styles.title,
                { width: TITLE_WIDTHS[rowIndex % TITLE_WIDTHS.length] },
              ]}
            />
            <View style={styles.detail} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  artwork: {
    width: ROW_ARTWORK_SIZE,
    height: ROW_ARTWORK_SIZE,
    borderRadius: ROW_ARTWORK_SIZE / 2,
    backgroundColor: colors.divider,
  },
  texts: { flex: 1, gap: 10 },
  title: { height: 14, backgroundColor: colors.divider },
  detail: { width: '36%', height: 10, backgroundColor: colors.divider },
}));
