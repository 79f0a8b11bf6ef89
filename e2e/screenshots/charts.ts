import {
  addIndicator,
  findInstrument,
  getChart,
  getChartPoint,
  openQuote,
  selectChartType,
  showCrosshair,
  signInToChart,
} from '../support/charts';
import { TRADING_DAY } from '../support/devServer';
import { disconnectServer } from '../support/markets';
import { placeOrder } from '../support/orders';
import { expect, test } from '../support/screenshots';

test.describe('with the market open', () => {
  test.use({ serverOptions: { seed: true } });

  test('chart', async ({ app, page, server, capture }) => {
    test.slow();
    const client = await server.createClient();
    const { token } = await findInstrument(client, 'RELIANCE');
    const { id } = await placeOrder(client, token, { side: 'BUY', qty: 50, orderType: 'MARKET' });
    const getFillPrice = async () =>
      Number((await client.request<{ avgPrice: string | null }>('GET', `/orders/${id}`)).avgPrice);
    await expect.poll(getFillPrice).toBeGreaterThan(0);
    await placeOrder(client, token, {
      side: 'SELL',
      qty: 50,
      orderType: 'SLM',
      trigger: String(Math.round((await getFillPrice()) * 0.994)),
    });

    await signInToChart(app, page, client, 'RELIANCE');
    await addIndicator(app, page, 'Exponential Moving Average');
    await addIndicator(app, page, 'Relative Strength Index');
    await capture('chart');

    await showCrosshair(page, 0.45, 0.4);
    await page.getByRole('button', { name: /^Buy at/ }).waitFor();
    await capture('crosshair');
    await page.mouse.click(...(await getChartPoint(page, 0.2, 0.3)));

    await app.pressButton('Indicators');
    await capture('indicators');
    await page.getByRole('textbox', { name: 'Search indicators' }).fill('zzz');
    await capture('indicators-no-match');
    await page.getByRole('textbox', { name: 'Search indicators' }).clear();
    await app.pressButton('Edit RSI 14');
    await page.getByLabel('Period').fill('900');
    await capture('parameters');
    await page.getByLabel('Period').fill('14');
    await app.pressButton('Save');
    await app.pressButton('Close');

    await app.pressButton('Chart type');
    await capture('chart-types');
    await app.pressButton('Close');

    await page.context().setOffline(true);
    await page.getByRole('radio', { name: '1W' }).click();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture('error');
    await page.getByRole('radio', { name: '5m', exact: true }).click();

    // Only the server stays unreachable, so that the app can restart with nothing in memory.
    await page.context().setOffline(false);
    await disconnectServer(page, server);
    await app.relaunch();
    await openQuote(page, 'RELIANCE');
    await app.pressButton('Chart');
    await getChart(page).waitFor();
    await page.getByText(/^You are offline/).waitFor();
    await capture('offline');
  });

  test('five indicators', async ({ app, page, server, capture }) => {
    test.slow();
    await signInToChart(app, page, await server.createClient(), 'INFY');
    await page.getByRole('radio', { name: '1D' }).click();
    await selectChartType(app, page, 'Heikin-Ashi');
    for (const name of [
      'Ichimoku Cloud',
      'Supertrend',
      'Volume Profile',
      'Moving Average Convergence Divergence',
      'On Balance Volume',
    ]) {
      await addIndicator(app, page, name);
    }
    await capture('five-indicators');
    await app.pressButton('Indicators');
    await capture('indicators-full');
    await app.pressButton('Close');

    await page.setViewportSize({ width: 844, height: 390 });
    await page.getByRole('button', { name: 'Portrait view' }).waitFor();
    await showCrosshair(page, 0.6, 0.3);
    await page.getByRole('button', { name: /^Buy at/ }).waitFor();
    await capture('landscape', { isLandscape: true });
  });

  test('option chain', async ({ app, page, server, capture }) => {
    await app.signIn(await server.createClient());
    await openQuote(page, 'NIFTY 50');
    await app.pressButton('Option chain');
    await page.getByRole('radio').nth(1).click();
    await page.getByRole('group', { name: /^Spot price/ }).waitFor();
    await capture('option-chain');

    await app.pressButton('Show Greeks');
    await capture('option-chain-greeks');

    await page
      .getByRole('button', { name: / Call, / })
      .nth(8)
      .click();
    await capture('option');
    await app.pressButton('Close');

    await page.context().setOffline(true);
    await page
      .getByText(/offline/i)
      .first()
      .waitFor();
    await capture('option-chain-offline');
    await page.getByRole('radio').nth(2).click();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture('option-chain-error');
    await page.context().setOffline(false);
    await page.route('**/option-chain?*', () => undefined);
    await page.getByRole('radio').nth(3).click();
    await capture('option-chain-loading');
  });
});

test.describe('after the close', () => {
  test.use({ serverOptions: { seed: true, startTime: `${TRADING_DAY}T18:00:00+05:30` } });

  test('closed market, data saver, loading and empty', async ({ app, page, server, capture }) => {
    const client = await server.createClient();
    await client.request('PATCH', '/client', { dataSaver: true });
    await signInToChart(app, page, client, 'NIFTY 50');
    await addIndicator(app, page, 'Pivot Points (Standard)');
    await getChart(page).waitFor();
    await capture('closed-data-saver');

    await app.pressButton('Back');
    await app.pressButton('Option chain');
    await page.getByRole('group', { name: /^Spot price/ }).waitFor();
    await capture('option-chain-closed');
    await app.pressButton('Back');
    await app.pressButton('Chart');

    await page.route('**/candles?*', () => undefined);
    await page.getByRole('radio', { name: '1h' }).click();
    await capture('loading');
    await page.unrouteAll();

    await server.createInstrument({ symbol: 'NEWLISTING', ltp: '250' });
    await signInToChart(app, page, client, 'NEWLISTING');
    await page.getByRole('heading', { name: 'No trades to chart yet' }).waitFor();
    await capture('empty');
  });
});
