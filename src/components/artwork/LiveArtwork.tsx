import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '../../theme';
import type { ArtworkProps } from './Artwork';
import { drawArtwork } from './drawArtwork';

const ROTATION_PERIOD_MS = 14_000;

function useRotationStyle(isRotating: boolean) {
  const isMotionReduced = useReducedMotion();
  const degrees = useSharedValue(0);
  useEffect(() => {
    if (!isRotating || isMotionReduced) {
      return;
    }
    const fullTurn = withTiming(degrees.get() + 360, {
      duration: ROTATION_PERIOD_MS,
      easing: Easing.linear,
    });
    degrees.set(withRepeat(fullTurn, -1));
    return () => cancelAnimation(degrees);
  }, [degrees, isMotionReduced, isRotating]);
  return useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));
}

/** Artwork on a Skia canvas. The view rotates, so the canvas is drawn once. */
export function LiveArtwork({
  genre,
  seed,
  size,
  accent,
  color = 'text',
  isRotating = false,
}: ArtworkProps & { isRotating?: boolean }) {
  const lineColor = useColors()[color];
  const rotationStyle = useRotationStyle(isRotating);
  const picture = useMemo(
    () =>
      createPicture(canvas =>
        drawArtwork(canvas, { genre, seed, size, accent, lineColor }),
      ),
    [accent, genre, lineColor, seed, size],
  );
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.frame, dimensions]}>
      <Animated.View style={rotationStyle}>
        <Canvas style={dimensions}>
          <Picture picture={picture} />
        </Canvas>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
