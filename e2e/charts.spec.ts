import {
  addIndicator,
  createTradedShare,
  getChart,
  getChartPoint,
  openQuote,
  selectChartType,
  showCrosshair,
  signInToChart,
} from './support/charts';
import { expect, test } from './support/fixtures';
import { placeOrder } from './support/orders';

test('Acceptance check 10: Chart layout', async ({ app, page, server }) => {
  await createTradedShare(server, 'LAYOUT');
  await signInToChart(app, page, await server.createClient(), 'LAYOUT');
  await selectChartType(app, page, 'Heikin-Ashi');
  await addIndicator(app, page, 'Relative Strength Index');

  await app.pressButton('Back');
  await app.pressButton('Chart');
  await expect(getChart(page)).toHaveAccessibleName('Heikin-Ashi chart, 5m, RSI 14');

  await app.relaunch();
  await openQuote(page, 'LAYOUT');
  await app.pressButton('Chart');
  await expect(getChart(page)).toHaveAccessibleName('Heikin-Ashi chart, 5m, RSI 14');
});

test('the crosshair offers a limit order at its price', async ({ app, page, server }) => {
  await createTradedShare(server, 'CROSSHAIR');
  await signInToChart(app, page, await server.createClient(), 'CROSSHAIR');
  const buyButton = page.getByRole('button', { name: /^Buy at/ });

  // The first frame follows the fonts, which nothing on the page announces.
  await expect(async () => {
    await showCrosshair(page, 0.5, 0.7);
    await expect(buyButton).toBeVisible({ timeout: 2000 });
  }).toPass();
  const price = (await buyButton.innerText()).replace('Buy at ', '');
  await buyButton.click();

  expect(price).toMatch(/^9[89]\.\d[05]$/);
  await expect(page.getByRole('textbox', { name: /^Price/ })).toHaveValue(price);
});

test("tapping an order's line opens Modify", async ({ app, page, server }) => {
  const token = await createTradedShare(server, 'ORDERLINE');
  const client = await server.createClient();
  // Far below the candle, so that its label is at the bottom edge of the price pane.
  await placeOrder(client, token, { product: 'CNC', qty: 7, price: '80' });
  await signInToChart(app, page, client, 'ORDERLINE');
  const priceField = page.getByRole('textbox', { name: /^Price/ });

  await expect(async () => {
    if (!(await priceField.isVisible()))
      await page.mouse.click(...(await getChartPoint(page, 0.7, 0.94)));
    await expect(priceField).toHaveValue('80.00', { timeout: 3000 });
  }).toPass();

  await expect(page.getByRole('button', { name: 'Confirm changes' })).toBeVisible();
});

test('an option is traded from the chain at its live price', async ({ app, page, server }) => {
  const share = await server.createInstrument({ symbol: 'CHAIN', ltp: '1010' });
  const createOption = (strike: string, optType: string, ltp: string) =>
    server.createInstrument({
      ...{ symbol: 'CHAIN', segment: 'FO', instType: 'OPT', expiry: '2027-01-25', lotSize: 50 },
      ...{ underlyingToken: share.token, strike, optType, ltp },
    });
  const call = await createOption('1000', 'CE', '24');
  await createOption('1000', 'PE', '12');
  await createOption('1020', 'CE', '13');
  await app.signIn(await server.createClient());
  await openQuote(page, 'CHAIN');
  await app.pressButton('Option chain');
  await page.getByRole('button', { name: /^1,000 Call, price 24.00/ }).waitFor();

  await server.printTrade(call.token, '25.5');
  await app.pressButton(/^1,000 Call, price 25.50/);
  await expect(page.getByRole('group', { name: /^IV: \d+\.\d%/ })).toBeVisible();
  await app.pressButton('Buy');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: /CHAIN 1000 CE/ })).toBeVisible();
});

test.describe('with history', () => {
  test.use({ serverOptions: { seed: true } });

  test('panning loads older candles once it ends, and a button returns to the latest', async ({
    app,
    page,
    server,
  }) => {
    await signInToChart(app, page, await server.createClient(), 'RELIANCE');
    await page.getByRole('radio', { name: '1m', exact: true }).click();
    await expect(getChart(page)).toHaveAccessibleName('Candle chart, 1m');
    const latestButton = page.getByRole('button', { name: 'Go to the latest candle' });
    const olderPageUrls: string[] = [];
    page.on('request', (request) => {
      if (/\/candles\?.*before=/.test(request.url())) olderPageUrls.push(request.url());
    });

    const [x, y] = await getChartPoint(page, 0.1, 0.5);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + 6000, y, { steps: 8 });
    await expect(latestButton).toBeHidden();
    expect(olderPageUrls).toEqual([]);
    await page.mouse.up();
    await expect.poll(() => olderPageUrls).not.toEqual([]);
    await latestButton.click();

    await expect(latestButton).toBeHidden();
  });
});
