import { type Browser, expect, type Page } from '@playwright/test';

import { completeSignIn } from './account';
import { CELLS, getRow } from './listening';
import { getButton } from './locators';

const LONG_PRESS_DURATION_MS = 1000;

export async function openSongMenu(page: Page, title = CELLS.title) {
  await getRow(page, title).click({ delay: LONG_PRESS_DURATION_MS });
}

export async function chooseSongAction(
  page: Page,
  action: string,
  title = CELLS.title,
) {
  await openSongMenu(page, title);
  await getButton(page, action).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Returns the path of the link that the preview's share sheet shows. */
export async function shareSong(page: Page, title = CELLS.title) {
  const sharedUrl = page.waitForEvent('dialog').then(async dialog => {
    await dialog.dismiss();
    return dialog.defaultValue();
  });
  await chooseSongAction(page, 'Share', title);
  return new URL(await sharedUrl).pathname;
}

/** Opens the link on a second phone, signed out, and signs in to a new account. */
export async function openLinkAsFriend(browser: Browser, linkPath: string) {
  const page = await browser.newPage();
  await page.goto(linkPath);
  await completeSignIn(page);
  return page;
}
