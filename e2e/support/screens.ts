import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

// The last entry of each list is the default, so a capture leaves the page as it found it.
const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const TRANSITION_DURATION_MS = 400;

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** Saves the current screen in both themes and sizes, and checks its accessibility. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: `screenshots/${name}-${colorScheme}-${viewport.width}.png`,
      });
    }
    expect
      .soft(await findSeriousViolations(page), `${name}, ${colorScheme}`)
      .toEqual([]);
  }
}
