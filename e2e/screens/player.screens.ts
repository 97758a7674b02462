import { expect, type Page, test } from '@playwright/test';
import { API_URL } from '../../dev/addresses';
import type { SongDetail } from '../../src/api/generated';
import { hideSong, setTier } from '../support/devApi';
import {
  CELLS,
  chooseMenuItem,
  chooseOption,
  getRow,
  openLibrary,
  playSong,
  WEIMAR,
} from '../support/listening';
import { getButton } from '../support/locators';
import { LONGEST_TITLE } from '../support/newSong';
import { getLyricLine, tapSeekBar } from '../support/playback';
import { captureScreen } from '../support/screens';

async function pauseInsideLine(
  page: Page,
  song: SongDetail,
  lineIndex: number,
) {
  await getButton(page, 'Pause').click();
  const { words } = song.lines[lineIndex];
  const middleWord = words[Math.ceil(words.length / 2)];
  await tapSeekBar(page, middleWord.startMs / song.durationMs!);
}

test('player modes', async ({ page }) => {
  const { getSong } = await openLibrary(page, [WEIMAR, CELLS]);
  await playSong(page, CELLS.title);
  await pauseInsideLine(page, await getSong(), 5);
  await captureScreen(page, 'player');
  await chooseOption(page, 'Fill the gaps');
  await captureScreen(page, 'player-gaps');
  await chooseOption(page, 'Hide lyrics');
  await getLyricLine(page, 6).click();
  await getButton(page, 'Repeat: off').click();
  await captureScreen(page, 'player-hidden-lyrics');
  await chooseOption(page, 'Sing along');
  await page.getByTestId('lyrics').hover();
  await page.mouse.wheel(0, 300);
  await captureScreen(page, 'player-scrolled');
  await getButton(page, 'Speed: 1×').click();
  await captureScreen(page, 'player-speed');
  await chooseOption(page, '1.25×');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'mini-player');
});

test('song menu with the longest title', async ({ page }) => {
  const { email, songIds, callApi } = await openLibrary(page, [
    CELLS,
    {
      title: LONGEST_TITLE,
      subject: 'SAT Reading and Writing',
      genre: 'musical_theatre',
    },
  ]);
  await setTier(email, 'pro');
  await callApi('POST', `/songs/${songIds[1]}/share`);
  await page.reload();
  await playSong(page, LONGEST_TITLE);
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'player-long-title');
  await getButton(page, 'Song menu').click();
  await captureScreen(page, 'song-menu');
  await getButton(page, 'Add to playlist').click();
  await expect(getButton(page, 'New playlist')).toBeVisible();
  await captureScreen(page, 'song-menu-add-to-playlist');
  await page.keyboard.press('Escape');
  await chooseMenuItem(page, 'Song menu', 'Rename');
  await captureScreen(page, 'song-menu-rename');
  await getButton(page, 'Cancel').click();
  await chooseMenuItem(page, 'Song menu', 'Delete');
  await captureScreen(page, 'song-menu-delete');
  await getButton(page, 'Cancel').click();
  await page.context().setOffline(true);
  await getButton(page, 'Song menu').click();
  await captureScreen(page, 'song-menu-offline');
});

test('player failures', async ({ page }) => {
  const { songIds } = await openLibrary(page, [CELLS]);
  const songRoutes = new RegExp(`${API_URL}/songs/${songIds[0]}`);
  await page.route(songRoutes, () => {});
  await getRow(page, CELLS.title).click();
  await captureScreen(page, 'player-loading');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'player-timeout');
  await page.unroute(songRoutes);
  await page.context().setOffline(true);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'player-offline');
  await hideSong(songIds[0]);
  await page.context().setOffline(false);
  await expect(getButton(page, 'Ask us about it')).toBeVisible();
  await captureScreen(page, 'player-removed');
});
