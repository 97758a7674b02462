import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import {
  type Account,
  type Catalog,
  useGetAccountQuery,
  useGetCatalogQuery,
} from '../../api/generated';
import {
  FieldMessage,
  Header,
  LoadingState,
  OfflineBanner,
  QueryFallback,
  Screen,
  ScreenTitle,
  ScrollContent,
  TextButton,
} from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { PlanId } from '../../services/billing/types';
import { SPACING, useSizeClass } from '../../theme';
import { PlanOptions } from './PlanOptions';
import { PurchaseFooter } from './PurchaseFooter';
import { TierTable } from './TierTable';
import { useStorePlans } from './useStorePlans';

function SubscriptionTerms() {
  const navigation = useAppNavigation();
  return (
    <View style={styles.terms}>
      <FieldMessage hint="Renews monthly. Cancel any time in Settings or in your phone’s subscriptions." />
      <TextButton
        label="Privacy"
        color="textMuted"
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

function PlansContent({
  account,
  catalog,
}: {
  account: Account;
  catalog: Catalog;
}) {
  const { isShort } = useSizeClass();
  const [storePlans, reloadPlans] = useStorePlans();
  const [planId, setPlanId] = useState<PlanId>(
    account.tier === 'pro' ? 'pro' : 'plus',
  );
  return (
    <>
      <ScrollContent>
        <ScreenTitle title={'More songs,\nbigger topics'} />
        <View style={isShort && styles.pricesFirst}>
          <TierTable catalog={catalog} highlightedTier={planId} />
          <View style={styles.prices}>
            {storePlans.status === 'loading' && <LoadingState />}
            {storePlans.status === 'unavailable' && (
              <>
                <FieldMessage
                  error={getErrorMessage({ code: 'store_unavailable' })}
                />
                <TextButton label="Retry" onPress={reloadPlans} />
              </>
            )}
            {storePlans.status === 'loaded' && (
              <PlanOptions
                plans={storePlans.plans}
                currentTier={account.tier}
                selectedPlanId={planId}
                onSelect={setPlanId}
              />
            )}
            <SubscriptionTerms />
          </View>
        </View>
      </ScrollContent>
      {/* The key clears a "waiting" message once the tier has changed. */}
      <PurchaseFooter
        key={account.tier}
        account={account}
        planId={planId}
        hasPrices={storePlans.status === 'loaded'}
      />
    </>
  );
}

export function PlansScreen() {
  const accountQuery = useGetAccountQuery();
  const catalogQuery = useGetCatalogQuery();
  return (
    <Screen>
      <Header title="Plans" leading="close" />
      <OfflineBanner />
      {accountQuery.data && catalogQuery.data ? (
        <PlansContent account={accountQuery.data} catalog={catalogQuery.data} />
      ) : (
        <ScrollContent>
          <QueryFallback
            query={accountQuery.data ? catalogQuery : accountQuery}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prices: { paddingTop: SPACING.md },
  terms: { alignItems: 'flex-start', paddingTop: SPACING.md },
  // The price must be visible, without scrolling, wherever the buy button is.
  pricesFirst: { flexDirection: 'column-reverse' },
});
