import { type DevServer, TRADING_DAY } from '../support/devServer';
import { createBasket, OrderScreens, placeOrder } from '../support/orders';
import { expect, test as base } from '../support/screenshots';

const test = base.extend<{ screens: OrderScreens }>({
  screens: ({ page, app }, use) => use(new OrderScreens(page, app)),
});

// Each scenario creates well-known symbols, which a shared server would then hold twice.
test.use({ serverOptions: { isolated: true } });

const NIFTY_OPTION = {
  ...{ symbol: 'NIFTY', name: 'NIFTY 50', instType: 'OPT', segment: 'FO', lotSize: 65 },
  ...{ expiry: '2027-01-19', marginPercent: '9', maxOrderQty: 1800 },
};

function createNiftyCall(server: DevServer) {
  const prices = { strike: '25400', optType: 'CE', ltp: '96.45', close: '75.15' };
  return server.createInstrument({ ...NIFTY_OPTION, ...prices });
}

test('ticket', async ({ app, page, server, screens, capture }) => {
  await createNiftyCall(server);
  await app.signIn(await server.createClient({ cash: '84210.55' }));
  await screens.openTicket('NIFTY 25400 CE');
  await expect(screens.confirmButton).toBeEnabled();
  await capture('ticket-market');

  await screens.selectChoices('MIS', 'Limit');
  await screens.fillFields({ Quantity: '130', Price: '96.00' });
  await expect(screens.confirmButton).toBeEnabled();
  await capture('ticket-limit');

  await app.pressButton('Add to a basket');
  await expect(page.getByText('A basket saves orders')).toBeVisible();
  await capture('ticket-add-to-basket');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await screens.selectChoices('SL');
  await screens.fillFields({ Quantity: '30', Price: '100', Trigger: '101' });
  await capture('ticket-errors');

  await screens.selectChoices('Sell', 'BO', 'Limit');
  await screens.fillFields({ Quantity: '130', Target: '20', 'Stop-loss': '10' });
  await expect(page.getByRole('button', { name: 'Add funds' })).toBeVisible();
  await capture('ticket-bracket-short-of-funds');

  await screens.selectChoices('Buy', 'NRML');
  await server.setClock(`${TRADING_DAY}T18:00:00+05:30`);
  await screens.fillFields({ Quantity: '65' });
  await expect(page.getByRole('button', { name: 'Use AMO' })).toBeVisible();
  await capture('ticket-market-closed');

  await app.pressButton('Use AMO');
  await expect(screens.confirmButton).toBeEnabled();
  await capture('ticket-amo');

  await page.context().setOffline(true);
  await screens.fillFields({ Quantity: '195' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('ticket-offline');
});

test('orders and trades', async ({ app, page, server, screens, capture }) => {
  const client = await server.createClient({ plan: 'flat' });
  const call = await createNiftyCall(server);
  const bank = await server.createInstrument({ symbol: 'HDFCBANK', ltp: '968.35' });
  const share = await server.createInstrument({ symbol: 'RELIANCE', ltp: '1412.60' });
  await placeOrder(client, bank.token, { side: 'SELL', product: 'CNC', qty: 25, price: '970' });
  const bracket = { product: 'BO', qty: 50, price: '1412.60', target: '20', stopLoss: '10' };
  await placeOrder(client, share.token, bracket);
  await placeOrder(client, bank.token, { product: 'CNC', qty: 100, price: '968' });
  await server.printTrade(bank.token, '968', 40);
  await placeOrder(client, call.token, { qty: 130, price: '96' });
  await app.signIn(client);
  await app.openTab('Orders');
  await expect(screens.getFigure('LTP: 96.45')).toBeVisible();
  await capture('orders-open');

  await screens.pressCardButton('NIFTY', /^Modify/);
  await screens.fillFields({ Price: '96.20' });
  await expect(screens.confirmButton).toBeEnabled();
  await capture('ticket-modify');
  await app.pressButton('Close');
  await expect(page.getByText('Changes not sent')).toBeHidden();

  await screens.pressCardButton('HDFCBANK', /^Cancel the rest/);
  await capture('orders-cancel-the-rest');
  await app.pressButton('Keep order');

  await screens.selectChoices(/^Executed/);
  await capture('orders-executed');
  await screens.pressCardButton('RELIANCE', /RELIANCE/);
  await expect(page.getByText('Status history')).toBeVisible();
  await capture('detail-bracket');
  await page.getByText('Order number').scrollIntoViewIfNeeded();
  await capture('detail-bracket-history');
  await app.pressButton('Back');

  await screens.selectChoices('Rejected/Cancelled');
  await capture('orders-rejected');
  await screens.pressCardButton('HDFCBANK', /HDFCBANK/);
  await expect(page.getByRole('button', { name: 'Place again' })).toBeVisible();
  await capture('detail-rejected');
  await app.pressButton('Back');

  await app.pressButton('Trades');
  await expect(screens.getFigure('Quantity: 40')).toBeVisible();
  await capture('trades');
  await app.pressButton('Back');

  await app.pressButton('Order history');
  await expect(screens.getStatus('PARTLY FILLED')).toBeVisible();
  await capture('history');
  await app.pressButton('Choose dates');
  await capture('date-range');
  await app.pressButton(/^Show 6 Jan/);
  await app.pressButton('Back');

  await screens.selectChoices(/^Open/);
  await app.pressButton('Cancel all open orders');
  await capture('orders-cancel-all');
  await app.pressButton('Keep orders');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Last updated/).filter({ visible: true })).toBeVisible();
  await capture('orders-offline');
});

test('empty, loading and unconfirmed', async ({ app, page, server, screens, capture }) => {
  await server.createInstrument({ symbol: 'RELIANCE', ltp: '1412.60' });
  // The request stays unanswered until the route is removed.
  await page.route(/\/orders\?limit/, () => undefined);
  await app.signIn(await server.createClient());
  await app.openTab('Orders');
  await capture('orders-loading');

  await page.route(/\/orders\?limit/, (route) => route.abort());
  await app.relaunch();
  await app.openTab('Orders');
  await expect(page.getByText('This did not load')).toBeVisible();
  await capture('orders-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.pressButton('Retry');
  await expect(page.getByText('No open orders')).toBeVisible();
  await capture('orders-empty');
  await app.pressButton('Trades');
  await expect(page.getByText('No trades today')).toBeVisible();
  await capture('trades-empty');
  await app.pressButton('Back');
  await app.pressButton('Order history');
  await expect(page.getByText('No orders on these dates')).toBeVisible();
  await capture('history-empty');
  await app.pressButton('Back');
  await app.openOrderTool('Baskets');
  await expect(page.getByText('No baskets yet')).toBeVisible();
  await capture('baskets-empty');
  await app.pressButton('Back');

  await screens.openTicket('RELIANCE');
  await screens.failOrderRequests({ reachesServer: false });
  await screens.confirmButton.click();
  await expect(screens.getStatus('Checking your order')).toBeVisible();
  await capture('orders-checking');

  await server.setClock(`${TRADING_DAY}T11:30:00+05:30`);
  await page.unrouteAll();
  await expect(screens.getStatus('Order not placed')).toBeVisible();
  await capture('orders-not-placed');
});

test('baskets and risk limits', async ({ app, page, server, screens, capture }) => {
  const client = await server.createClient({ cash: '500000' });
  const index = await server.createInstrument({
    symbol: 'NIFTY',
    instType: 'INDEX',
    ltp: '25309.90',
  });
  const legs = [];
  for (const [side, strike, optType, ltp] of [
    ['BUY', '24900', 'PE', '21.40'],
    ['SELL', '25100', 'PE', '58.05'],
    ['SELL', '25500', 'CE', '66.25'],
    ['BUY', '25700', 'CE', '24.10'],
  ] as const) {
    const fields = { ...NIFTY_OPTION, underlyingToken: index.token, strike, optType, ltp };
    legs.push({ token: (await server.createInstrument(fields)).token, side, qty: 65 });
  }
  await createBasket(client, 'NIFTY iron condor', legs);
  await createBasket(
    client,
    'Five lots',
    legs.map((leg) => ({ ...leg, qty: 325 })),
  );
  await app.signIn(client);
  await app.openTab('Orders');
  await app.pressButton('Order tools');
  await capture('order-tools');
  await app.pressButton(/^Baskets/);

  await app.pressButton('New basket');
  await screens.fillFields({ Name: 'Bank shares' });
  await capture('basket-name');
  await app.pressButton('Create basket');
  await expect(page.getByText('This basket is empty')).toBeVisible();
  await capture('basket-empty');
  await app.pressButton('Back');
  await capture('baskets');

  await app.pressButton(/^Five lots/);
  await page.getByText('Available funds').scrollIntoViewIfNeeded();
  await expect(page.getByText('would be refused')).toBeVisible();
  await capture('basket-refused');
  await app.pressButton('Back');

  await app.pressButton(/^NIFTY iron condor/);
  await expect(page.getByText('If NIFTY ends at')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Place 4 orders' })).toBeEnabled();
  await capture('basket-payoff');
  await app.pressButton('Place 4 orders');
  await capture('basket-confirm');
  await app.pressButton('Place basket');
  await expect(page.getByText('4 filled')).toBeVisible();
  await expect(page.getByText(/^Sold 65/)).toBeHidden();
  await capture('basket-outcome');
  await app.pressButton('Go to Orders');

  await server.printTrade(legs[2]!.token, '92');
  await client.request('PUT', '/risk-limits', { dailyLossLimit: '5000', isKillSwitchOn: false });
  await app.openOrderTool('Risk limits');
  await expect(page.getByText('limit used')).toBeVisible();
  await capture('risk-limits');
  await screens.fillFields({ 'Block new positions after a loss of': '8000' });
  await app.pressButton('Save limit');
  await capture('risk-limits-confirm');
  await app.pressButton('Confirm');
  await expect(page.getByText('Changes on 13 Jan')).toBeVisible();
  await expect(page.getByText('Risk limits saved')).toBeHidden();
  await capture('risk-limits-scheduled');
});

test.describe('after the close', () => {
  test.use({ serverOptions: { startTime: `${TRADING_DAY}T18:00:00+05:30` } });

  test('orders', async ({ app, page, server, screens, capture }) => {
    await server.createInstrument({ symbol: 'RELIANCE', ltp: '1412.60' });
    await app.signIn(await server.createClient());
    await app.openTab('Orders');
    await expect(page.getByText('The share market is closed')).toBeVisible();
    await capture('orders-market-closed');

    await screens.openTicket('RELIANCE');
    await screens.confirmButton.click();
    await expect(screens.getStatus('PENDING')).toBeVisible();
    await capture('orders-amo');
  });
});

test('refused stop', async ({ app, page, server, capture }) => {
  const client = await server.createClient();
  const { token } = await server.createInstrument({ symbol: 'RELIANCE', ltp: '1412.60' });
  await placeOrder(client, token, { product: 'CO', qty: 50, price: '1410', stopLoss: '1400' });
  await server.printTrade(token, '1410');
  // The simulated exchange accepts this stop, so the server's warning is put into the reply.
  const { items } = await client.request<{ items: object[] }>('GET', '/positions');
  const warning =
    'The exchange refused your stop-loss (Outside the price band). This position may be unprotected: check it, or square off.';
  await page.route(/\/positions$/, (route) =>
    route.fulfill({ json: { items: [{ ...items[0], warning }] } }),
  );
  await app.signIn(client);
  await app.openTab('Orders');
  await expect(page.getByText('needs your attention')).toBeVisible();
  await capture('orders-refused-stop');
});
