import { expect, type Page } from '@playwright/test';
import { getButton } from './locators';
import { getLyricLine } from './playback';

const LONG_PRESS_DURATION_MS = 1200;

/** Goes from the Player to the notes behind its song. */
export async function openSources(page: Page) {
  await getButton(page, 'Song menu').click();
  await getButton(page, /from your notes/).click();
}

export async function openLyricSource(page: Page, lineIndex: number) {
  await getButton(page, 'Pause').click();
  await getLyricLine(page, lineIndex).click({ delay: LONG_PRESS_DURATION_MS });
  await expect(page.getByTestId('lyric-source')).toBeVisible();
}
