import { expect, test } from '@playwright/test';

import { API_URL } from '../../dev/addresses';
import { signIn } from '../support/account';
import { setTier } from '../support/devApi';
import { getButton } from '../support/locators';
import { captureScreen } from '../support/screens';

test('settings', async ({ page, context }) => {
  await setTier(await signIn(page), 'plus');
  await page.reload();
  await getButton(page, 'Settings').click();
  await page.getByRole('switch').click();
  await expect(getButton(page, /^Plan, Plus/)).toBeVisible();
  await captureScreen(page, 'settings');

  await getButton(page, /^Name,/).click();
  await captureScreen(page, 'settings-name');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'settings-delete');
  await page.route(`${API_URL}/me`, route =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await getButton(page, 'Delete for good').click();
  await captureScreen(page, 'settings-delete-error');
  await getButton(page, 'Keep my account').click();

  await context.setOffline(true);
  await captureScreen(page, 'settings-offline');
});

test('privacy and licences', async ({ page }) => {
  await signIn(page);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Privacy').click();
  await captureScreen(page, 'privacy');

  await getButton(page, 'Back').click();
  await getButton(page, 'Licences').click();
  await getButton(page, /^WORLD,/).click();
  await captureScreen(page, 'licences');
});
