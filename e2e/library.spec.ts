import { expect, test } from '@playwright/test';
import { API_URL } from '../dev/addresses';
import { signIn } from './support/account';
import { hideSong, seedSong } from './support/devApi';
import { getButton } from './support/locators';

test(
  'shows a new account the empty message and its quota',
  { tag: '@acceptance-02' },
  async ({ page }) => {
    await signIn(page);

    await expect(
      page.getByText('No songs yet – turn your first notes into a song.'),
    ).toBeVisible();
    await expect(page.getByText('3 of 3 left')).toBeVisible();
  },
);

test('finds a song by a word of its lyrics', async ({ page }) => {
  const email = await signIn(page);
  await seedSong(email, { title: 'Paper 1' });
  await seedSong(email, { title: 'Paper 2', status: 'failed' });
  await page.reload();

  await getButton(page, 'Search').click();
  await page.getByRole('textbox').fill('NUCLEUS');

  await expect(getButton(page, /^Paper/)).toHaveText([/Paper 1/]);
});

test('starts from the cache while the API is unreachable, then recovers', async ({
  page,
}) => {
  const email = await signIn(page);
  await seedSong(email, { title: 'Osmosis' });
  await page.reload();
  await expect(page.getByText('Osmosis')).toBeVisible();

  await page.route(`${API_URL}/**`, route => route.abort());
  await seedSong(email, { title: 'Enzymes' });
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByText('Osmosis')).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByText('Enzymes')).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeHidden();
});

test('offers no playback for a song that a moderator hid', async ({ page }) => {
  await hideSong(await seedSong(await signIn(page), { title: 'Osmosis' }));
  await page.reload();

  await getButton(page, /^Osmosis/).click();

  await expect(
    page.getByRole('heading', { name: 'Removed after review' }),
  ).toBeVisible();
  await expect(getButton(page, /^Play/)).toHaveCount(0);
});
