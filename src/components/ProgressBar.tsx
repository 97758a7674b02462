import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, useColors } from '../theme';

interface ProgressBarProps {
  label: string;
  /** Between 0 and 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={2}
        borderWidth={0}
        borderRadius={0}
        color={colors.text}
        unfilledColor={colors.border}
        animated={!isMotionReduced}
        animationType="timing"
        animationConfig={{ duration: ANIMATION_DURATION_MS }}
        useNativeDriver
      />
    </View>
  );
}
