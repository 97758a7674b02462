import { expect, test } from '@playwright/test';

import { CELLS, chooseOption, openLibrary } from '../support/listening';
import { getButton } from '../support/locators';
import { LONGEST_TITLE } from '../support/newSong';
import { captureScreen } from '../support/screens';

test('help', async ({ page, context }) => {
  await openLibrary(page, [{ ...CELLS, title: LONGEST_TITLE }]);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Help').click();
  await captureScreen(page, 'help');

  await chooseOption(page, 'Song review');
  await page.getByLabel('Song', { exact: true }).selectOption(LONGEST_TITLE);
  await page.getByLabel('Message').fill('The second verse gets a fact wrong.');
  await context.setOffline(true);
  await captureScreen(page, 'help-offline');
  await context.setOffline(false);

  await getButton(page, 'Back').click();
  await captureScreen(page, 'help-discard');
  await getButton(page, 'Keep writing').click();

  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'help-sent');
});
