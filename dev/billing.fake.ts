import type {
  Billing,
  Plan,
  PlanId,
  Purchase,
} from '../src/services/billing/types';

export type FakeStoreBehavior =
  'purchased' | 'slow' | 'pending' | 'cancelled' | 'refused' | 'unreachable';

export interface FakeStoreState {
  behavior: FakeStoreBehavior;
  activePurchase: Purchase | null;
  pendingPurchase: Purchase | null;
  unfinishedPurchases: Purchase[];
  managementOpenCount: number;
}

export interface FakeBilling extends Billing {
  state: FakeStoreState;
  /** Simulates a parent approving the purchase that is waiting. */
  approvePendingPurchase(): void;
}

const SLOW_PURCHASE_DELAY_MS = 4000;
const PLANS: Plan[] = [
  { id: 'plus', displayPrice: '£3.99' },
  { id: 'pro', displayPrice: '£7.99' },
];

/** Only the server's dev entry point accepts this receipt. */
function createPurchase(planId: PlanId, accountId: string): Purchase {
  return {
    id: `${planId}-${Date.now()}`,
    planId,
    store: 'app_store',
    receipt: `fake:${planId}:${accountId}`,
  };
}

/** A store that grants a plan at once. Set `state.behavior` to simulate another outcome. */
export function createFakeBilling(): FakeBilling {
  const listeners = new Set<() => void>();
  const state: FakeStoreState = {
    behavior: 'purchased',
    activePurchase: null,
    pendingPurchase: null,
    unfinishedPurchases: [],
    managementOpenCount: 0,
  };

  function assertReachable(): void {
    if (state.behavior === 'unreachable') {
      throw new Error('The fake store has behavior "unreachable"');
    }
  }

  function activatePurchase(purchase: Purchase): void {
    state.activePurchase = purchase;
    state.unfinishedPurchases = [...state.unfinishedPurchases, purchase];
  }

  return {
    state,
    async getPlans() {
      assertReachable();
      return PLANS;
    },
    async purchase(planId, accountId) {
      assertReachable();
      const purchase = createPurchase(planId, accountId);
      if (state.behavior === 'cancelled' || state.behavior === 'refused') {
        return { status: state.behavior };
      }
      if (state.behavior === 'pending') {
        state.pendingPurchase = purchase;
        return { status: 'pending' };
      }
      if (state.behavior === 'slow') {
        await new Promise<void>(resolve =>
          setTimeout(resolve, SLOW_PURCHASE_DELAY_MS),
        );
      }
      activatePurchase(purchase);
      return { status: 'purchased', purchase };
    },
    async restore() {
      assertReachable();
      return state.activePurchase ? [state.activePurchase] : [];
    },
    async currentEntitlement() {
      assertReachable();
      return state.activePurchase;
    },
    async getUnfinishedPurchases() {
      assertReachable();
      return state.unfinishedPurchases;
    },
    async finishPurchase(purchase) {
      assertReachable();
      state.unfinishedPurchases = state.unfinishedPurchases.filter(
        ({ id }) => id !== purchase.id,
      );
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSubscriptionManagement() {
      assertReachable();
      state.managementOpenCount += 1;
    },
    approvePendingPurchase() {
      if (!state.pendingPurchase) {
        throw new Error('pendingPurchase is null');
      }
      activatePurchase(state.pendingPurchase);
      state.pendingPurchase = null;
      listeners.forEach(listener => listener());
    },
  };
}
