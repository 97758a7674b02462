import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '../theme';
import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  /** A trailing badge or action; it wraps below the title when space is short. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ScreenTitle({ title, children, style }: ScreenTitleProps) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: 56,
    paddingTop: SPACING.sm,
    alignContent: 'center',
  },
  title: { flexShrink: 1 },
});
