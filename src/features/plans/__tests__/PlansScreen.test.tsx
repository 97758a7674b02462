import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAccount,
  createTestEnvironment,
  pressButton,
  renderRoute,
  settleApp,
} from '../../../../jest';

const PURCHASES_ROUTE = 'POST /billing/purchases';

async function renderPlans(tier = 'free') {
  const environment = createTestEnvironment({
    account: buildAccount({ tier }),
  });
  return renderRoute('Plans', undefined, environment);
}

it('compares the limits that the server sends', async () => {
  await renderPlans();

  expect(
    screen.getByLabelText('Songs a day: Free 3, Plus 15, Plus Pro 30'),
  ).toBeVisible();
});

it('shows the prices of the store', async () => {
  await renderPlans();

  expect(screen.getByText('£7.99 a month')).toBeVisible();
});

it('offers Retry when the store has not answered after 15 seconds', async () => {
  const environment = createTestEnvironment();
  environment.services.billing.getPlans = () => new Promise(() => {});
  await renderRoute('Plans', undefined, environment);

  await advanceTime(15_000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

it('disables buying while offline', async () => {
  const { services } = await renderPlans();

  act(() => services.network.setConnected(false));
  await settleApp();

  expect(screen.getByRole('button', { name: 'Get Plus' })).toBeDisabled();
});

it('says that the payment is safe when the server cannot record it', async () => {
  const { api } = await renderPlans();
  api.setError(PURCHASES_ROUTE, 503, 'service_unavailable');

  await pressButton('Get Plus');

  expect(screen.getByText(/Your payment went through/)).toBeVisible();
});

it('names the cause when the purchase belongs to another account', async () => {
  const { api } = await renderPlans();
  api.setError(PURCHASES_ROUTE, 409, 'purchase_other_account');

  await pressButton('Get Plus');

  expect(screen.getByText(/belongs to another Earmark account/)).toBeVisible();
});

it('says that a deferred downgrade starts at the next renewal', async () => {
  const { api } = await renderPlans('pro');
  api.setReply(PURCHASES_ROUTE, buildAccount({ tier: 'pro' }));

  await pressButton(/£3.99/, 'radio');
  await pressButton('Change to Plus');

  expect(screen.getByText(/will change when it next renews/)).toBeVisible();
});

it('opens subscription management for the current plan', async () => {
  const { services } = await renderPlans('plus');

  await pressButton('Manage subscription');

  expect(services.billing.state.managementOpenCount).toBe(1);
});

it('links to the privacy page', async () => {
  await renderPlans();

  await pressButton('Privacy');

  expect(screen.getByText('We never sell your data.')).toBeVisible();
});
