import { Platform } from 'react-native';

import { createFakeBilling } from '../../../../dev/billing.fake';
import NativeBilling from '../../../../specs/NativeBilling';
import { createNativeBilling } from '../native';

jest.mock('../../../../specs/NativeBilling', () => ({
  __esModule: true,
  default: {},
}));

function setUpNativeBilling(behavior = 'purchased') {
  let activePurchases = [];
  let unfinishedPurchases = [];
  Object.assign(NativeBilling, {
    // The stores return products in no fixed order.
    getProducts: async productIds =>
      productIds
        .map(productId => ({ productId, displayPrice: '£1' }))
        .reverse(),
    purchaseProduct: async productId => {
      if (behavior === 'unreachable') {
        throw new Error('store_unavailable');
      }
      if (behavior !== 'purchased') {
        return { status: behavior };
      }
      const purchase = { id: productId, productId, receipt: 'receipt' };
      activePurchases = [...activePurchases, purchase];
      unfinishedPurchases = [...unfinishedPurchases, purchase];
      return { status: 'purchased', purchase };
    },
    syncPurchases: async () => {},
    getActivePurchases: async () => activePurchases,
    getUnfinishedPurchases: async () => unfinishedPurchases,
    finishPurchase: async purchaseId => {
      unfinishedPurchases = unfinishedPurchases.filter(
        ({ id }) => id !== purchaseId,
      );
    },
  });
  return createNativeBilling();
}

function setUpFakeBilling(behavior = 'purchased') {
  const billing = createFakeBilling();
  billing.state.behavior = behavior;
  return billing;
}

describe.each([
  ['native', setUpNativeBilling],
  ['fake', setUpFakeBilling],
])('%s billing', (_name, setUpBilling) => {
  it('lists Plus before Pro', async () => {
    const plans = await setUpBilling().getPlans();

    expect(plans.map(({ id }) => id)).toEqual(['plus', 'pro']);
  });

  it('has no entitlement before a purchase', async () => {
    expect(await setUpBilling().currentEntitlement()).toBeNull();
  });

  it('reports Pro as the entitlement after an upgrade', async () => {
    const billing = setUpBilling();

    await billing.purchase('plus', 'account-1');
    await billing.purchase('pro', 'account-1');

    expect(await billing.currentEntitlement()).toMatchObject({ planId: 'pro' });
  });

  it('leaves a new purchase unfinished', async () => {
    const billing = setUpBilling();

    const { purchase } = await billing.purchase('plus', 'account-1');

    expect(await billing.getUnfinishedPurchases()).toEqual([purchase]);
  });

  it('does not list a finished purchase as unfinished', async () => {
    const billing = setUpBilling();
    const { purchase } = await billing.purchase('plus', 'account-1');

    await billing.finishPurchase(purchase);

    expect(await billing.getUnfinishedPurchases()).toEqual([]);
  });

  it('restores a finished purchase', async () => {
    const billing = setUpBilling();
    const { purchase } = await billing.purchase('plus', 'account-1');
    await billing.finishPurchase(purchase);

    expect(await billing.restore()).toEqual([purchase]);
  });

  it.each(['pending', 'cancelled', 'refused'])(
    'reports a %s purchase',
    async status => {
      expect(await setUpBilling(status).purchase('plus', 'account-1')).toEqual({
        status,
      });
    },
  );

  it('rejects when the store is unreachable', async () => {
    await expect(
      setUpBilling('unreachable').purchase('plus', 'account-1'),
    ).rejects.toThrow();
  });
});

it('labels a native purchase with the store of the platform', async () => {
  const { purchase } = await setUpNativeBilling().purchase('plus', 'account-1');

  expect(purchase.store).toBe(
    { ios: 'app_store', android: 'google_play' }[Platform.OS],
  );
});
