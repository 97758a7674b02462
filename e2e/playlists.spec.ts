import { expect, type Page, test } from '@playwright/test';
import { API_URL } from '../dev/addresses';
import {
  CELLS,
  chooseMenuItem,
  dragSong,
  ENZYMES,
  getRow,
  openLibrary,
  openPlaylist,
  OSMOSIS,
  playSong,
  waitForDownloads,
  WEIMAR,
} from './support/listening';
import { getButton } from './support/locators';
import { waitForPlayback } from './support/playback';

const ROW_HEIGHT = 76;

async function submitPlaylistName(page: Page, name: string) {
  await page.getByLabel('Playlist name').fill(name);
  await page.keyboard.press('Enter');
}

test.describe('playlists', { tag: '@playlists' }, () => {
  test('each subject has an automatic playlist', async ({ page }) => {
    await openLibrary(page, [CELLS, ENZYMES, WEIMAR]);

    await page.getByRole('tab', { name: 'Playlists' }).click();

    await expect(getRow(page, 'Biology')).toContainText('2 songs');
    await expect(getRow(page, 'History')).toContainText('1 song');
  });

  test('creates a playlist and adds a song to it', async ({ page }) => {
    await openLibrary(page, [CELLS, WEIMAR]);
    await page.getByRole('tab', { name: 'Playlists' }).click();

    await getButton(page, 'New playlist').click();
    await submitPlaylistName(page, 'Mock week');
    await getButton(page, 'Add songs').click();
    await page.getByRole('checkbox', { name: WEIMAR.title }).click();
    await getButton(page, 'Done').click();

    await expect(getRow(page, WEIMAR.title)).toBeVisible();
    await expect(getRow(page, CELLS.title)).toBeHidden();
  });

  test('adds a song to a new playlist from its menu', async ({ page }) => {
    const { songIds, listPlaylists } = await openLibrary(page, [CELLS]);
    await playSong(page, CELLS.title);

    await chooseMenuItem(page, 'Song menu', 'Add to playlist');
    await getButton(page, 'New playlist').click();
    await submitPlaylistName(page, 'Mock week');

    await expect
      .poll(listPlaylists)
      .toContainEqual(expect.objectContaining({ name: 'Mock week', songIds }));
  });

  test('plays in the order set by dragging', async ({ page }) => {
    const { songIds } = await openLibrary(page, [CELLS, ENZYMES, OSMOSIS]);
    await openPlaylist(page, 'Biology');
    await getButton(page, 'Edit').click();

    await dragSong(page, songIds[2], -2 * ROW_HEIGHT);
    await page.mouse.up();
    await getButton(page, 'Done').click();
    await getButton(page, 'Play all').click();

    await expect(
      page.getByRole('heading', { name: OSMOSIS.title }),
    ).toBeVisible();
    await getButton(page, 'Next').click();
    await expect(
      page.getByRole('heading', { name: CELLS.title }),
    ).toBeVisible();
  });

  test('scrolls while a song is dragged at the edge', async ({ page }) => {
    const songs = Array.from({ length: 14 }, (_, index) => ({
      ...CELLS,
      title: `Topic ${index}`,
    }));
    const { songIds, listPlaylists } = await openLibrary(page, songs);
    await openPlaylist(page, 'Biology');
    await getButton(page, 'Edit').click();

    await dragSong(page, songIds[0], 640);
    await expect
      .poll(() =>
        page
          .getByTestId('reorderable-songs')
          .evaluate(
            list => list.scrollHeight - list.clientHeight - list.scrollTop,
          ),
      )
      .toBeLessThan(1);
    await page.mouse.up();

    await expect
      .poll(async () => (await listPlaylists())[0].songIds)
      .toEqual([...songIds.slice(1), songIds[0]]);
  });

  test('removes a song from a playlist', async ({ page }) => {
    const { songIds, listPlaylists } = await openLibrary(page, [
      CELLS,
      ENZYMES,
    ]);
    await openPlaylist(page, 'Biology');

    await chooseMenuItem(
      page,
      `Menu for ${CELLS.title}`,
      'Remove from playlist',
    );

    await expect(getRow(page, CELLS.title)).toBeHidden();
    await expect.poll(listPlaylists).toMatchObject([{ songIds: [songIds[1]] }]);
  });

  test('renames a playlist', async ({ page }) => {
    const { listPlaylists } = await openLibrary(page, [CELLS]);
    await openPlaylist(page, 'Biology');

    await chooseMenuItem(page, 'Playlist menu', 'Rename');
    await submitPlaylistName(page, 'Paper 1');

    await expect(page.getByRole('heading', { name: 'Paper 1' })).toBeVisible();
    await expect.poll(listPlaylists).toMatchObject([{ name: 'Paper 1' }]);
  });

  test('rolls back an edit that the server refuses', async ({ page }) => {
    await openLibrary(page, [CELLS]);
    await openPlaylist(page, 'Biology');
    await page.route(`${API_URL}/playlists/*`, route =>
      route.fulfill({ status: 500, json: { code: 'internal_error' } }),
    );

    await chooseMenuItem(page, 'Playlist menu', 'Rename');
    await submitPlaylistName(page, 'Paper 1');

    await expect(page.getByText('That change wasn’t saved')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Biology' })).toBeVisible();
  });

  test('deleting a playlist keeps its songs', async ({ page }) => {
    await openLibrary(page, [CELLS]);
    await openPlaylist(page, 'Biology');

    await chooseMenuItem(page, 'Playlist menu', 'Delete playlist');
    await getButton(page, 'Delete').click();

    await expect(page.getByText('No playlists yet')).toBeVisible();
    await page.getByRole('tab', { name: 'Library' }).click();
    await expect(getRow(page, CELLS.title)).toBeVisible();
  });

  test('skips songs that are not downloaded while offline', async ({
    page,
    context,
  }) => {
    await openLibrary(page, [CELLS, ENZYMES, OSMOSIS]);
    await openPlaylist(page, 'Biology');
    await chooseMenuItem(page, 'Playlist menu', 'Download all');
    await waitForDownloads(page);
    await chooseMenuItem(page, `Menu for ${ENZYMES.title}`, 'Remove download');
    await context.setOffline(true);
    await expect(getRow(page, ENZYMES.title)).toBeDisabled();

    await getButton(page, 'Play all').click();
    await getButton(page, 'Next').click();

    await expect(
      page.getByRole('heading', { name: OSMOSIS.title }),
    ).toBeVisible();
    await waitForPlayback(page);
  });
});
