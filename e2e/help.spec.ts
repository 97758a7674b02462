import { expect, test } from '@playwright/test';

import { CELLS, chooseOption, openLibrary } from './support/listening';
import { getButton } from './support/locators';

test(
  'a request to review a song is confirmed',
  { tag: '@safety' },
  async ({ page }) => {
    const { email, songIds } = await openLibrary(page, [CELLS]);
    await getButton(page, 'Settings').click();
    await getButton(page, 'Help').click();

    await chooseOption(page, 'Song review');
    await page.getByLabel('Song', { exact: true }).selectOption(CELLS.title);
    await page.getByLabel('Message').fill('Please check the chorus.');
    const request = page.waitForRequest('**/help-requests');
    await getButton(page, 'Send').click();

    expect((await request).postDataJSON().songId).toBe(songIds[0]);
    await expect(page.getByText(`reply to ${email}`)).toBeVisible();
  },
);
