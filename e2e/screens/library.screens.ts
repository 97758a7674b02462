import { expect, type Page, test } from '@playwright/test';
import { API_URL } from '../../dev/addresses';
import { buildSong } from '../../jest/fixtures';
import { completeSignIn, signIn } from '../support/account';
import { seedSong } from '../support/devApi';
import { getButton } from '../support/locators';
import { LONGEST_TITLE } from '../support/newSong';
import { captureScreen } from '../support/screens';

const OLDEST_FIRST_SONGS = [
  { title: LONGEST_TITLE, subject: 'Geography', genre: 'acoustic' },
  { title: 'Circle theorems', subject: 'Maths', genre: 'rap' },
  { title: 'Macbeth: ambition', subject: 'English Literature', genre: 'pop' },
  {
    title: 'Forces and motion',
    subject: 'Physics',
    genre: 'rock',
    status: 'failed',
  },
  { title: 'Weimar Germany', subject: 'History', genre: 'drill' },
  { title: 'Cell structure', subject: 'Biology', genre: 'indie_pop' },
  {
    title: 'Electrolysis',
    subject: 'Chemistry',
    genre: 'trap',
    status: 'composing',
  },
];

async function openFullLibrary(page: Page) {
  const email = await signIn(page);
  for (const song of OLDEST_FIRST_SONGS) {
    await seedSong(email, song);
  }
  await page.reload();
  await expect(page.getByText('Electrolysis')).toBeVisible();
}

test('empty library', async ({ page }) => {
  await signIn(page);
  await captureScreen(page, 'library-empty');
});

test('library', async ({ page, context }) => {
  await openFullLibrary(page);
  await captureScreen(page, 'library');

  await context.setOffline(true);
  await captureScreen(page, 'library-offline');
});

test('search', async ({ page }) => {
  await openFullLibrary(page);
  await getButton(page, 'Search').click();
  await captureScreen(page, 'search');

  await page.getByRole('textbox').fill('for');
  await captureScreen(page, 'search-results');

  await page.getByRole('textbox').fill('volcano');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'search-no-results');
});

test('slow library', async ({ page }) => {
  await page.route(`${API_URL}/songs`, () => {});
  await page.goto('/preview');
  await completeSignIn(page);
  await captureScreen(page, 'library-loading');
  await captureScreen(page, 'library-slow');

  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'library-error');
});

test('rendering error', async ({ page }) => {
  await signIn(page);
  const malformedSong = { ...buildSong(), title: {} };
  await page.route(`${API_URL}/songs`, route =>
    route.fulfill({ json: [malformedSong] }),
  );
  await page.reload();
  await expect(getButton(page, 'Back to Earmark')).toBeVisible();
  await captureScreen(page, 'rendering-error');
});
