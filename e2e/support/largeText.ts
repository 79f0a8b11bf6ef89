import type { Page } from '@playwright/test';

/** Doubles the browser's font size, which the preview reads at launch as 200% text. */
export async function enableLargeText(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}
