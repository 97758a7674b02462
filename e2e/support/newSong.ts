import { expect, type Page } from '@playwright/test';
import exampleNotes from '../../src/features/newSong/exampleNotes.json';
import { getButton } from './locators';

export const GENERATION_TIMEOUT_MS = 150_000;
export const VALID_NOTES = exampleNotes.notes;
export const LONGEST_TITLE =
  'Coastal landforms: erosion, longshore drift, spits and the Holderness case study';

export function getField(page: Page, name: 'Title' | 'Notes') {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openNewSong(page: Page) {
  await getButton(page, 'New song').click();
  await expect(getField(page, 'Notes')).toBeVisible();
}

export async function fillSongForm(
  page: Page,
  { title = 'Cell structure', notes = VALID_NOTES } = {},
) {
  await getField(page, 'Title').fill(title);
  await page.getByLabel('Subject').selectOption('Biology');
  await getField(page, 'Notes').fill(notes);
}

/** Goes from the Library to the Generating screen. */
export async function generateSong(
  page: Page,
  fields?: Parameters<typeof fillSongForm>[1],
) {
  await openNewSong(page);
  await fillSongForm(page, fields);
  await getButton(page, 'Generate').click();
  await expect(getButton(page, 'Song options')).toBeVisible();
}

export async function importFile(
  page: Page,
  name: string,
  contents: string | Buffer,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import a file').click();
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents),
  });
}
