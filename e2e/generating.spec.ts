import { expect, test } from '@playwright/test';
import { signIn } from './support/account';
import { getButton, getVisibleText } from './support/locators';
import {
  fillSongForm,
  generateSong,
  GENERATION_TIMEOUT_MS,
  getField,
  openNewSong,
  VALID_NOTES,
} from './support/newSong';

const expectAfterJob = expect.configure({ timeout: GENERATION_TIMEOUT_MS });

test.beforeEach(({ page }) => signIn(page));

test(
  'turns notes into a song in the Library and its subject playlist',
  { tag: '@acceptance-05' },
  async ({ page }) => {
    await openNewSong(page);
    await fillSongForm(page);
    await page.getByRole('radio', { name: 'Indie-pop' }).click();
    await page.getByRole('radio', { name: 'Standard' }).click();

    await getButton(page, 'Generate').click();

    await expectAfterJob(
      page.getByRole('listitem', { name: 'Ready, done' }),
    ).toBeVisible();
    await getButton(page, 'Close').click();
    await expect(
      getButton(page, /^Cell structure, Biology · Indie-pop · \d:\d\d, Ready/),
    ).toBeVisible();
    await expect(page.getByText('2 of 3 left')).toBeVisible();
    await page.getByRole('tab', { name: 'Playlists' }).click();
    await getButton(page, /^Biology/).click();
    await expect(getButton(page, /^Cell structure/)).toBeVisible();
  },
);

test(
  'blocks harmful notes with a reason, no audio and one song counted',
  { tag: '@acceptance-07' },
  async ({ page }) => {
    await generateSong(page, { notes: `${VALID_NOTES} [block:self_harm]` });

    await expectAfterJob(getVisibleText(page, 'Blocked')).toBeVisible();
    await expect(page.getByText('Self-harm')).toBeVisible();
    await expect(getButton(page, /^Play/)).toHaveCount(0);
    await expect(getVisibleText(page, '2 of 3 left')).toBeVisible();
  },
);

test(
  'shows a composer error as Failed with the quota unchanged',
  { tag: '@acceptance-08' },
  async ({ page }) => {
    await generateSong(page, { title: 'Cells [fail]' });

    await expectAfterJob(getVisibleText(page, 'Failed')).toBeVisible();
    await expect(getButton(page, 'Try again')).toBeEnabled();
    await expect(getVisibleText(page, '3 of 3 left')).toBeVisible();
  },
);

test('replaces a blocked song after its notes are edited', async ({ page }) => {
  const notes = `${VALID_NOTES} [block]`;
  await generateSong(page, { notes });

  await getButton(page, 'Edit notes').click({ timeout: GENERATION_TIMEOUT_MS });
  await expect(getField(page, 'Notes')).toHaveValue(notes);
  await getField(page, 'Title').fill('Cell parts');
  await getButton(page, 'Generate').click();
  await expect(getButton(page, 'Song options')).toBeVisible();
  await page.reload();

  await expect(getButton(page, /^Cell/)).toHaveText([/Cell parts/]);
});

test('follows the status by polling when the WebSocket is refused', async ({
  page,
}) => {
  await page.routeWebSocket('**/songs/status', socket => socket.close());
  await page.reload();

  await generateSong(page, { title: 'Cells [fail]' });

  await expectAfterJob(getButton(page, 'Try again')).toBeVisible();
});

test(
  'plays the song from its "Song ready" notification',
  { tag: '@player' },
  async ({ page }) => {
    await generateSong(page);
    await getButton(page, 'Back to library').click();

    await expectAfterJob
      .poll(() => page.evaluate('previewServices.notifier.shownNotifications'))
      .toMatchObject([{ title: 'Song ready' }]);
    await page.evaluate(
      'previewServices.notifier.pressNotification(previewServices.notifier.shownNotifications[0].songId)',
    );

    await expect(page.getByRole('radio', { name: 'Sing along' })).toBeVisible();
    await expect(getButton(page, 'Pause')).toBeVisible();
  },
);
