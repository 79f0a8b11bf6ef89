import type { Page } from '@playwright/test';

import { type DevServer, TRADING_DAY } from './support/devServer';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/previewApp';
import { storeWatchlist } from './support/watchlist';

const getBanner = (page: Page) => page.getByText(/^You are offline\. Prices as of/);

/** Signs in with one share in the watchlist, whose previous close is 200. */
async function watchShare(app: PreviewApp, page: Page, server: DevServer) {
  const share = await server.createInstrument({ ltp: '200' });
  const client = await server.createClient();
  await storeWatchlist(page, client, [share]);
  await app.signIn(client);
  const row = page.getByTestId('watchlist-row');
  await expect(row).toContainText('200.00');
  return { share, client, row };
}

test('Acceptance check 9: Offline blocking', async ({ app, page, server, context }) => {
  const { share, row } = await watchShare(app, page, server);
  await row.click();
  await expect(page.getByRole('heading', { name: share.symbol })).toBeVisible();

  await context.setOffline(true);

  await expect(getBanner(page)).toBeVisible();
  await app.pressButton('Buy');
  await expect(page.getByText('You are offline. Orders work again')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Confirm/ })).toHaveCount(0);
});

test('after a gap, the watchlist shows the price that traded during it', async ({
  app,
  page,
  server,
  context,
}) => {
  const { share, row } = await watchShare(app, page, server);
  await context.setOffline(true);
  await expect(getBanner(page)).toBeVisible();
  await server.printTrade(share.token, '207.5');

  await context.setOffline(false);

  await expect(row).toContainText('207.50');
  await expect(getBanner(page)).toBeHidden();
});

test('a session that ends elsewhere returns the app to sign-in', async ({ app, page, server }) => {
  const { client } = await watchShare(app, page, server);

  await client.request('POST', '/auth/sign-out');

  await expect(page.getByLabel('Client ID')).toBeVisible();
});

test.describe('on a phone in UTC whose clock is 10 minutes fast', () => {
  test.use({ timezoneId: 'UTC', serverOptions: { isolated: true } });

  test('worked case: it shows IST, live quotes and no AMO', async ({ app, page, server }) => {
    await page.clock.setFixedTime(`${TRADING_DAY}T11:10:00+05:30`);
    const { row } = await watchShare(app, page, server);
    await expect(page.getByText('LIVE', { exact: true })).toBeVisible();

    await row.click();
    await expect(page.getByText(/Last trade 11:0\d/)).toBeVisible();
    await app.pressButton('Buy');

    await expect(page.getByRole('radio', { name: 'AMO' })).toBeDisabled();
  });
});

test.describe('with its own clock', () => {
  test.use({ serverOptions: { isolated: true } });

  test('worked case: after the close, the change is against the previous close', async ({
    app,
    page,
    server,
  }) => {
    const { share, row } = await watchShare(app, page, server);
    await server.printTrade(share.token, '204');

    await server.setClock(`${TRADING_DAY}T18:00:00+05:30`);

    await expect(page.getByText('MARKET CLOSED')).toBeVisible();
    await expect(row).toContainText('+4.00 (+2.00%)');
  });
});
