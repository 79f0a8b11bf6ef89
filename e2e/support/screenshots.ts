import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test as base } from './fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_MS = 300;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

const themes = (['dark', 'light'] as const).filter(
  (theme) => theme === (process.env.THEME ?? theme),
);
const viewports = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
].filter(({ width }) => width === Number(process.env.WIDTH ?? width));

export interface CaptureOptions {
  captureMode: 'screenshot' | 'axe';
}

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // These concern the preview's web page and keyboard, which a phone does not have.
    .disableRules(['scrollable-region-focusable', 'meta-viewport', 'aria-hidden-focus'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(-160)}`),
  );
}

/**
 * `capture(name)` records the screen as it is, in each theme and width, under
 * screenshots/<scenario file>/. The accessibility project runs axe on it instead.
 */
export const test = base.extend<CaptureOptions & { capture: (name: string) => Promise<void> }>({
  captureMode: ['screenshot', { option: true }],

  capture: async ({ page, captureMode, viewport, colorScheme }, use, testInfo) => {
    const directory = path.join(OUTPUT_DIRECTORY, path.parse(testInfo.file).name);
    await use(async (name) => {
      for (const theme of themes) {
        await page.emulateMedia({ colorScheme: theme });
        if (captureMode === 'axe') {
          await page.waitForTimeout(SETTLE_MS);
          expect.soft(await listViolations(page), `${name} in ${theme}`).toEqual([]);
          continue;
        }
        for (const size of viewports) {
          await page.setViewportSize(size);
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
