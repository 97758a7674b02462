import { StyleSheet } from 'react-native';

import type { Account } from '../../api/generated';
import { Button, FieldMessage, Footer, TextButton } from '../../components';
import { TIER_LABELS } from '../../formatting/labels';
import type { PlanId } from '../../services/billing/types';
import { useIsOffline } from '../../store/hooks';
import { buyPlan, restorePurchases } from './purchaseThunks';
import { usePurchaseFlow } from './usePurchaseFlow';
import { useSubscriptionManagement } from './useSubscriptionManagement';

interface PurchaseFooterProps {
  account: Account;
  planId: PlanId;
  hasPrices: boolean;
}

export function PurchaseFooter({
  account,
  planId,
  hasPrices,
}: PurchaseFooterProps) {
  const isOffline = useIsOffline();
  const { isBusy, message, runPurchase } = usePurchaseFlow();
  const openSubscriptionManagement = useSubscriptionManagement();
  return (
    <Footer>
      <FieldMessage error={message} />
      {planId === account.tier ? (
        <Button
          label="Manage subscription"
          variant="secondary"
          onPress={openSubscriptionManagement}
        />
      ) : (
        <Button
          label={`${account.tier === 'free' ? 'Get' : 'Change to'} ${TIER_LABELS[planId]}`}
          isBusy={isBusy}
          disabled={isOffline || !hasPrices}
          onPress={() => runPurchase(buyPlan(planId, account.id))}
        />
      )}
      <TextButton
        label="Restore purchases"
        variant="label"
        color="textMuted"
        disabled={isOffline || isBusy}
        onPress={() => runPurchase(restorePurchases())}
        style={styles.restoreButton}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  // Its touch target takes the place of the footer's own spacing.
  restoreButton: { marginVertical: -12 },
});
