import { expect, test } from '@playwright/test';
import {
  createEmailAddress,
  requestSignInCode,
  submitBirthYear,
} from '../support/account';
import { getSignInCode } from '../support/devApi';
import { getButton } from '../support/locators';
import { captureScreen } from '../support/screens';

test.beforeEach(({ page }) => page.goto('/preview'));

test('welcome and refusal', async ({ page }) => {
  await page.getByLabel('Born in').fill('2011');
  await captureScreen(page, 'welcome');

  await submitBirthYear(page, 13);
  await page.getByRole('radio', { name: 'Not yet' }).click();
  await captureScreen(page, 'welcome-birthday');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'welcome-refusal');
});

test('sign-in', async ({ page }) => {
  const email = createEmailAddress();
  await submitBirthYear(page);
  await captureScreen(page, 'sign-in-email');

  await page.getByLabel('Email').fill('student@example');
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-email-error');

  await requestSignInCode(page, email);
  await captureScreen(page, 'sign-in-code');

  const wrongCode =
    (await getSignInCode(email)) === '402917' ? '402918' : '402917';
  await page.getByLabel('Code', { exact: true }).fill(wrongCode);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');
});

test('welcome from a share link', async ({ page }) => {
  await page.goto('/s/example-token');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'welcome-share-link');
});
