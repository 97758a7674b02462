import { expect, test } from '@playwright/test';
import { API_URL } from '../dev/addresses';
import { signIn } from './support/account';
import { getVisibleText } from './support/locators';
import { openPlans, setStoreBehavior } from './support/store';

const NOTES = 'The nucleus controls the cell. Ribosomes make protein.';

test.beforeEach(({ page }) => signIn(page));

test(
  'the Long badge opens Plans and starts no job',
  { tag: '@acceptance-04' },
  async ({ page }) => {
    await openPlans(page);

    await expect(page.getByRole('button', { name: 'Get Plus' })).toBeVisible();
    await page.reload();
    await expect(page.getByText('No songs yet')).toBeVisible();
    await expect(page.getByText('3 of 3 left')).toBeVisible();
  },
);

test.describe('purchases', { tag: '@billing' }, () => {
  test('buying Plus raises the quota', async ({ page }) => {
    await openPlans(page);

    await page.getByRole('button', { name: 'Get Plus' }).click();

    await expect(getVisibleText(page, '15 of 15 left')).toBeVisible();
  });

  test('the draft is still there after a purchase', async ({ page }) => {
    await page.getByRole('button', { name: 'New song' }).click();
    await page.getByRole('textbox', { name: 'Notes' }).fill(NOTES);
    await page.getByRole('radio', { name: 'Long, Plus' }).click();

    await page.getByRole('button', { name: 'Get Plus' }).click();

    await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue(
      NOTES,
    );
  });

  test('a Plus subscriber changes to Plus Pro', async ({ page }) => {
    await openPlans(page);
    await page.getByRole('button', { name: 'Get Plus' }).click();
    await expect(page.getByText('You’re on Plus.')).toBeVisible();
    await page.reload();
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /Renews/ }).click();

    await page.getByRole('radio', { name: /Plus Pro/ }).click();
    await page.getByRole('button', { name: 'Change to Plus Pro' }).click();

    await expect(page.getByText('You’re on Plus Pro.')).toBeVisible();
  });

  for (const [behavior, expectedMessage] of [
    ['cancelled', 'You haven’t been charged'],
    ['refused', 'The store didn’t allow this purchase'],
    ['pending', 'Waiting for approval'],
    ['unreachable', 'We can’t reach the store'],
  ] as const) {
    test(`the tier stays free when the purchase is ${behavior}`, async ({
      page,
    }) => {
      await openPlans(page);
      await setStoreBehavior(page, behavior);

      await page.getByRole('button', { name: 'Get Plus' }).click();

      await expect(page.getByText(expectedMessage)).toBeVisible();
      await page.reload();
      await expect(page.getByText('3 of 3 left')).toBeVisible();
    });
  }

  test('a slow purchase keeps the button busy until it completes', async ({
    page,
  }) => {
    await openPlans(page);
    await setStoreBehavior(page, 'slow');
    const buyButton = page.getByRole('button', { name: 'Get Plus' });

    await buyButton.click();

    await expect(buyButton).toHaveAttribute('aria-busy', 'true');
    await expect(getVisibleText(page, '15 of 15 left')).toBeVisible();
  });

  test('a parent’s approval starts the plan', async ({ page }) => {
    await openPlans(page);
    await setStoreBehavior(page, 'pending');
    await page.getByRole('button', { name: 'Get Plus' }).click();
    await expect(page.getByText('Waiting for approval')).toBeVisible();

    await page.evaluate(() =>
      globalThis.previewServices.billing.approvePendingPurchase(),
    );

    await expect(
      page.getByRole('button', { name: 'Manage subscription' }),
    ).toBeVisible();
  });

  test('Restore records a purchase that the server missed', async ({
    page,
  }) => {
    await openPlans(page);
    await page.route(
      `${API_URL}/billing/purchases`,
      route =>
        route.fulfill({ status: 503, json: { code: 'store_unavailable' } }),
      { times: 1 },
    );
    await page.getByRole('button', { name: 'Get Plus' }).click();
    await expect(page.getByText('Your payment went through')).toBeVisible();

    await page.getByRole('button', { name: 'Restore purchases' }).click();

    await expect(getVisibleText(page, '15 of 15 left')).toBeVisible();
  });

  test('Restore says when there is no subscription', async ({ page }) => {
    await openPlans(page);

    await page.getByRole('button', { name: 'Restore purchases' }).click();

    await expect(page.getByText('no subscription to restore')).toBeVisible();
  });
});
