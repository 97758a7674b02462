import { Platform } from 'react-native';
import NativeBilling, {
  type NativePurchase,
} from '../../../specs/NativeBilling';
import type { Billing, PlanId, Purchase } from './types';

const PLAN_IDS: PlanId[] = ['plus', 'pro'];

function getProductId(planId: PlanId): string {
  return `com.earmark.app.${planId}.monthly`;
}

function getPlanId(productId: string): PlanId {
  const planId = PLAN_IDS.find(id => getProductId(id) === productId);
  if (!planId) {
    throw new Error(`productId ${productId} is not an Earmark plan`);
  }
  return planId;
}

function convertPurchase({ id, productId, receipt }: NativePurchase): Purchase {
  const store = Platform.OS === 'ios' ? 'app_store' : 'google_play';
  return { id, planId: getPlanId(productId), store, receipt };
}

async function getActivePurchases(): Promise<Purchase[]> {
  return (await NativeBilling.getActivePurchases()).map(convertPurchase);
}

export function createNativeBilling(): Billing {
  return {
    async getPlans() {
      const products = await NativeBilling.getProducts(
        PLAN_IDS.map(getProductId),
      );
      return products
        .map(({ productId, displayPrice }) => ({
          id: getPlanId(productId),
          displayPrice,
        }))
        .sort((a, b) => PLAN_IDS.indexOf(a.id) - PLAN_IDS.indexOf(b.id));
    },
    async purchase(planId, accountId) {
      const { status, purchase } = await NativeBilling.purchaseProduct(
        getProductId(planId),
        accountId,
      );
      if (purchase) {
        return { status: 'purchased', purchase: convertPurchase(purchase) };
      }
      return {
        status:
          status === 'pending' || status === 'cancelled' ? status : 'refused',
      };
    },
    async restore() {
      await NativeBilling.syncPurchases();
      return getActivePurchases();
    },
    async currentEntitlement() {
      const purchases = await getActivePurchases();
      return (
        purchases.find(({ planId }) => planId === 'pro') ?? purchases[0] ?? null
      );
    },
    async getUnfinishedPurchases() {
      return (await NativeBilling.getUnfinishedPurchases()).map(
        convertPurchase,
      );
    },
    finishPurchase: purchase => NativeBilling.finishPurchase(purchase.id),
    addPurchaseListener(listener) {
      const subscription = NativeBilling.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
    openSubscriptionManagement: () =>
      NativeBilling.openSubscriptionManagement(),
  };
}
