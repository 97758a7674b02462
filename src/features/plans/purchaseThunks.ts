import { selectAccount } from '../../api/accountApi';
import { type ApiError, getErrorCode } from '../../api/errors';
import type { Tier } from '../../api/generated';
import type { PlanId, Purchase } from '../../services/billing/types';
import { selectIsSignedIn } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';
import { plansApi } from './plansApi';

export type PurchaseOutcome =
  | { status: 'granted'; tier: Tier }
  | {
      status:
        | 'scheduled'
        | 'unconfirmed'
        | 'pending'
        | 'cancelled'
        | 'refused'
        | 'no_purchases';
    };

function throwStoreUnavailable(): never {
  const error: ApiError = { code: 'store_unavailable' };
  throw error;
}

/** Sends `purchase` to the server, and finishes it only once the server has recorded it. */
function recordPurchase(purchase: Purchase): AppThunk<Promise<Tier>> {
  return async (dispatch, _getState, { billing }) => {
    const { store, receipt } = purchase;
    const { data: account, error } = await dispatch(
      plansApi.endpoints.submitPurchase.initiate(
        { purchaseSubmission: { store, receipt } },
        { track: false },
      ),
    );
    if (account || getErrorCode(error) === 'purchase_expired') {
      // After a failure the purchase stays unfinished, and resendPurchases tries again.
      await billing.finishPurchase(purchase).catch(() => {});
    }
    if (!account) {
      throw error;
    }
    return account.tier;
  };
}

function isPurchaseRejection(error: unknown): boolean {
  return getErrorCode(error).startsWith('purchase_');
}

export function buyPlan(
  planId: PlanId,
  accountId: string,
): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing
      .purchase(planId, accountId)
      .catch(throwStoreUnavailable);
    if (result.status !== 'purchased') {
      return result;
    }
    try {
      const tier = await dispatch(recordPurchase(result.purchase));
      // The App Store applies a downgrade at the next renewal.
      return tier === planId
        ? { status: 'granted', tier }
        : { status: 'scheduled' };
    } catch (error) {
      if (isPurchaseRejection(error)) {
        throw error;
      }
      return { status: 'unconfirmed' };
    }
  };
}

export function restorePurchases(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    let outcome: PurchaseOutcome = { status: 'no_purchases' };
    for (const purchase of await billing
      .restore()
      .catch(throwStoreUnavailable)) {
      outcome = {
        status: 'granted',
        tier: await dispatch(recordPurchase(purchase)),
      };
    }
    return outcome;
  };
}

/** Sends unfinished purchases, and an entitlement that the account's tier does not show. */
export function resendPurchases(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    if (!selectIsSignedIn(getState())) {
      return;
    }
    const [unfinishedPurchases, entitlement] = await Promise.all([
      billing.getUnfinishedPurchases().catch(() => []),
      billing.currentEntitlement().catch(() => null),
    ]);
    const purchasesById = new Map(
      unfinishedPurchases.map(purchase => [purchase.id, purchase]),
    );
    if (entitlement && entitlement.planId !== selectAccount(getState())?.tier) {
      purchasesById.set(entitlement.id, entitlement);
    }
    await Promise.allSettled(
      [...purchasesById.values()].map(purchase =>
        dispatch(recordPurchase(purchase)),
      ),
    );
  };
}
