import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import { TIER_LABELS } from '../../formatting/labels';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services';
import { useAppDispatch, useShowToast } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import type { PurchaseOutcome } from './purchaseThunks';

interface PurchaseFlow {
  isBusy: boolean;
  message: string | null;
  runPurchase: (thunk: AppThunk<Promise<PurchaseOutcome>>) => Promise<void>;
}

const OUTCOME_MESSAGES = {
  scheduled: 'Your plan will change when it next renews.',
  unconfirmed:
    'Your payment went through. Your plan will start as soon as we can confirm it.',
  pending:
    'Waiting for approval. Your plan starts when a parent, guardian or bank says yes.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  refused:
    'The store didn’t allow this purchase. Check with whoever manages payments on this phone.',
  no_purchases: 'This store account has no subscription to restore.',
};

/** Runs a purchase or a restore. Success closes the screen; any other outcome sets `message`. */
export function usePurchaseFlow(): PurchaseFlow {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { haptics } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [message, setMessage] = useState<string | null>(null);

  function showOutcome(outcome: PurchaseOutcome): void {
    if (outcome.status !== 'granted') {
      setMessage(OUTCOME_MESSAGES[outcome.status]);
      return;
    }
    haptics.playFeedback('success');
    showToast(`You’re on ${TIER_LABELS[outcome.tier]}.`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function runPurchase(
    thunk: AppThunk<Promise<PurchaseOutcome>>,
  ): Promise<void> {
    setIsBusy(true);
    setMessage(null);
    try {
      showOutcome(await dispatch(thunk));
    } catch (error) {
      setMessage(getErrorMessage(error));
    }
    setIsBusy(false);
  }

  return { isBusy, message, runPurchase };
}
