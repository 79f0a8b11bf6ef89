import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test as base } from './fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_MS = 300;
const CAPTURE_TIMEOUT_MS = 30_000;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

const themes = (['dark', 'light'] as const).filter(
  (theme) => theme === (process.env.THEME ?? theme),
);
const viewports = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
].filter(({ width }) => width === Number(process.env.WIDTH ?? width));

export interface CaptureOptions {
  savesImages: boolean;
}

type Capture = (name: string, options?: { isLandscape?: boolean }) => Promise<void>;

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The preview has no frames, so axe needs no second page to merge their results in.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    // These concern the preview's web page and keyboard, which a phone does not have.
    .disableRules(['scrollable-region-focusable', 'meta-viewport', 'aria-hidden-focus'])
    // A sheet under another is out of reach, and react-native-web takes its role away.
    .exclude('[aria-modal]:not([role])')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(-160)}`),
  );
}

/**
 * `capture(name)` runs axe on the screen as it is, in each theme. With `savesImages` it also
 * records the screen in each theme and width, under screenshots/<scenario file>/.
 */
export const test = base.extend<CaptureOptions & { capture: Capture }>({
  savesImages: [false, { option: true }],

  capture: async ({ page, savesImages, viewport, colorScheme }, use, testInfo) => {
    const directory = path.join(OUTPUT_DIRECTORY, path.parse(testInfo.file).name);
    await use(async (name, { isLandscape = false } = {}) => {
      // A scenario's time grows with its number of captures.
      testInfo.setTimeout(testInfo.timeout + CAPTURE_TIMEOUT_MS);
      for (const theme of themes) {
        await page.emulateMedia({ colorScheme: theme });
        await page.waitForTimeout(SETTLE_MS);
        expect.soft(await listViolations(page), `${name} in ${theme}`).toEqual([]);
        for (const size of savesImages ? viewports : []) {
          await page.setViewportSize(
            isLandscape ? { width: size.height, height: size.width } : size,
          );
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({ path: `${directory}/${name}-${theme}-${size.width}.png` });
        }
      }
      await page.emulateMedia({ colorScheme });
      if (viewport) await page.setViewportSize(viewport);
    });
  },
});

export { expect };
