import { expect, test } from '@playwright/test';
import { buildSong, buildSongDetail } from '../../jest/fixtures';
import { signIn } from '../support/account';
import { getButton } from '../support/locators';
import {
  generateSong,
  GENERATION_TIMEOUT_MS,
  LONGEST_TITLE,
} from '../support/newSong';
import { captureScreen } from '../support/screens';

const SONG_STATES = [
  { name: 'generating', status: 'composing', title: 'Cell structure' },
  { name: 'generating-queued', status: 'queued', title: LONGEST_TITLE },
  { name: 'generating-failed', status: 'failed', title: 'Cell structure' },
  { name: 'generating-removed', status: 'hidden', title: LONGEST_TITLE },
  {
    name: 'generating-blocked',
    status: 'blocked',
    blockReason: 'bullying',
    title: 'Cell structure',
  },
  {
    name: 'generating-self-harm',
    status: 'blocked',
    blockReason: 'self_harm',
    title: 'Cell structure',
  },
] as const;

for (const { name, ...song } of SONG_STATES) {
  test(name, async ({ page }) => {
    await signIn(page);
    // Routed rather than seeded: the worker would move an unfinished song on.
    await page.route('**/songs', route =>
      route.fulfill({ json: [buildSong(song)] }),
    );
    await page.route('**/songs/*', route =>
      route.fulfill({ json: buildSongDetail(song) }),
    );
    await page.reload();
    await page.getByText(song.title).click();
    await captureScreen(page, name);
  });
}

test('generating-ready', async ({ page }) => {
  await signIn(page);
  await generateSong(page);
  await expect(getButton(page, 'Play song')).toBeVisible({
    timeout: GENERATION_TIMEOUT_MS,
  });
  await captureScreen(page, 'generating-ready');
});
