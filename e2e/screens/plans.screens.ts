import { expect, test } from '@playwright/test';
import { signIn } from '../support/account';
import { captureScreen } from '../support/screens';
import { openPlans, setStoreBehavior } from '../support/store';

test.beforeEach(({ page }) => signIn(page));

test('Plans before, during and after a purchase', async ({ page, context }) => {
  await openPlans(page);
  await captureScreen(page, 'plans');

  await setStoreBehavior(page, 'pending');
  await page.getByRole('button', { name: 'Get Plus' }).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await captureScreen(page, 'plans-pending');

  await page.evaluate(() =>
    globalThis.previewServices.billing.approvePendingPurchase(),
  );
  await expect(page.getByText('Manage subscription')).toBeVisible();
  await captureScreen(page, 'plans-subscribed');

  await page.getByRole('radio', { name: /Plus Pro/ }).click();
  await context.setOffline(true);
  await expect(
    page.getByRole('button', { name: 'Change to Plus Pro' }),
  ).toBeDisabled();
  await captureScreen(page, 'plans-offline');
});

test('Plans without the store', async ({ page }) => {
  await setStoreBehavior(page, 'unreachable');
  await openPlans(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'plans-store-unreachable');
});
