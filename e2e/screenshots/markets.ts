import type { Page } from '@playwright/test';

import { type DevServer, PIN, TRADING_DAY } from '../support/devServer';
import { addFromSearch, getSearchField } from '../support/markets';
import { createBasket } from '../support/orders';
import { expect, test } from '../support/screenshots';

const WATCHED_QUERIES = [
  ...['reliance', 'hdfcbank', 'nifty fut', 'nifty ce'],
  ...['infy', 'gold', 'usdinr fut', 'm&m'],
];

async function createSeededSession(server: DevServer, clientId: string) {
  const client = await server.createSession(clientId);
  await client.request('POST', '/auth/pin', { pin: PIN }).catch(() => undefined);
  return client;
}

const getRow = (page: Page, text: string) =>
  page.getByTestId('watchlist-row').filter({ hasText: text }).first();

test.describe('seeded market', () => {
  test.use({ serverOptions: { seed: true } });

  test('watchlist and quote', async ({ app, page, server, capture }) => {
    await app.signIn(await createSeededSession(server, 'SD1002'));
    await expect(page.getByText('Add instruments from Search')).toBeVisible();
    await capture('watchlist-empty');

    await app.pressButton('Search instruments');
    await capture('search-start');
    for (const query of WATCHED_QUERIES) await addFromSearch(page, query);
    await getSearchField(page).fill('reliance');
    await expect(page.getByText(/^RELIANCE \w+ FUT$/).first()).toBeVisible();
    await capture('search-results');
    await getSearchField(page).fill('qzxqzx');
    await expect(page.getByText('No match')).toBeVisible();
    await capture('search-no-match');
    await app.pressButton('Clear search');
    await capture('search-recent');
    await app.pressButton('Back');
    await expect(getRow(page, 'RELIANCE')).toContainText('%');
    await capture('watchlist');

    await getRow(page, 'RELIANCE').click();
    await expect(page.getByRole('img', { name: /price chart/ })).toBeVisible();
    await capture('quote');
    await app.pressButton('Change lists');
    await capture('quote-add-to-list');
    await app.pressButton('Done');
    await app.pressButton('Back');
    await getRow(page, 'GOLD').click();
    await capture('quote-future');
    await app.pressButton('Back');
    await app.pressButton(/^NIFTY 50/);
    await capture('quote-index');
    await app.pressButton('Back');

    await app.pressButton('Sort');
    await capture('watchlist-sort');
    await app.pressButton('Close');
    await app.pressButton('New list');
    await capture('watchlist-new-list');
    await app.pressButton('Close');
    await app.pressButton('List options');
    await capture('watchlist-menu');
    await app.pressButton('Reorder or remove');
    await page.getByRole('radio', { name: /^HDFCBANK/ }).click();
    await capture('watchlist-edit');
    await app.pressButton('Done');

    await page.context().setOffline(true);
    await expect(page.getByText(/You are offline/)).toBeVisible();
    await capture('watchlist-offline');
    await getRow(page, 'RELIANCE').click();
    await capture('quote-offline');
    await app.pressButton('Back');
    await app.pressButton(/^Search and add/);
    await getSearchField(page).fill('tata');
    await expect(page.getByText(/saved on this phone/)).toBeVisible();
    await capture('search-offline');
  });

  test('segment that is not enabled', async ({ app, page, server, capture }) => {
    await app.signIn(await server.createClient({ segments: ['EQ'] }));
    await app.pressButton('Search instruments');
    await addFromSearch(page, 'nifty ce');
    await app.pressButton('Back');
    await getRow(page, 'NIFTY').click();
    await expect(page.getByText(/not active on your account/)).toBeVisible();
    await capture('quote-segment-off');
  });

  test('search as a picker', async ({ app, page, server, capture }) => {
    const client = await server.createClient();
    await createBasket(client, 'Hedge', []);
    await app.signIn(client);
    await app.openOrderTool('Baskets');
    await app.pressButton(/^Hedge/);
    await app.pressButton('Add an order');
    await getSearchField(page).fill('nifty');
    await page
      .getByText(/^NIFTY \w+ FUT$/)
      .first()
      .waitFor();
    await capture('search-picker');
  });

  test('movers and scanner', async ({ app, page, server, capture }) => {
    await app.signIn(await server.createClient());
    await app.openTab('Markets');
    await page.getByTestId('mover-row').first().waitFor();
    await capture('movers');
    await app.pressButton('Segment: Equity');
    await capture('movers-segment');
    await page.getByRole('radio', { name: 'F&O' }).click();
    await page.getByRole('tab', { name: 'Value' }).click();
    await page.getByTestId('mover-row').first().waitFor();
    await capture('movers-value');

    await page.getByRole('radio', { name: 'Scanner' }).click();
    await app.pressButton(/^New scan/);
    await page.getByLabel('Scan name').fill('Strong and rising');
    await page.getByLabel('Value 1', { exact: true }).fill('0.5');
    await app.pressButton('Add condition');
    await app.pressButton(/^Field 2/);
    await capture('scan-fields');
    await page.getByRole('radio', { name: /^RSI/ }).click();
    await app.pressButton('Save scan');
    await capture('scan-editor-error');
    await page.getByLabel('Value 2', { exact: true }).fill('55');
    await capture('scan-editor');
    await app.pressButton('Save scan');
    await page.getByTestId('scan-match').first().waitFor();
    await capture('scan-results');
    await app.pressButton('Back');
    await capture('scanner');
    await app.pressButton(/^Lower circuit/);
    await expect(page.getByText('No matches right now')).toBeVisible();
    await capture('scan-no-matches');

    await app.pressButton('Back');
    await page.context().setOffline(true);
    await expect(page.getByText(/^Last updated/)).toBeVisible();
    await capture('scanner-offline');
    await app.pressButton(/^Strong and rising/);
    await capture('scan-results-offline');
    await app.pressButton('Edit scan');
    await app.pressButton('Delete scan');
    await capture('scan-delete');
    for (const name of ['Go back', 'Back', 'Back']) await app.pressButton(name);
    await page.getByRole('radio', { name: 'Movers' }).click();
    await page.getByTestId('mover-row').first().waitFor();
    await capture('movers-offline');
  });
});

test.describe('seeded market after the close', () => {
  test.use({ serverOptions: { seed: true, startTime: `${TRADING_DAY}T18:00:00+05:30` } });

  test('movers and scan results', async ({ app, page, server, capture }) => {
    await app.signIn(await server.createClient());
    await app.openTab('Markets');
    await page.getByTestId('mover-row').first().waitFor();
    await capture('movers-closed');
    await page.getByRole('radio', { name: 'Scanner' }).click();
    await app.pressButton(/^RSI above/);
    await page.getByRole('progressbar').waitFor({ state: 'detached' });
    await capture('scan-results-closed');
  });
});

test.describe('closed market', () => {
  test.use({ serverOptions: { startTime: `${TRADING_DAY}T18:00:00+05:30` } });

  test('long name and large price', async ({ app, page, server, capture }) => {
    const name = 'Maharashtra Scooters and Allied Industries Limited';
    await server.createInstrument({ symbol: 'MAHSCOOTERSLTD', name, ltp: '1234567.85' });
    await app.signIn(await server.createClient());
    await app.pressButton('Search instruments');
    await addFromSearch(page, 'mahscooter');
    await app.pressButton('Back');
    await expect(page.getByText('MARKET CLOSED')).toBeVisible();
    await capture('watchlist-closed');
    await getRow(page, 'MAHSCOOTERSLTD').click();
    await capture('quote-closed');
  });

  test('loading, failed and empty movers', async ({ app, page, server, capture }) => {
    await app.signIn(await server.createClient());
    await page.route('**/movers?*', () => undefined);
    await app.openTab('Markets');
    await capture('movers-loading');

    await page.route('**/movers?*', (route) => route.abort());
    await page.getByRole('tab', { name: 'Losers' }).click();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture('movers-error');

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await app.pressButton('Retry');
    await expect(page.getByText('No losers yet')).toBeVisible();
    await capture('movers-empty');
  });
});

test.describe('with its own clock', () => {
  test.use({ serverOptions: { isolated: true } });

  test('expired contract', async ({ app, page, server, capture }) => {
    const future = { segment: 'FO', instType: 'FUT', expiry: TRADING_DAY, lotSize: 50 };
    await server.createInstrument({ ...future, symbol: 'MARUTI', ltp: '12500' });
    const client = await server.createClient();
    await app.signIn(client);
    await app.pressButton('Search instruments');
    await addFromSearch(page, 'maruti fut');
    await page.getByText('1 / 50').last().waitFor();

    await server.setClock('2027-01-13T11:00:00+05:30');
    await app.signIn(await server.createSession(client.clientId));
    await expect(page.getByText('EXPIRED')).toBeVisible();
    await capture('watchlist-expired');
    await getRow(page, 'MARUTI').click();
    await capture('quote-expired');
  });
});
