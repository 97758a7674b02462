import { expect, test } from '@playwright/test';

import { completeSignIn, signIn } from './support/account';
import { CELLS, getRow, openLibrary } from './support/listening';
import { getButton } from './support/locators';

test('a changed name survives a restart', async ({ page }) => {
  await signIn(page);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Name,/).click();
  await page.getByLabel('Name or nickname').fill('Night owl');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await getButton(page, 'Settings').click();

  await expect(getButton(page, 'Name, Night owl')).toBeVisible();
});

test('songs are still there after signing out and in', async ({ page }) => {
  const { email } = await openLibrary(page, [CELLS]);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();

  await completeSignIn(page, email);

  await expect(getRow(page, CELLS.title)).toBeVisible();
});

test(
  'a deleted account starts again with no songs',
  { tag: '@safety' },
  async ({ page }) => {
    const { email } = await openLibrary(page, [CELLS]);
    await getButton(page, 'Settings').click();
    await getButton(page, 'Delete account').click();
    await getButton(page, 'Delete for good').click();
    await expect(
      page.getByText('Your account has been deleted.'),
    ).toBeVisible();

    await completeSignIn(page, email);

    await expect(page.getByText('No songs yet')).toBeVisible();
  },
);
