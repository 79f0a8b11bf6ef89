import { findInstrument, getChart } from '../support/charts';
import { enableLargeText } from '../support/largeText';
import { getSearchField } from '../support/markets';
import { test } from '../support/screenshots';
import { storeWatchlist } from '../support/watchlist';

test.use({ serverOptions: { seed: true } });
test.beforeEach(({ page }) => enableLargeText(page));

test('watchlist, quote, chart and option chain', async ({ app, page, server, capture }) => {
  const client = await server.createClient();
  const queries = ['hdfcbank', 'banknifty fut', 'gold'];
  const instruments = await Promise.all(queries.map((query) => findInstrument(client, query)));
  await storeWatchlist(page, client, instruments);
  await app.signIn(client);
  await page.getByTestId('watchlist-row').first().waitFor();
  await capture('watchlist');
  await app.pressButton('List options');
  await app.pressButton('Reorder or remove');
  await capture('watchlist-edit');
  await app.pressButton('Done');

  await app.pressButton(/^Search \d/);
  await getSearchField(page).fill('hdfcbank');
  await page
    .getByText(/^HDFCBANK \w+ FUT$/)
    .first()
    .waitFor();
  await capture('search');
  await app.pressButton(/^HDFCBANK NSE · HDFC/i);
  await capture('quote');
  await page.getByText('Lot · tick').scrollIntoViewIfNeeded();
  await capture('quote-figures');

  await app.pressButton('Chart');
  await getChart(page).waitFor();
  await capture('chart');
  await app.pressButton('Indicators');
  await capture('indicators');
  for (const name of ['Close', 'Back', 'Option chain']) await app.pressButton(name);
  await page.getByRole('group', { name: /^Spot price/ }).waitFor();
  await capture('option-chain');
  await page
    .getByRole('button', { name: / Call, / })
    .first()
    .click();
  await capture('option');
});

test('movers and scanner', async ({ app, page, server, capture }) => {
  await app.signIn(await server.createClient());
  await app.openTab('Markets');
  await page.getByTestId('mover-row').first().waitFor();
  await capture('movers');
  await page.getByRole('radio', { name: 'Scanner' }).click();
  await page.getByText('My scans').waitFor();
  await capture('scanner');

  await app.pressButton(/^New scan/);
  await page.getByLabel('Value 1', { exact: true }).fill('0.5');
  await capture('scan-editor');
  await app.pressButton('Run');
  await page.getByTestId('scan-match').first().waitFor();
  await capture('scan-results');
});
