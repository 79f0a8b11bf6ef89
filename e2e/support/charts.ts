import { expect, type Page } from '@playwright/test';

import type { DevServer, TestClient } from './devServer';
import type { PreviewApp } from './previewApp';

const LONG_PRESS_MS = 700;

export function getChart(page: Page) {
  return page.getByRole('img', { name: / chart, / });
}

/** From the Watchlist tab, opens the Quote screen of the search result titled `title`. */
export async function openQuote(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Search instruments' }).click();
  await page.getByRole('textbox', { name: 'Search instruments' }).fill(title);
  await page.getByText(title, { exact: true }).first().click();
}

export async function signInToChart(
  app: PreviewApp,
  page: Page,
  client: TestClient,
  title: string,
) {
  await app.signIn(client);
  await openQuote(page, title);
  await app.pressButton('Chart');
}

export async function selectChartType(app: PreviewApp, page: Page, name: string): Promise<void> {
  await app.pressButton('Chart type');
  await page.getByRole('radio', { name: new RegExp(`^\\W*${name}`) }).click();
  await expect(getChart(page)).toHaveAccessibleName(new RegExp(`^${name}`));
}

export async function addIndicator(app: PreviewApp, page: Page, name: string): Promise<void> {
  await app.pressButton('Indicators');
  await page.getByRole('textbox', { name: 'Search indicators' }).fill(name);
  await app.pressButton(`Add ${name}`);
}

/** Returns the page coordinates of a point given as fractions of the chart's size. */
export async function getChartPoint(page: Page, xFraction: number, yFraction: number) {
  const box = await getChart(page).boundingBox();
  if (!box) throw new Error('The chart is not visible.');
  return [box.x + box.width * xFraction, box.y + box.height * yFraction] as const;
}

export async function showCrosshair(page: Page, xFraction: number, yFraction: number) {
  await page.mouse.move(...(await getChartPoint(page, xFraction, yFraction)));
  await page.mouse.down();
  // Timed in the page: a busy page would otherwise get the release before the gesture's own timeout.
  await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), LONG_PRESS_MS);
  await page.mouse.up();
}

/** Creates a share with one candle, from 98 to 104, that closes at 100. */
export async function createTradedShare(server: DevServer, symbol: string): Promise<string> {
  const { token } = await server.createInstrument({ symbol, ltp: '100' });
  for (const price of ['101', '104', '98', '100']) await server.printTrade(token, price, 10);
  return token;
}

export async function findInstrument(client: TestClient, query: string) {
  const path = `/instruments?q=${encodeURIComponent(query)}`;
  return (await client.request<{ items: { token: string }[] }>('GET', path)).items[0]!;
}
