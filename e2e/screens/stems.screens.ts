import { expect, test } from '@playwright/test';

import { API_URL } from '../../dev/addresses';
import { setTier } from '../support/devApi';
import { CELLS, openLibrary } from '../support/listening';
import { getButton } from '../support/locators';
import { LONGEST_TITLE } from '../support/newSong';
import { captureScreen } from '../support/screens';
import { chooseSongAction } from '../support/sharing';

test('stems', async ({ page }) => {
  const { email } = await openLibrary(page, [
    CELLS,
    { ...CELLS, title: LONGEST_TITLE },
  ]);
  await setTier(email, 'pro');
  await page.reload();
  await chooseSongAction(page, 'Download stems');
  await expect(getButton(page, 'Save all')).toBeVisible();
  await captureScreen(page, 'stems');

  await page.route(`${API_URL}/media/*/drums.wav`, () => {});
  await getButton(page, 'Save all').click();
  await page.waitForRequest(`${API_URL}/media/*/drums.wav`);
  await captureScreen(page, 'stems-downloading');

  await getButton(page, 'Back').click();
  await chooseSongAction(page, 'Download stems', LONGEST_TITLE);
  await page.route(`${API_URL}/media/**`, route => route.abort());
  await getButton(page, 'Save all').click();
  await expect(page.getByText('didn’t finish')).toBeVisible();
  await captureScreen(page, 'stems-error');

  await getButton(page, 'Back').click();
  await setTier(email, 'free');
  await chooseSongAction(page, 'Download stems');
  await expect(getButton(page, 'See plans')).toBeVisible();
  await captureScreen(page, 'stems-lapsed');
});
