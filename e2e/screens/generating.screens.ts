import { expect, test } from '@playwright/test';
import { signIn } from '../support/account';
import { seedSong } from '../support/devApi';
import { getButton } from '../support/locators';
import {
  generateSong,
  GENERATION_TIMEOUT_MS,
  LONGEST_TITLE,
} from '../support/newSong';
import { captureScreen } from '../support/screens';

const SEEDED_STATES = [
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
];

for (const { name, ...song } of SEEDED_STATES) {
  test(name, async ({ page }) => {
    await seedSong(await signIn(page), {
      ...song,
      subject: 'Biology',
      genre: 'indie_pop',
    });
    // Freezes the status: the worker adopts a seeded song that is unfinished.
    await page.routeWebSocket('**/songs/status', () => {});
    await page.route('**/songs/*', () => {});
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
