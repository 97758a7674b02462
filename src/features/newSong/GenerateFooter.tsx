import { StyleSheet, View } from 'react-native';

import type { Account, NotesPreview } from '../../api/generated';
import {
  Button,
  FieldMessage,
  Footer,
  Text,
  TextButton,
} from '../../components';
import { formatQuota } from '../../formatting/quota';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsOffline } from '../../store/hooks';
import { SPACING } from '../../theme';

function QuotaNotice({ canUpgrade }: { canUpgrade: boolean }) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.quotaNotice}>
      <Text variant="caption" color="textMuted" style={styles.quotaText}>
        {'You’ve used today’s songs.\nWe’ll keep your draft.'}
      </Text>
      {canUpgrade && (
        <TextButton
          variant="label"
          label="Get more"
          onPress={() => navigation.navigate('Plans')}
        />
      )}
    </View>
  );
}

function getFooterHint(
  isOffline: boolean,
  preview: NotesPreview | undefined,
): string | undefined {
  if (isOffline) {
    return 'Draft saved. Connect to make your song.';
  }
  if (preview && preview.coveredFactCount < preview.factCount) {
    return `About ${preview.coveredFactCount} of your ${preview.factCount} facts will fit. You can make another song from the rest.`;
  }
  return undefined;
}

interface GenerateFooterProps {
  account: Account;
  preview: NotesPreview | undefined;
  error: string | null;
  areNotesValid: boolean;
  isBusy: boolean;
  onGenerate: () => void;
}

export function GenerateFooter({
  account,
  preview,
  error,
  areNotesValid,
  isBusy,
  onGenerate,
}: GenerateFooterProps) {
  const isOffline = useIsOffline();
  const isQuotaSpent = account.quota.remainingCount === 0;
  return (
    <Footer note={formatQuota(account.quota)}>
      {isQuotaSpent && !isBusy ? (
        <QuotaNotice canUpgrade={account.tier !== 'pro'} />
      ) : (
        <FieldMessage
          error={isOffline ? null : error}
          hint={getFooterHint(isOffline, preview)}
        />
      )}
      <Button
        label="Generate"
        isBusy={isBusy}
        disabled={!areNotesValid || isOffline || isQuotaSpent}
        onPress={onGenerate}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  quotaNotice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginVertical: -SPACING.xs,
  },
  quotaText: { flex: 1 },
});
