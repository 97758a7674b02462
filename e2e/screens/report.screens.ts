import { expect, test } from '@playwright/test';

import { CELLS, chooseOption, openLibrary } from '../support/listening';
import { getButton } from '../support/locators';
import { captureScreen } from '../support/screens';
import { chooseSongAction } from '../support/sharing';

test('report', async ({ page }) => {
  await openLibrary(page, [CELLS]);
  await chooseSongAction(page, 'Report');
  await captureScreen(page, 'report');

  await chooseOption(page, 'Harmful');
  await page.getByLabel('Comment').fill('The chorus is unkind. '.repeat(24));
  await captureScreen(page, 'report-too-long');

  await page.getByLabel('Comment').clear();
  await getButton(page, 'Send report').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'report-sent');
});
