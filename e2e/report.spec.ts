import { expect, test } from '@playwright/test';

import { CELLS, chooseOption, getRow, openLibrary } from './support/listening';
import { getButton } from './support/locators';
import { chooseSongAction } from './support/sharing';

test(
  'a report of a library song is confirmed',
  { tag: '@safety' },
  async ({ page }) => {
    await openLibrary(page, [CELLS]);

    await chooseSongAction(page, 'Report');
    await chooseOption(page, 'Inaccurate facts');
    await page.getByLabel('Comment').fill('The second line is wrong.');
    await getButton(page, 'Send report').click();

    await expect(page.getByText('Report received')).toBeVisible();
    await getButton(page, 'Done').click();
    await expect(getRow(page, CELLS.title)).toBeVisible();
  },
);
