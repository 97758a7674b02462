import type { Account } from '../../api/generated';
import { FieldGroup, ValueRow } from '../../components';
import { TIER_LABELS } from '../../formatting/labels';
import { formatCount } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSubscriptionManagement } from '../plans/useSubscriptionManagement';

function describePlan({
  tier,
  tierExpiresAt,
  isTierRenewing,
  limits,
}: Account): string {
  if (tier === 'free' || tierExpiresAt === null) {
    return `${formatCount(limits.dailyGenerationCount, 'song')} a day`;
  }
  const date = new Date(tierExpiresAt).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
  });
  return `${isTierRenewing ? 'Renews' : 'Ends'} ${date}`;
}

export function PlanRows({ account }: { account: Account }) {
  const navigation = useAppNavigation();
  const openSubscriptionManagement = useSubscriptionManagement();
  return (
    <FieldGroup>
      <ValueRow
        label="Plan"
        value={TIER_LABELS[account.tier]}
        detail={describePlan(account)}
        accessibilityLabel={`Plan, ${TIER_LABELS[account.tier]}, ${describePlan(account)}`}
        onPress={() => navigation.navigate('Plans')}
      />
      {account.tier !== 'free' && (
        <ValueRow
          value={
            account.isTierRenewing
              ? 'Cancel subscription'
              : 'Manage subscription'
          }
          onPress={openSubscriptionManagement}
        />
      )}
    </FieldGroup>
  );
}
