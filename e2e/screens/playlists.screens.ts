import { expect, test } from '@playwright/test';
import { API_URL } from '../../dev/addresses';
import { signIn } from '../support/account';
import {
  CELLS,
  chooseMenuItem,
  dragSong,
  ENZYMES,
  getRow,
  openLibrary,
  openPlaylist,
  waitForDownloads,
  WEIMAR,
} from '../support/listening';
import { getButton } from '../support/locators';
import { LONGEST_TITLE } from '../support/newSong';
import { captureScreen } from '../support/screens';

const SONGS = [
  CELLS,
  { title: 'Circle theorems', subject: 'Maths', genre: 'rap' },
  WEIMAR,
  { title: LONGEST_TITLE, subject: 'Chemistry', genre: 'pop' },
  ENZYMES,
];

test('playlists without songs', async ({ page }) => {
  await page.route(`${API_URL}/playlists`, () => {});
  await signIn(page);
  await page.getByRole('tab', { name: 'Playlists' }).click();
  await captureScreen(page, 'playlists-loading');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'playlists-timeout');
  await page.unroute(`${API_URL}/playlists`);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No playlists yet')).toBeVisible();
  await captureScreen(page, 'playlists-empty');
  await getButton(page, 'New playlist').click();
  await captureScreen(page, 'playlists-new');
  await page.getByLabel('Playlist name').fill(LONGEST_TITLE);
  await getButton(page, 'Create').click();
  await expect(getButton(page, 'Add songs')).toBeVisible();
  await captureScreen(page, 'playlist-empty');
});

test('playlists with songs', async ({ page }) => {
  const { songIds, callApi } = await openLibrary(page, SONGS);
  const { id } = await callApi('POST', '/playlists', { name: 'Mock week' });
  for (const songId of songIds.slice(0, 4)) {
    await callApi('PUT', `/playlists/${id}/songs/${songId}`);
  }
  await page.reload();
  await page.getByRole('tab', { name: 'Playlists' }).click();
  await expect(getRow(page, 'Mock week')).toBeVisible();
  await captureScreen(page, 'playlists');
  await openPlaylist(page, 'Mock week');
  await captureScreen(page, 'playlist');
  await getButton(page, 'Add').click();
  await captureScreen(page, 'playlist-add-songs');
  await getButton(page, 'Done').click();
  await getButton(page, 'Edit').click();
  await dragSong(page, songIds[1], 56);
  await captureScreen(page, 'playlist-reorder');
  await page.mouse.up();
  await getButton(page, 'Done').click();
  await getButton(page, 'Playlist menu').click();
  await captureScreen(page, 'playlist-menu');
  await getButton(page, 'Delete playlist').click();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await captureScreen(page, 'playlist-delete');
  await getButton(page, 'Cancel').click();
  await chooseMenuItem(page, `Menu for ${CELLS.title}`, 'Download for offline');
  await waitForDownloads(page);
  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'playlist-offline');
});
