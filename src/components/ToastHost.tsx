import { useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { dismissToast } from '../store/toastSlice';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  PAGE_MARGIN,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const MIN_VISIBLE_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 65;
const FADE = { duration: ANIMATION_DURATION_MS };

function Toast({ message }: { message: string }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const top = useSafeAreaInsets().top + TOUCH_TARGET_SIZE + SPACING.md;
  const opacity = useSharedValue(0);
  useAnnouncement(message);
  useEffect(() => {
    const visibleMs = Math.max(
      MIN_VISIBLE_DURATION_MS,
      message.length * READING_MS_PER_CHARACTER,
    );
    // Reduced motion would otherwise skip the delay and hide the toast at once.
    const fadeOut = withDelay(
      visibleMs,
      withTiming(0, FADE),
      ReduceMotion.Never,
    );
    opacity.set(withSequence(ReduceMotion.Never, withTiming(1, FADE), fadeOut));
    const timer = setTimeout(
      () => dispatch(dismissToast()),
      visibleMs + 2 * FADE.duration,
    );
    return () => clearTimeout(timer);
  }, [dispatch, message, opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.toast, { top }, fadeStyle]}>
      <Text role="alert" color="background">
        {message}
      </Text>
    </Animated.View>
  );
}

/** Shows the latest `showToast` message below the header. It takes no touches. */
export function ToastHost() {
  const toast = useAppSelector(state => state.toast.current);
  return toast && <Toast key={toast.id} message={toast.message} />;
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: PAGE_MARGIN - SPACING.sm,
    right: PAGE_MARGIN - SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
