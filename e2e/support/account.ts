import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { getSignInCode } from './devApi';

const STUDENT_AGE_YEARS = 16;

export function createEmailAddress() {
  return `student-${randomUUID().slice(0, 8)}@example.com`;
}

export async function submitBirthYear(
  page: Page,
  ageYears = STUDENT_AGE_YEARS,
) {
  await page
    .getByLabel('Born in')
    .fill(String(new Date().getFullYear() - ageYears));
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function requestSignInCode(page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
}

/** Goes from an open Welcome screen through sign-in, and returns `email`. */
export async function completeSignIn(page: Page, email = createEmailAddress()) {
  await submitBirthYear(page);
  await requestSignInCode(page, email);
  const codeField = page.getByLabel('Code', { exact: true });
  await codeField.fill(await getSignInCode(email));
  await expect(codeField).toBeHidden();
  return email;
}

/** Opens the app, signs in to a new free account and returns its email address. */
export async function signIn(page: Page) {
  await page.goto('/preview');
  const email = await completeSignIn(page);
  await expect(page.getByText('No songs yet')).toBeVisible();
  return email;
}
