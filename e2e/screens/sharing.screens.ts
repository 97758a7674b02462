import { expect, test } from '@playwright/test';

import { API_URL } from '../../dev/addresses';
import { CELLS, openLibrary } from '../support/listening';
import { getButton } from '../support/locators';
import { getLyricLine, waitForPlayback } from '../support/playback';
import { captureScreen } from '../support/screens';
import { openLinkAsFriend, shareSong } from '../support/sharing';

test('shared song', async ({ page: ownerPage, browser }) => {
  await openLibrary(ownerPage, [CELLS]);
  const page = await openLinkAsFriend(browser, await shareSong(ownerPage));
  await waitForPlayback(page);
  await getLyricLine(page, 1).click();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'shared-song');

  await getButton(page, 'Save to my library').click();
  await expect(getButton(page, 'Open my library')).toBeVisible();
  await captureScreen(page, 'shared-song-saved');

  await page.route(`${API_URL}/shares/*`, route => route.abort());
  await page.goto('/s/revoked-token');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'shared-song-offline');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('no longer available')).toBeVisible();
  await captureScreen(page, 'shared-song-unavailable');
  await page.close();
});
