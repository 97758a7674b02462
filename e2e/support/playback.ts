import { expect, type Page } from '@playwright/test';

/** Reads the element through which react-native-audio-api plays in the preview. */
export function getAudioState(page: Page) {
  return page.locator('audio').evaluate((audio: HTMLAudioElement) => ({
    positionMs: audio.currentTime * 1000,
    durationMs: audio.duration * 1000,
    isPlaying: !audio.paused,
    source: audio.currentSrc,
    playbackRate: audio.playbackRate,
    preservesPitch: audio.preservesPitch,
  }));
}

export async function getAudioPosition(page: Page): Promise<number> {
  return (await getAudioState(page)).positionMs;
}

/** Resolves once the audio position is advancing. */
export async function waitForPlayback(page: Page) {
  await expect(async () => {
    const { isPlaying, positionMs } = await getAudioState(page);
    expect(isPlaying).toBe(true);
    await page.waitForTimeout(150);
    expect(await getAudioPosition(page)).toBeGreaterThan(positionMs);
  }).toPass({ timeout: 60_000 });
}

export function getLyricLine(page: Page, lineIndex: number) {
  return page.getByTestId(`lyric-line-${lineIndex}`);
}

/** Resolves with the audio position in the first frame that shows the line's highlight. */
export async function waitForHighlight(page: Page, lineIndex: number) {
  const position = await page.waitForFunction(selector => {
    const highlight = document.querySelector<HTMLElement>(selector);
    const audio = document.querySelector('audio');
    return highlight?.style.opacity === '1' && audio!.currentTime * 1000;
  }, `[data-testid="lyric-line-${lineIndex}"] [data-testid="word-highlight"]`);
  return position.jsonValue();
}

/** `fraction` is from 0 to 1. */
export async function tapSeekBar(page: Page, fraction: number) {
  const seekBar = page.getByRole('slider', { name: 'Song position' });
  const { width } = (await seekBar.boundingBox())!;
  await seekBar.click({ position: { x: width * fraction, y: 16 } });
}
