import { expect, test } from '@playwright/test';
import { purgeNotes } from '../support/devApi';
import { CELLS, openLibrary, playSong } from '../support/listening';
import { getButton } from '../support/locators';
import { captureScreen } from '../support/screens';
import { openLyricSource, openSources } from '../support/sources';

test('the notes behind a lyric and a song', async ({ page }) => {
  await openLibrary(page, [CELLS]);
  await playSong(page, CELLS.title);
  await openLyricSource(page, 1);
  await captureScreen(page, 'sources-lyric');

  await getButton(page, 'Back').click();
  await openSources(page);
  await expect(page.getByText('facts in this song')).toBeVisible();
  await captureScreen(page, 'sources');
});

test('purged notes', async ({ page }) => {
  const { songIds } = await openLibrary(page, [CELLS]);
  await purgeNotes(songIds[0]);
  await playSong(page, CELLS.title);
  await openSources(page);
  await expect(page.getByText('Your notes have been removed')).toBeVisible();
  await captureScreen(page, 'sources-purged');
});
