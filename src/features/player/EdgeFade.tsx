import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../../theme';

const EDGE_FADE_HEIGHT = 28;

/** Fades scrolling content into the background at one edge of the parent. */
export function EdgeFade({ edge }: { edge: 'top' | 'bottom' }) {
  const { background } = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.fade, styles[edge]]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={1} />
            <Stop offset="1" stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: EDGE_FADE_HEIGHT,
    pointerEvents: 'none',
  },
  top: { top: -1 },
  bottom: { bottom: -1, transform: [{ scaleY: -1 }] },
});
