import { expect, type Page, test } from '@playwright/test';
import { completeSignIn } from './support/account';
import { CELLS, openLibrary } from './support/listening';
import { getButton } from './support/locators';
import { getAudioState, waitForPlayback } from './support/playback';
import { getDueBadge, revealAndAnswer } from './support/quiz';

async function openQuiz(page: Page) {
  const { callApi, email } = await openLibrary(page, [CELLS]);
  await getDueBadge(page).click();
  return {
    email,
    cards: await callApi('GET', '/quiz/cards'),
    countReviews: async () =>
      (await callApi('GET', '/quiz/reviews')).reviews.length,
  };
}

test.describe('quiz', { tag: '@study' }, () => {
  test('a card hides its key term until it is revealed', async ({ page }) => {
    const { cards } = await openQuiz(page);
    const keyWord = cards[0].words.find(word => word.isKeyTerm).text;
    await expect(page.getByTestId('quiz-card')).not.toContainText(keyWord);

    await getButton(page, 'Reveal').click();

    await expect(page.getByTestId('quiz-card')).toContainText(keyWord);
  });

  test('"Hear the line" stops at the end of the fact', async ({ page }) => {
    const { cards } = await openQuiz(page);
    await getButton(page, 'Reveal').click();

    await getButton(page, 'Hear the line').click();

    await waitForPlayback(page);
    await expect
      .poll(() => getAudioState(page))
      .toMatchObject({ isPlaying: false });
    const { positionMs } = await getAudioState(page);
    expect(Math.abs(positionMs - cards[0].endMs)).toBeLessThan(1000);
  });

  test('a remembered fact is no longer due', async ({ page }) => {
    const { cards } = await openQuiz(page);

    await revealAndAnswer(page, 'Got it');
    await revealAndAnswer(page, 'Not yet');
    await getButton(page, 'Close').click();

    await expect(getDueBadge(page)).toHaveText(
      `${cards.length - 1} facts due today`,
    );
  });

  test('offline answers reach the server after reconnecting', async ({
    page,
    context,
  }) => {
    const { countReviews } = await openQuiz(page);
    await context.setOffline(true);
    await revealAndAnswer(page, 'Got it');
    await revealAndAnswer(page, 'Not yet');

    await context.setOffline(false);

    await expect.poll(countReviews).toBe(2);
  });

  test('progress appears on a new phone', async ({ page, browser }) => {
    const { cards, countReviews, email } = await openQuiz(page);
    await revealAndAnswer(page, 'Got it');
    await expect.poll(countReviews).toBe(1);
    const newPhonePage = await browser.newPage();

    await newPhonePage.goto('/preview');
    await completeSignIn(newPhonePage, email);
    await newPhonePage.getByRole('tab', { name: 'Quiz' }).click();

    await expect(
      newPhonePage.getByText(`1 of ${cards.length} learned`),
    ).toBeVisible();
    await newPhonePage.close();
  });

  test('a removed card is no longer counted', async ({ page }) => {
    const { cards } = await openQuiz(page);

    await getButton(page, 'Remove card').click();
    await getButton(page, 'Remove').click();

    await expect(
      page.getByText(`Quiz · 1 of ${cards.length - 1}`),
    ).toBeVisible();
    await page.reload();
    await expect(getDueBadge(page)).toHaveText(
      `${cards.length - 1} facts due today`,
    );
  });
});
