import { expect, type Page, test } from '@playwright/test';

import { hideSong } from './support/devApi';
import {
  CELLS,
  chooseOption,
  getRow,
  openLibrary,
  playSong,
} from './support/listening';
import { getButton, getVisibleText } from './support/locators';
import { getLyricLine, waitForPlayback } from './support/playback';
import {
  chooseSongAction,
  openLinkAsFriend,
  shareSong,
} from './support/sharing';

const UNAVAILABLE_MESSAGE = 'This song is no longer available';

let songId: string;
let linkPath: string;
let friendPage: Page;

async function saveCopy() {
  await getButton(friendPage, 'Save to my library').click();
  await getButton(friendPage, 'Open my library').click();
}

test.beforeEach(async ({ page, browser }) => {
  [songId] = (await openLibrary(page, [CELLS])).songIds;
  linkPath = await shareSong(page);
  friendPage = await openLinkAsFriend(browser, linkPath);
});

test.afterEach(() => friendPage.close());

test(
  'a friend hears and saves a shared song until its link is revoked',
  { tag: '@acceptance-11' },
  async ({ page }) => {
    await waitForPlayback(friendPage);
    await expect(getLyricLine(friendPage, 0)).toBeVisible();

    await saveCopy();
    await expect(getRow(friendPage, CELLS.title)).toBeVisible();
    await expect(getVisibleText(friendPage, '3 of 3 left')).toBeVisible();

    await chooseSongAction(page, 'Revoke link');
    await expect(page.getByText('Link revoked')).toBeVisible();
    await friendPage.goto(linkPath);
    await expect(friendPage.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  },
);

test('a friend reports a shared song', { tag: '@safety' }, async () => {
  await getButton(friendPage, 'Report').click();
  await chooseOption(friendPage, 'Offensive lyrics');
  await getButton(friendPage, 'Send report').click();

  await expect(friendPage.getByText('Report received')).toBeVisible();
});

test(
  'hiding a song removes it, its copy and its link',
  { tag: '@safety' },
  async ({ page }) => {
    await saveCopy();

    await hideSong(songId);

    for (const libraryPage of [page, friendPage]) {
      await libraryPage.goto('/preview');
      await expect(
        getVisibleText(libraryPage, 'Removed after review'),
      ).toBeVisible();
    }
    await friendPage.goto(linkPath);
    await expect(friendPage.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  },
);

test(
  'a saved copy plays after the owner deletes their account',
  { tag: '@safety' },
  async ({ page }) => {
    await saveCopy();

    await getButton(page, 'Settings').click();
    await getButton(page, 'Delete account').click();
    await getButton(page, 'Delete for good').click();
    await expect(page.getByLabel('Born in')).toBeVisible();

    await friendPage.goto('/preview');
    await playSong(friendPage, CELLS.title);
  },
);
