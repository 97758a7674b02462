import { expect, test } from '@playwright/test';
import { API_URL } from '../../dev/addresses';
import { signIn } from '../support/account';
import { setUsedQuota } from '../support/devApi';
import { getButton } from '../support/locators';
import {
  fillSongForm,
  getField,
  LONGEST_TITLE,
  openNewSong,
  VALID_NOTES,
} from '../support/newSong';
import { captureScreen } from '../support/screens';

test('new song', async ({ page, context }) => {
  await signIn(page);
  await openNewSong(page);
  await captureScreen(page, 'new-song-empty');

  await getButton(page, 'Use example notes').click();
  await page.getByRole('radio', { name: 'Indie-pop' }).click();
  await expect(page.getByText('Your notes should all fit.')).toBeVisible();
  await captureScreen(page, 'new-song');

  await context.setOffline(true);
  await captureScreen(page, 'new-song-offline');

  await getButton(page, 'Clear').click();
  await captureScreen(page, 'new-song-clear');
});

test('new song errors', async ({ page }) => {
  await signIn(page);
  await openNewSong(page);
  await page.route(`${API_URL}/notes/preview`, route =>
    route.fulfill({ json: { factCount: 22, coveredFactCount: 14 } }),
  );
  await getField(page, 'Notes').fill(VALID_NOTES);
  await getButton(page, 'Generate').click();
  await expect(page.getByText('facts will fit')).toBeVisible();
  await captureScreen(page, 'new-song-incomplete');

  await fillSongForm(page, {
    title: LONGEST_TITLE,
    notes: VALID_NOTES.repeat(12),
  });
  await captureScreen(page, 'new-song-too-long');

  await page.route(`${API_URL}/songs`, route =>
    route.fulfill({ status: 503, json: { code: 'queue_busy' } }),
  );
  await fillSongForm(page);
  await getButton(page, 'Generate').click();
  await captureScreen(page, 'new-song-queue-busy');
});

test('new song without quota', async ({ page }) => {
  await setUsedQuota(await signIn(page), 3);
  await getButton(page, 'Try it with example notes').click();
  await expect(getButton(page, 'Get more')).toBeVisible();
  await captureScreen(page, 'new-song-no-quota');
});
