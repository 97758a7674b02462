import type { Page } from '@playwright/test';
import { getButton } from './locators';

export function getDueBadge(page: Page) {
  return getButton(page, /facts? due/);
}

export async function revealAndAnswer(page: Page, label: 'Got it' | 'Not yet') {
  await getButton(page, 'Reveal').click();
  await getButton(page, label).click();
}
