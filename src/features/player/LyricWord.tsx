import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { getMaxFontScale, Text } from '../../components';
import { type ColorName, useColors } from '../../theme';

/** Half of a space, so that the highlights of neighbouring words meet. */
export const WORD_PADDING = Math.round(
  4 * Math.min(PixelRatio.getFontScale(), getMaxFontScale('lyric')),
);
const MAX_SWEEP_DURATION_MS = 220;
/** One frame: the time that a computed style takes to reach the display. */
const DISPLAY_LATENCY_MS = 16;

interface WordHighlightProps {
  /** Drawn again in black on the accent. Omit it to keep the word hidden. */
  text?: string;
  accent: string;
  startMs: number;
  durationMs: number;
  positionMs: SharedValue<number>;
}

/** A highlighter stroke that crosses its LyricWord from `startMs`. */
export function WordHighlight({
  text,
  accent,
  startMs,
  durationMs,
  positionMs,
}: WordHighlightProps) {
  const sweepMs = Math.max(1, Math.min(durationMs, MAX_SWEEP_DURATION_MS));
  const remainingPercent = useDerivedValue(() => {
    const progress =
      (positionMs.get() + DISPLAY_LATENCY_MS - startMs) / sweepMs;
    return 100 * Easing.quad(1 - Math.min(Math.max(progress, 0), 1));
  });
  // Opposite translations move the clipping edge and leave the text in position.
  const clipStyle = useAnimatedStyle(() => ({
    opacity: remainingPercent.get() < 100 ? 1 : 0,
    transform: [{ translateX: `${-remainingPercent.get()}%` }],
  }));
  const strokeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${remainingPercent.get()}%` }],
  }));
  return (
    <Animated.View testID="word-highlight" style={[styles.clip, clipStyle]}>
      <Animated.View
        style={[styles.stroke, { backgroundColor: accent }, strokeStyle]}
      >
        <Text variant="lyric" color="onAccent">
          {text}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

interface LyricWordProps {
  text: string;
  color: ColorName;
  /** Drawn in place of the word: a rule for a gap, a bar for a hidden line. */
  blank?: 'rule' | 'bar';
  /** The word's WordHighlight, while its line is current. */
  children?: ReactNode;
}

/** A blank keeps its word's size, so revealing it moves nothing. */
export function LyricWord({ text, color, blank, children }: LyricWordProps) {
  const colors = useColors();
  const barColor = color === 'text' ? 'textDisabled' : 'divider';
  const backgroundColor = colors[blank === 'bar' ? barColor : color];
  return (
    <View style={styles.word}>
      <Text variant="lyric" color={color} style={blank && styles.invisible}>
        {text}
      </Text>
      {blank && (
        <View style={[styles.blank, styles[blank], { backgroundColor }]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  word: { maxWidth: '100%', paddingHorizontal: WORD_PADDING },
  invisible: { opacity: 0 },
  blank: {
    position: 'absolute',
    left: WORD_PADDING,
    right: WORD_PADDING,
  },
  rule: { bottom: '24%', height: 1 },
  bar: { top: '28%', bottom: '24%' },
  // The extra point hides the seam between words of fractional width.
  clip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: -1,
    overflow: 'hidden',
  },
  stroke: { flex: 1, paddingHorizontal: WORD_PADDING },
});
