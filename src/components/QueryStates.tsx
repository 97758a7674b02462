import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../api/errors';
import { SPACING } from '../theme';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';
import { Spinner } from './Spinner';
import { Text } from './Text';

const SLOW_RESPONSE_DELAY_MS = 3000;

interface LoadingStateProps {
  /** Skeleton rows suit a list; other content gets a centred spinner. */
  isList?: boolean;
}

export function LoadingState({ isList = false }: LoadingStateProps) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (isList && !isSlow) {
    return <SkeletonRows />;
  }
  return (
    <View style={styles.centered}>
      <Spinner />
      {isSlow && (
        <Text color="textMuted" align="center">
          This is taking longer than usual…
        </Text>
      )}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { cause, nextStep } = getErrorText(error);
  return (
    <EmptyState
      message={cause}
      detail={nextStep}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

interface QueryFallbackProps extends LoadingStateProps {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
}

/** The loading, slow, offline and error states of a query that has no data. */
export function QueryFallback({ query, isList }: QueryFallbackProps) {
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <LoadingState isList={isList} />;
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
});
