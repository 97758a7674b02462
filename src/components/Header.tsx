import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, TOUCH_TARGET_SIZE } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
  collapse: { icon: ChevronDown, label: 'Close' },
};

interface HeaderProps {
  title?: string;
  titleAlign?: 'center' | 'left';
  leading?: keyof typeof LEADING_BUTTONS;
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** Trailing icon buttons. */
  children?: ReactNode;
}

export function Header({
  title,
  titleAlign = 'center',
  leading = 'back',
  onLeadingPress,
  children,
}: HeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        {...LEADING_BUTTONS[leading]}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="label"
            color="textMuted"
            align={titleAlign}
            numberOfLines={1}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    // Aligns the icons, rather than their touch targets, with the page margin.
    paddingHorizontal: PAGE_MARGIN / 2,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', minWidth: TOUCH_TARGET_SIZE },
});
