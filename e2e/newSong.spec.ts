import { expect, test } from '@playwright/test';
import { API_URL } from '../dev/addresses';
import { signIn } from './support/account';
import { setUsedQuota } from './support/devApi';
import { getButton, getVisibleText } from './support/locators';
import {
  fillSongForm,
  getField,
  importFile,
  openNewSong,
  VALID_NOTES,
} from './support/newSong';

let email: string;

test.beforeEach(async ({ page }) => {
  email = await signIn(page);
});

test(
  'enables Generate at 40 characters of notes',
  { tag: '@acceptance-03' },
  async ({ page }) => {
    await openNewSong(page);

    await fillSongForm(page, {
      notes: 'Mitochondria release energy in the cell',
    });
    await expect(page.getByText('39 / 4,000')).toBeVisible();
    await expect(page.getByRole('alert')).toContainText(
      'At least 40 characters',
    );
    await expect(getButton(page, 'Generate')).toBeDisabled();

    await getField(page, 'Notes').press('.');
    await expect(page.getByText('40 / 4,000')).toBeVisible();
    await expect(getButton(page, 'Generate')).toBeEnabled();
  },
);

test(
  'disables Generate and shows the reset time when no quota is left',
  { tag: '@acceptance-09' },
  async ({ page }) => {
    await setUsedQuota(email, 3);

    await openNewSong(page);
    await fillSongForm(page);

    await expect(
      getVisibleText(page, '0 of 3 left · Resets at midnight'),
    ).toBeVisible();
    await expect(getButton(page, 'Generate')).toBeDisabled();
  },
);

test('keeps the draft across a restart', async ({ page }) => {
  await openNewSong(page);
  await fillSongForm(page);

  await page.reload();
  await openNewSong(page);

  await expect(getField(page, 'Title')).toHaveValue('Cell structure');
  await expect(getField(page, 'Notes')).toHaveValue(VALID_NOTES);
});

test('makes one song when Generate is pressed again after a lost response', async ({
  page,
}) => {
  await openNewSong(page);
  await fillSongForm(page, { notes: `${VALID_NOTES} [block]` });
  await page.route(
    `${API_URL}/songs`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getButton(page, 'Generate').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await getButton(page, 'Generate').click();
  await expect(getButton(page, 'Edit notes')).toBeVisible();
  await page.reload();

  await expect(getButton(page, /^Cell structure/)).toHaveCount(1);
  await expect(page.getByText('2 of 3 left')).toBeVisible();
});

test(
  'says beforehand that long notes will not all fit',
  { tag: '@study' },
  async ({ page }) => {
    const facts = Array.from(
      { length: 80 },
      (_, index) => `The square of ${index + 11} is ${(index + 11) ** 2}.`,
    );
    await openNewSong(page);

    await fillSongForm(page, { notes: facts.join('\n') });

    await expect(
      page.getByText(/About \d+ of your 80 facts will fit/),
    ).toBeVisible();
  },
);

test.describe('import', { tag: '@study' }, () => {
  test.beforeEach(({ page }) => openNewSong(page));

  test('fills the title and notes from a Markdown file', async ({ page }) => {
    const notes =
      '# Osmosis\n- Water moves across a membrane\n- It needs no energy';

    await importFile(page, 'Osmosis_notes.md', notes);

    await expect(getField(page, 'Notes')).toHaveValue(notes);
    await expect(getField(page, 'Title')).toHaveValue('Osmosis notes');
  });

  test('fills the notes from a PDF', async ({ page, context }) => {
    const notes = 'Osmosis is the movement of water across a membrane.';
    const documentPage = await context.newPage();
    await documentPage.setContent(`<p>${notes}</p>`);
    const pdf = await documentPage.pdf();
    await documentPage.close();

    await importFile(page, 'osmosis.pdf', pdf);

    await expect(getField(page, 'Notes')).toHaveValue(notes);
  });

  test('shows text over the limit whole', async ({ page }) => {
    const notes = 'Ribosomes make protein.\n'.repeat(200).trim();

    await importFile(page, 'cells.txt', notes);

    await expect(getField(page, 'Notes')).toHaveValue(notes);
    await expect(page.getByRole('alert')).toContainText(
      '799 characters too many',
    );
  });

  test('names the cause of a failure and keeps the draft', async ({ page }) => {
    await fillSongForm(page);

    await importFile(page, 'cells.docx', 'not a ZIP archive');

    await expect(page.getByRole('alert')).toContainText('That file is damaged');
    await expect(getField(page, 'Notes')).toHaveValue(VALID_NOTES);
  });
});
