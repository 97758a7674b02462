import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../../theme';

const EDGE_FADE_HEIGHT = 32;

/** A gradient from transparent to the background colour, which is at `edge`. */
export function EdgeFade({ edge }: { edge: 'top' | 'bottom' }) {
  const { background } = useColors();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[styles.fade, edge === 'bottom' && styles.flipped]}
    >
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
  fade: { height: EDGE_FADE_HEIGHT, pointerEvents: 'none' },
  flipped: { transform: [{ scaleY: -1 }] },
});
