import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING, TOUCH_TARGET_SIZE } from '../theme';
import { FieldMessage } from './FieldMessage';
import { FieldRow } from './FieldRow';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ValueRowProps {
  label?: string;
  value: string;
  detail?: string;
  error?: string | null;
  color?: ColorName;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  disabled?: boolean;
  /** Replaces the chevron; `null` removes it. */
  trailing?: ReactNode;
  /** Defaults to the value and the detail. */
  accessibilityLabel?: string;
}

export function ValueRow({
  label,
  value,
  detail,
  error,
  color = 'text',
  onPress,
  disabled,
  trailing = onPress && (
    <Icon
      icon={ChevronRight}
      size={16}
      color={disabled ? 'textDisabled' : 'textMuted'}
    />
  ),
  accessibilityLabel = detail ? `${value}, ${detail}` : value,
}: ValueRowProps) {
  const row = (
    <FieldRow label={label}>
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text color={disabled ? 'textDisabled' : color}>{value}</Text>
          <FieldMessage error={error} hint={detail} />
        </View>
        {trailing}
      </View>
    </FieldRow>
  );
  if (!onPress) {
    return row;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
    >
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: { flex: 1, paddingVertical: 12 },
});
