import {
  buildAccount,
  createTestEnvironment,
  settleApp,
  startStore,
} from '../../../../jest';

const PURCHASES_ROUTE = 'POST /billing/purchases';

async function createEnvironmentWithUnfinishedPurchase() {
  const environment = createTestEnvironment();
  await environment.services.billing.purchase('plus', 'account-1');
  environment.api.setReply(PURCHASES_ROUTE, buildAccount({ tier: 'plus' }));
  return environment;
}

it('sends an unfinished purchase once at the next start', async () => {
  const environment = await createEnvironmentWithUnfinishedPurchase();

  await startStore(environment);

  const bodies = environment.api
    .getRequests(PURCHASES_ROUTE)
    .map(({ body }) => body);
  expect(bodies).toEqual([
    { store: 'app_store', receipt: 'fake:plus:account-1' },
  ]);
});

it('finishes a purchase that the server has recorded', async () => {
  const environment = await createEnvironmentWithUnfinishedPurchase();

  await startStore(environment);

  expect(environment.services.billing.state.unfinishedPurchases).toEqual([]);
});

it('leaves a purchase unfinished when the server fails', async () => {
  const environment = await createEnvironmentWithUnfinishedPurchase();
  environment.api.setError(PURCHASES_ROUTE, 503, 'store_unavailable');

  await startStore(environment);

  expect(environment.services.billing.state.unfinishedPurchases).toHaveLength(
    1,
  );
});

it('finishes a purchase that the server has recorded as expired', async () => {
  const environment = await createEnvironmentWithUnfinishedPurchase();
  environment.api.setError(PURCHASES_ROUTE, 422, 'purchase_expired');

  await startStore(environment);

  expect(environment.services.billing.state.unfinishedPurchases).toEqual([]);
});

it('sends an entitlement that the account does not show', async () => {
  const environment = await createEnvironmentWithUnfinishedPurchase();
  environment.services.billing.state.unfinishedPurchases = [];

  await startStore(environment);

  expect(environment.api.getRequests(PURCHASES_ROUTE)).toHaveLength(1);
});

it('sends a purchase that is approved while the app is open', async () => {
  const environment = createTestEnvironment();
  const { billing } = environment.services;
  environment.api.setReply(PURCHASES_ROUTE, buildAccount({ tier: 'plus' }));
  billing.state.behavior = 'pending';
  await billing.purchase('plus', 'account-1');
  await startStore(environment);

  billing.approvePendingPurchase();
  await settleApp();

  expect(environment.api.getRequests(PURCHASES_ROUTE)).toHaveLength(1);
});
