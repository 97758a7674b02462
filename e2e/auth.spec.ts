import { expect, test } from '@playwright/test';
import { API_URL } from '../dev/addresses';
import {
  completeSignIn,
  createEmailAddress,
  requestSignInCode,
  signIn,
  submitBirthYear,
} from './support/account';
import { getSignInCode } from './support/devApi';
import { getField, openNewSong } from './support/newSong';

const REFUSAL = 'You can’t use Earmark yet.';

test(
  'refuses a 12-year-old with no way to sign in',
  { tag: '@acceptance-01' },
  async ({ page }) => {
    await page.goto('/preview');

    await submitBirthYear(page, 12);

    await expect(page.getByText(REFUSAL)).toBeVisible();
    await page.reload();
    await expect(page.getByText(REFUSAL)).toBeVisible();
    await expect(
      page.getByRole('button').or(page.getByRole('textbox')),
    ).toHaveCount(0);
  },
);

test('accepts the emailed code after a wrong one', async ({ page }) => {
  const email = createEmailAddress();
  await page.goto('/preview');
  await submitBirthYear(page);
  await requestSignInCode(page, ` ${email.toUpperCase()} `);
  const code = await getSignInCode(email);
  const codeField = page.getByLabel('Code', { exact: true });

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right.');
  await codeField.fill(code);

  await expect(page.getByText('Your songs')).toBeVisible();
});

test('keeps the draft when a 401 signs the user out', async ({ page }) => {
  const email = await signIn(page);
  await openNewSong(page);
  await getField(page, 'Notes').fill('Osmosis');
  await page.route(
    `${API_URL}/me`,
    route =>
      route.continue({
        headers: {
          ...route.request().headers(),
          authorization: 'Bearer invalid',
        },
      }),
    { times: 1 },
  );

  await page.reload();
  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
  await completeSignIn(page, email);
  await openNewSong(page);

  await expect(getField(page, 'Notes')).toHaveValue('Osmosis');
});
