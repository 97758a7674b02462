import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../services';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  TOUCH_TARGET_SIZE,
} from '../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        haptics.playFeedback('selection');
        onChange(!isOn);
      }}
      style={styles.touchTarget}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  track: {
    width: 44,
    padding: 2,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: colors.textMuted,
  },
  trackOn: { backgroundColor: colors.text, borderColor: colors.text },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: 10,
    backgroundColor: colors.textMuted,
  },
  thumbOn: { backgroundColor: colors.background },
}));
