import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, SPACING, useSizeClass } from '../theme';
import { useCloseSheet } from './BottomSheet';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface MenuItemProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  /** A second line, such as the reason that the item is disabled. */
  detail?: string;
  trailing?: ReactNode;
  /** Runs after the sheet has closed, unless `keepsSheetOpen` is set. */
  onPress: () => void;
  keepsSheetOpen?: boolean;
}

export function MenuItem({
  icon,
  label,
  detail,
  trailing,
  onPress,
  keepsSheetOpen,
  ...touchableProps
}: MenuItemProps) {
  const styles = useStyles();
  const { hasLargeText } = useSizeClass();
  const closeSheet = useCloseSheet();
  const color = touchableProps.disabled ? 'textDisabled' : 'text';
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={() => (keepsSheetOpen ? onPress() : closeSheet(onPress))}
      style={styles.item}
      {...touchableProps}
    >
      <Icon icon={icon} size={20} color={color} />
      <View style={styles.texts}>
        <Text color={color}>{label}</Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
        {hasLargeText && trailing}
      </View>
      {!hasLargeText && trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  texts: { flex: 1 },
}));
