import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, PAGE_MARGIN, SPACING } from '../theme';
import { Text } from './Text';

interface FooterProps {
  /** The screen's main action. */
  children?: ReactNode;
  /** An upper-case note below the action. */
  note?: string;
  hasRule?: boolean;
}

export function Footer({ children, note, hasRule = true }: FooterProps) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      {hasRule && <View style={styles.doubleRule} />}
      {children}
      {note ? (
        <Text
          variant="label"
          color="textMuted"
          align="center"
          aria-live="polite"
          style={styles.note}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 12, gap: 12 },
  doubleRule: {
    height: 5,
    borderTopWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.text,
  },
  note: { marginTop: -SPACING.xs },
}));
