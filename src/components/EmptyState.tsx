import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useSizeClass } from '../theme';
import { Artwork } from './artwork/Artwork';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface EmptyStateProps {
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Artwork, one sentence and one action, centred in the available space. */
export function EmptyState({
  message,
  detail,
  action,
  children,
}: EmptyStateProps) {
  const { isShort } = useSizeClass();
  return (
    <View style={styles.container}>
      <Artwork
        genre="musical_theatre"
        seed={7}
        size={isShort ? 100 : 128}
        color="textDisabled"
      />
      <Text variant="heading" align="center" style={styles.message}>
        {message}
      </Text>
      {detail ? (
        <Text color="textMuted" align="center" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {action && (
        <TextButton
          label={action.label}
          color="textMuted"
          onPress={() => action.onPress()}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  message: { maxWidth: 272, marginTop: SPACING.lg - SPACING.xs },
  detail: { maxWidth: 272 },
});
