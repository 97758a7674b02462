import { expect, test } from '@playwright/test';
import { API_URL } from '../dev/addresses';
import { hideSong } from './support/devApi';
import {
  CELLS,
  chooseMenuItem,
  chooseOption,
  ENZYMES,
  getRow,
  openLibrary,
  playSong,
} from './support/listening';
import { getButton } from './support/locators';
import {
  getAudioPosition,
  getAudioState,
  getLyricLine,
  tapSeekBar,
  waitForHighlight,
  waitForPlayback,
} from './support/playback';

test(
  'the highlight follows the audio, and tapping line 5 seeks to its start',
  { tag: '@acceptance-06' },
  async ({ page }) => {
    const { lines } = await (await openLibrary(page, [CELLS])).getSong();
    await playSong(page, CELLS.title);

    for (const { index, startMs, endMs } of lines.slice(0, 2)) {
      const positionMs = await waitForHighlight(page, index);
      expect(positionMs).toBeGreaterThan(startMs - 100);
      expect(positionMs).toBeLessThan(endMs);
    }

    await getButton(page, 'Pause').click();
    await getLyricLine(page, 4).click();
    expect(await waitForHighlight(page, 4)).toBeCloseTo(lines[4].startMs, -1);
  },
);

test.describe('player', { tag: '@player' }, () => {
  test('repeats one song', async ({ page }) => {
    await openLibrary(page, [ENZYMES, CELLS]);
    await playSong(page, CELLS.title);
    await getButton(page, 'Repeat: off').click();
    await getButton(page, 'Repeat: playlist').click();

    await tapSeekBar(page, 0.96);
    await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(20_000);

    await expect.poll(() => getAudioPosition(page)).toBeLessThan(20_000);
    await waitForPlayback(page);
    await expect(
      page.getByRole('heading', { name: CELLS.title }),
    ).toBeVisible();
  });

  test('plays the next song when one ends', async ({ page }) => {
    await openLibrary(page, [ENZYMES, CELLS]);
    await playSong(page, CELLS.title);

    await tapSeekBar(page, 0.99);

    await expect(
      page.getByRole('heading', { name: ENZYMES.title }),
    ).toBeVisible();
    await waitForPlayback(page);
  });

  test('keeps a slower speed, at the same pitch, for the next song', async ({
    page,
  }) => {
    await openLibrary(page, [ENZYMES, CELLS]);
    await playSong(page, CELLS.title);

    await getButton(page, 'Speed: 1×').click();
    await chooseOption(page, '0.75×');
    await getButton(page, 'Next').click();

    await waitForPlayback(page);
    expect(await getAudioState(page)).toMatchObject({
      playbackRate: 0.75,
      preservesPitch: true,
    });
  });

  test('scrolls to the current line after a seek', async ({ page }) => {
    const { lines } = await (await openLibrary(page, [CELLS])).getSong();
    await playSong(page, CELLS.title);
    await getButton(page, 'Pause').click();

    await tapSeekBar(page, 0.99);

    await expect(getLyricLine(page, lines.length - 1)).toBeInViewport();
    await expect(getButton(page, 'Back to current line')).toBeHidden();
  });

  test('offers a way back after a manual scroll', async ({ page }) => {
    await openLibrary(page, [CELLS]);
    await playSong(page, CELLS.title);
    await getButton(page, 'Pause').click();
    await getLyricLine(page, 0).click();
    await page.mouse.wheel(0, 600);
    await expect(getLyricLine(page, 0)).not.toBeInViewport();

    await getButton(page, 'Back to current line').click();

    await expect(getLyricLine(page, 0)).toBeInViewport();
  });

  test('Hide lyrics blanks a line until it is tapped', async ({ page }) => {
    const { lines } = await (await openLibrary(page, [CELLS])).getSong();
    await playSong(page, CELLS.title);
    await chooseOption(page, 'Hide lyrics');

    await getButton(page, 'Hidden line 1').click();

    await expect(getLyricLine(page, 0)).toHaveAccessibleName(lines[0].text);
    await expect(getButton(page, 'Hidden line 2')).toBeVisible();
  });

  test('the mini player pauses the song', async ({ page }) => {
    await openLibrary(page, [CELLS]);
    await playSong(page, CELLS.title);
    await getButton(page, 'Close').click();
    await waitForPlayback(page);

    await page.getByTestId('mini-player').getByLabel('Pause').click();

    expect((await getAudioState(page)).isPlaying).toBe(false);
  });

  test('renews a signed URL that expired during a pause', async ({ page }) => {
    const { lines } = await (await openLibrary(page, [CELLS])).getSong();
    await playSong(page, CELLS.title);
    await getButton(page, 'Pause').click();
    await getLyricLine(page, 3).click();
    await page.clock.setSystemTime(Date.now() + 20 * 60_000);

    const renewal = page.waitForResponse(`${API_URL}/songs/*/audio?*`);
    await getButton(page, 'Play').click();

    await renewal;
    await waitForPlayback(page);
    expect(await getAudioPosition(page)).toBeGreaterThan(lines[3].startMs);
  });

  test('does not play a song that was removed after review', async ({
    page,
  }) => {
    const { songIds } = await openLibrary(page, [CELLS]);
    await hideSong(songIds[0]);

    await getRow(page, CELLS.title).click();

    await expect(page.getByText('can’t be played or shared')).toBeVisible();
    await expect(page.locator('audio')).toHaveCount(0);
  });

  test('renames a song from its menu', async ({ page }) => {
    await openLibrary(page, [CELLS]);
    await playSong(page, CELLS.title);

    await chooseMenuItem(page, 'Song menu', 'Rename');
    await page.getByLabel('Song title').fill('Organelles');
    await getButton(page, 'Save').click();

    await expect(
      page.getByRole('heading', { name: 'Organelles' }),
    ).toBeVisible();
  });

  test('deleting the only song stops it and closes the player', async ({
    page,
  }) => {
    await openLibrary(page, [CELLS]);
    await playSong(page, CELLS.title);

    await chooseMenuItem(page, 'Song menu', 'Delete');
    await getButton(page, 'Delete song').click();

    await expect(page.getByText('No songs yet')).toBeVisible();
    await expect(page.locator('audio')).toHaveCount(0);
  });
});

test.describe('Fill the gaps', { tag: '@study' }, () => {
  test('switches to the gaps mix at the same position', async ({ page }) => {
    const { lines } = await (await openLibrary(page, [CELLS])).getSong();
    await playSong(page, CELLS.title);
    await getButton(page, 'Pause').click();
    await getLyricLine(page, 3).click();

    const response = page.waitForResponse(/audio\?mix=gaps/);
    await chooseOption(page, 'Fill the gaps');

    const { url } = await (await response).json();
    await expect
      .poll(() => getAudioState(page))
      .toMatchObject({
        source: url,
        positionMs: expect.closeTo(lines[3].startMs, -1),
      });
  });

  test('reveals a key term once it has passed', async ({ page }) => {
    const { lines } = await (await openLibrary(page, [CELLS])).getSong();
    const line = lines.find(
      ({ index, words }) => index > 1 && words.some(word => word.isKeyTerm),
    )!;
    await playSong(page, CELLS.title);
    await getButton(page, 'Pause').click();
    await getLyricLine(page, line.index).click();
    await chooseOption(page, 'Fill the gaps');
    await expect(getLyricLine(page, line.index)).toHaveAccessibleName(/blank/);

    await getButton(page, 'Play').click();

    await expect(getLyricLine(page, line.index)).toHaveAccessibleName(
      line.text,
    );
  });
});
