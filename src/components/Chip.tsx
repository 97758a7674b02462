import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useServices } from '../services';
import {
  type ColorName,
  createThemedStyles,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../theme';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Marks an option that needs another plan. */
  badge?: string;
  disabled?: boolean;
}

function getLabelColor({ isSelected, badge, disabled }: ChipProps): ColorName {
  if (isSelected) {
    return 'background';
  }
  if (disabled) {
    return 'textDisabled';
  }
  return badge ? 'textMuted' : 'text';
}

/** One option of a ChipGroup. */
export function Chip(props: ChipProps) {
  const { label, isSelected, onPress, badge, disabled } = props;
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Touchable
      role="radio"
      aria-label={badge ? `${label}, ${badge}` : label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        haptics.playFeedback('selection');
        onPress();
      }}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="caption" color={getLabelColor(props)}>
          {label}
        </Text>
        {badge ? <Badge label={badge} /> : null}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ChipGroup({ label, children, style }: ChipGroupProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  touchTarget: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
