// Controls the fake store that the preview exposes as previewServices.billing.
import { expect, type Page } from '@playwright/test';
import type { FakeStoreBehavior } from '../../dev/billing.fake';

export async function setStoreBehavior(
  page: Page,
  behavior: FakeStoreBehavior,
) {
  await page.evaluate(value => {
    globalThis.previewServices.billing.state.behavior = value;
  }, behavior);
}

export async function openPlans(page: Page) {
  await page.getByRole('button', { name: 'New song' }).click();
  await page.getByRole('radio', { name: 'Long, Plus' }).click();
  await expect(page.getByText('Songs a day')).toBeVisible();
}
