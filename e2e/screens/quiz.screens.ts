import { expect, test } from '@playwright/test';
import { signIn } from '../support/account';
import { CELLS, getRow, openLibrary, WEIMAR } from '../support/listening';
import { getButton } from '../support/locators';
import { LONGEST_TITLE } from '../support/newSong';
import { revealAndAnswer } from '../support/quiz';
import { captureScreen } from '../support/screens';

test('the Quiz tab without songs', async ({ page }) => {
  await signIn(page);
  await page.getByRole('tab', { name: 'Quiz' }).click();
  await captureScreen(page, 'quiz-tab-empty');
});

test('a quiz round', async ({ page, context }) => {
  const { callApi, songIds } = await openLibrary(page, [
    CELLS,
    WEIMAR,
    { title: LONGEST_TITLE, subject: 'Geography' },
  ]);
  const cards = await callApi('GET', `/quiz/cards?songId=${songIds[0]}`);
  await page.getByRole('tab', { name: 'Quiz' }).click();
  await getRow(page, CELLS.title).click();
  await revealAndAnswer(page, 'Got it');
  await captureScreen(page, 'quiz-question');

  await getButton(page, 'Reveal').click();
  await captureScreen(page, 'quiz-answer');

  await context.setOffline(true);
  await getButton(page, 'Remove card').click();
  await getButton(page, 'Remove').click();
  await captureScreen(page, 'quiz-remove-offline');
  await getButton(page, 'Cancel').click();
  await context.setOffline(false);

  await getButton(page, 'Not yet').click();
  for (let index = 1; index < cards.length; index += 1) {
    await revealAndAnswer(page, 'Got it');
  }
  await expect(page.getByText('first time')).toBeVisible();
  await captureScreen(page, 'quiz-summary');

  await getButton(page, 'Done').click();
  await captureScreen(page, 'quiz-tab');
});
