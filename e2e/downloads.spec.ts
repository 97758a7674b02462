import { expect, type Page, test } from '@playwright/test';
import { API_URL } from '../dev/addresses';
import {
  CELLS,
  chooseOption,
  getRow,
  openLibrary,
  playSong,
  waitForDownloads,
} from './support/listening';
import { getButton } from './support/locators';
import {
  getAudioState,
  waitForHighlight,
  waitForPlayback,
} from './support/playback';

/** Uses the Library's long-press menu, so the song is never opened online. */
async function requestDownload(page: Page) {
  await openLibrary(page, [CELLS]);
  await getRow(page, CELLS.title).click({ delay: 1000 });
  await getButton(page, 'Download for offline').click();
}

test(
  'a downloaded song plays with lyrics in airplane mode, where New song shows the offline notice',
  { tag: '@acceptance-12' },
  async ({ page, context }) => {
    await requestDownload(page);
    await waitForDownloads(page);
    await context.setOffline(true);

    await playSong(page, CELLS.title);
    await waitForHighlight(page, 1);

    await getButton(page, 'Close').click();
    await getButton(page, 'New song').click();
    await expect(getButton(page, 'Generate')).toBeDisabled();
    await expect(
      page.getByText('You’re offline').filter({ visible: true }).first(),
    ).toBeVisible();
  },
);

test(
  'a download plays after a cold start without the server',
  { tag: '@player' },
  async ({ page }) => {
    await requestDownload(page);
    await waitForDownloads(page);
    await expect(page.getByRole('alert')).toBeHidden();

    await page.route(`${API_URL}/**`, route => route.abort());
    await page.reload();

    await playSong(page, CELLS.title);
    expect(await waitForHighlight(page, 1)).toBeGreaterThan(0);
  },
);

test(
  'an interrupted download leaves no entry',
  { tag: '@player' },
  async ({ page }) => {
    await page.route(`${API_URL}/media/**`, route => route.abort());

    await requestDownload(page);

    await expect(page.getByText('The download didn’t finish')).toBeVisible();
    await expect(getRow(page, CELLS.title)).not.toHaveAccessibleName(
      /Downloaded/,
    );
  },
);

test(
  'a download includes the gaps mix',
  { tag: '@study' },
  async ({ page, context }) => {
    await requestDownload(page);
    await waitForDownloads(page);
    await context.setOffline(true);
    await playSong(page, CELLS.title);
    const { source: fullMixSource } = await getAudioState(page);

    await chooseOption(page, 'Fill the gaps');

    await expect
      .poll(() => getAudioState(page))
      .not.toMatchObject({ source: fullMixSource });
    await waitForPlayback(page);
  },
);
