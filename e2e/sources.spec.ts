import { expect, test } from '@playwright/test';
import { CELLS, openLibrary, playSong } from './support/listening';
import { getButton } from './support/locators';
import { getField } from './support/newSong';
import { openLyricSource, openSources } from './support/sources';

test.describe('check against my notes', { tag: '@study' }, () => {
  test('the song menu opens the notes with their coverage', async ({
    page,
  }) => {
    const { getSong } = await openLibrary(page, [CELLS]);
    const { coveredFactCount, factCount } = await getSong();
    await playSong(page, CELLS.title);

    await openSources(page);

    await expect(
      page.getByText(`${coveredFactCount} of ${factCount} facts in this song`),
    ).toBeVisible();
  });

  test('a long press on a lyric shows its source', async ({ page }) => {
    const { callApi, songIds } = await openLibrary(page, [CELLS]);
    const notes = await callApi('GET', `/songs/${songIds[0]}/notes`);
    const { lineIndex, spans } = notes.lines.find(
      line => line.spans.length > 0,
    );
    await playSong(page, CELLS.title);

    await openLyricSource(page, lineIndex);

    await expect(
      page.getByTestId('lyric-source').getByTestId('sung-passage').first(),
    ).toContainText(notes.text.slice(spans[0].start, spans[0].end));
  });

  test('"Make a song from the rest" fills New song', async ({ page }) => {
    const { callApi, songIds } = await openLibrary(page, [CELLS]);
    const notes = await callApi('GET', `/songs/${songIds[0]}/notes`);
    await playSong(page, CELLS.title);
    await openSources(page);

    await getButton(page, 'Make a song from the rest').click();

    await expect(getField(page, 'Notes')).toHaveValue(notes.remainingNotes);
  });
});
