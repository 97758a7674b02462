import { expect, test } from '@playwright/test';
import { API_URL } from '../../dev/addresses';
import {
  CELLS,
  chooseMenuItem,
  ENZYMES,
  openLibrary,
  openPlaylist,
} from '../support/listening';
import { getButton } from '../support/locators';
import { LONGEST_TITLE } from '../support/newSong';
import { captureScreen } from '../support/screens';

const FILE_COUNT_OF_TWO_SONGS = 4;

test('downloads', async ({ page }) => {
  await openLibrary(page, [CELLS, { ...CELLS, title: LONGEST_TITLE }, ENZYMES]);
  await page.route(`${API_URL}/media/**`, () => {});
  await page.route(`${API_URL}/media/**`, route => route.continue(), {
    times: FILE_COUNT_OF_TWO_SONGS,
  });
  await openPlaylist(page, 'Biology');
  await chooseMenuItem(page, 'Playlist menu', 'Download all');
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await getButton(page, /Downloads/).click();
  await expect(getButton(page, /^Remove download/)).toHaveCount(2, {
    timeout: 90_000,
  });
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'downloads');
  await getButton(page, 'Remove all').click();
  await captureScreen(page, 'downloads-remove-all');
  await getButton(page, 'Remove').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'downloads-empty');
});
