import { type TestClient, TRADING_DAY } from './support/devServer';
import { expect, test as base } from './support/fixtures';
import {
  createBasket,
  createUniqueInstrument,
  listOrders,
  OrderScreens,
  placeOrder,
} from './support/orders';
import type { PreviewApp } from './support/previewApp';

const test = base.extend<{ screens: OrderScreens }>({
  screens: ({ page, app }, use) => use(new OrderScreens(page, app)),
});

const FUTURE = { instType: 'FUT', segment: 'FO', lotSize: 50, ltp: '100' };

/** Ends the session on the server, as its expiry does, and signs in with a new code. */
async function signInAgain(app: PreviewApp, client: TestClient): Promise<void> {
  await client.request('POST', '/auth/sign-out');
  await app.submitClientIdAndCode(client.clientId);
  await app.enterPin();
  await app.pressButton(/^I understand/);
}

test('Acceptance check 3: Lot validation', async ({ app, page, server, screens }) => {
  const { symbol } = await createUniqueInstrument(server, FUTURE);
  await app.signIn(await server.createClient());
  await screens.openTicket(symbol);

  await screens.fillFields({ Quantity: '30' });

  await expect(page.getByRole('alert').filter({ hasText: 'multiple of 50' })).toBeVisible();
  await expect(screens.confirmButton).toBeDisabled();
});

test('Acceptance check 4: SL trigger rule', async ({ app, page, server, screens }) => {
  const { symbol } = await createUniqueInstrument(server, { ltp: '100' });
  await app.signIn(await server.createClient());
  await screens.openTicket(symbol);

  await screens.selectChoices('SL');
  await screens.fillFields({ Price: '100', Trigger: '101' });

  const error = page
    .getByRole('alert')
    .filter({ hasText: 'Trigger must be at or below the price' });
  await expect(error).toBeVisible();
  await expect(screens.confirmButton).toBeDisabled();
});

for (const [title, plan, brokerage] of [
  ['Acceptance check 6: Zero-brokerage preview', 'zero', '₹0.00'],
  ['Acceptance check 7: Flat-fee preview', 'flat', '₹9.00'],
] as const) {
  test(title, async ({ app, page, server, screens }) => {
    const { symbol } = await createUniqueInstrument(server, FUTURE);
    await app.signIn(await server.createClient({ plan }));
    await screens.openTicket(symbol);

    await expect(screens.getFigure(`Brokerage: ${brokerage}`)).toBeVisible();
    await screens.confirmButton.click();

    await expect(page.getByText(new RegExp(`^Bought 50 ${symbol} .* at ₹100.00`))).toBeVisible();
    await expect(screens.getChoice('Executed 1')).toBeChecked();
  });
}

test('Acceptance check 8: Leverage margin', async ({ app, server, screens }) => {
  const { symbol } = await createUniqueInstrument(server, { ltp: '600', maxLeverage: 60 });
  await app.signIn(await server.createClient());
  await screens.openTicket(symbol);

  await screens.selectChoices('MIS');
  await screens.fillFields({ Quantity: '100' });

  await expect(screens.getFigure('Required margin: ₹1,000.00')).toBeVisible();
});

test('Acceptance check 11: Cancel order', async ({ app, page, server, screens }) => {
  const { token, symbol } = await createUniqueInstrument(server, { ltp: '510' });
  const client = await server.createClient({ cash: '10000' });
  await placeOrder(client, token, { product: 'CNC', qty: 10, price: '500' });
  await app.signIn(client);
  await app.openTab('Account');
  await app.pressButton(/^Funds/);
  await expect(screens.getFigure('Used margin: ₹5,000.00')).toBeVisible();
  await app.pressButton('Back');

  await app.openTab('Orders');
  await app.pressButton(/^Cancel: /);
  await app.pressButton('Cancel order');

  await expect(page.getByText('No open orders')).toBeVisible();
  await screens.selectChoices('Rejected/Cancelled');
  await expect(
    page.getByRole('button', { name: new RegExp(`${symbol}.*CANCELLED`) }),
  ).toBeVisible();
  await app.openTab('Account');
  await app.pressButton(/^Funds/);
  await expect(screens.getFigure('Used margin: ₹0.00')).toBeVisible();
});

test('modifies an open order', async ({ app, page, server, screens }) => {
  const { token } = await createUniqueInstrument(server, { ltp: '100' });
  const client = await server.createClient();
  await placeOrder(client, token, { qty: 10, price: '95' });
  await app.signIn(client);
  await app.openTab('Orders');

  await app.pressButton(/^Modify: /);
  await screens.fillFields({ Quantity: '12', Price: '96' });
  await screens.confirmButton.click();

  await expect(page.getByText(/^Order changed: Buy 12/)).toBeVisible();
  await expect(screens.getFigure('Price: 96.00')).toBeVisible();
});

test('places the rest of a partly filled order again', async ({ app, server, screens }) => {
  const { token } = await createUniqueInstrument(server, { ltp: '100' });
  const client = await server.createClient();
  await placeOrder(client, token, { qty: 100, price: '95' });
  await server.printTrade(token, '95', 40);
  await app.signIn(client);
  await app.openTab('Orders');

  await app.pressButton(/^Cancel the rest and place again/);
  await app.pressButton('Cancel the rest');

  await expect(screens.getField('Quantity')).toHaveValue('60');
  expect(await listOrders(client)).toMatchObject([{ status: 'cancelled', filledQty: 40 }]);
});

test('places a bracket order, moves its stop and exits it', async ({ app, server, screens }) => {
  const { symbol } = await createUniqueInstrument(server, { ltp: '100' });
  const client = await server.createClient();
  await app.signIn(client);
  await screens.openTicket(symbol);
  await screens.selectChoices('BO');
  await screens.fillFields({ Quantity: '10', Price: '100', Target: '10', 'Stop-loss': '5' });
  await screens.confirmButton.click();
  await screens.selectChoices('Open 2');

  await screens.pressCardButton('BO stop-loss', /^Modify/);
  await screens.fillFields({ Trigger: '97' });
  await screens.confirmButton.click();
  await expect(screens.getFigure('Trigger: 97.00')).toBeVisible();
  await screens.pressCardButton('BO target', /^Exit/);
  await app.pressButton('Exit at market');

  await expect
    .poll(() => client.request('GET', '/positions'))
    .toMatchObject({ items: [{ netQty: 0 }] });
});

test('cancels all open orders', async ({ app, page, server }) => {
  const { token } = await createUniqueInstrument(server, { ltp: '100' });
  const client = await server.createClient();
  await placeOrder(client, token, { qty: 1, price: '95' });
  await placeOrder(client, token, { qty: 2, price: '94' });
  await app.signIn(client);
  await app.openTab('Orders');

  await app.pressButton('Cancel all open orders');
  await app.pressButton('Cancel all');

  await expect(page.getByText('No open orders')).toBeVisible();
});

test('finds an order whose reply was lost, after a restart', async ({
  app,
  page,
  server,
  screens,
}) => {
  const { symbol } = await createUniqueInstrument(server, { ltp: '510' });
  const client = await server.createClient();
  await screens.dropOrderEvents();
  await app.signIn(client);
  await screens.openTicket(symbol);
  await screens.selectChoices('CNC', 'Limit');
  await screens.fillFields({ Quantity: '10', Price: '500' });
  await screens.failOrderRequests({ reachesServer: true });
  await screens.confirmButton.click();
  await expect(screens.getStatus('Checking your order')).toBeVisible();

  await app.relaunch();
  await app.openTab('Orders');
  await expect(screens.getStatus('Checking your order')).toBeVisible();
  await page.unrouteAll();

  await expect(page.getByText(`Order placed: Buy 10 ${symbol}`)).toBeVisible();
  await expect(screens.getStatus('Checking your order')).toBeHidden();
  expect(await listOrders(client)).toHaveLength(1);
  expect(await client.request('GET', '/funds')).toMatchObject({ usedMargin: '5000.00' });
});

test('keeps an unsent ticket across a new sign-in', async ({ app, server, screens }) => {
  const { symbol } = await createUniqueInstrument(server, { ltp: '100' });
  const client = await server.createClient();
  await app.signIn(client);
  await screens.openTicket(symbol);
  await screens.selectChoices('MIS', 'Limit');
  await screens.fillFields({ Quantity: '37', Price: '98.5' });

  await signInAgain(app, client);

  await expect(screens.confirmButton).toHaveText('Confirm buy · 37 at ₹98.50');
  await expect(screens.getChoice('MIS')).toBeChecked();
});

test('resumes on the tab that was opened after an order', async ({
  app,
  page,
  server,
  screens,
}) => {
  const { symbol } = await createUniqueInstrument(server, { ltp: '100' });
  const client = await server.createClient();
  await app.signIn(client);
  await screens.openTicket(symbol);
  await screens.confirmButton.click();
  await app.openTab('Portfolio');

  await signInAgain(app, client);

  await expect(page.getByRole('tab', { name: 'Portfolio', selected: true })).toBeVisible();
});

test('reopens an unsent ticket after a cold start', async ({ app, server, screens }) => {
  const { symbol } = await createUniqueInstrument(server, { ltp: '100' });
  await app.signIn(await server.createClient());
  await screens.openTicket(symbol);
  await screens.selectChoices('Limit');
  await screens.fillFields({ Quantity: '37', Price: '98.5' });

  await app.launch();
  await app.enterPin();

  await expect(screens.confirmButton).toHaveText('Confirm buy · 37 at ₹98.50');
});

test('a restored copy of a sent ticket is not a second order', async ({
  app,
  page,
  server,
  screens,
}) => {
  const { symbol } = await createUniqueInstrument(server, { ltp: '100' });
  const client = await server.createClient();
  const storageKey = `sauda/${client.clientId}/unsentTicket`;
  await app.signIn(client);
  await screens.openTicket(symbol);
  await app.launch();
  const storedTicket = await page.evaluate((key) => localStorage.getItem(key) ?? '', storageKey);
  await app.enterPin();
  await screens.confirmButton.click();
  await screens.getChoice('Executed 1').waitFor();

  await app.launch();
  await page.evaluate((entry) => localStorage.setItem(...entry), [storageKey, storedTicket] as [
    string,
    string,
  ]);
  await app.enterPin();
  await screens.confirmButton.click();

  await screens.getChoice(/^Executed/).waitFor();
  expect(await listOrders(client)).toHaveLength(1);
});

test('reopens a closed ticket with Undo', async ({ app, server, screens }) => {
  const { symbol } = await createUniqueInstrument(server, { ltp: '100' });
  await app.signIn(await server.createClient());
  await screens.openTicket(symbol);
  await screens.fillFields({ Quantity: '37' });

  await app.pressButton('Close');
  await app.pressButton('Undo');

  await expect(screens.getField('Quantity')).toHaveValue('37');
});

test('opens the next ticket with the last product', async ({ app, server, screens }) => {
  const first = await createUniqueInstrument(server, { ltp: '100' });
  const second = await createUniqueInstrument(server, { ltp: '100' });
  await app.signIn(await server.createClient());
  await screens.openTicket(first.symbol);
  await screens.selectChoices('MIS');
  await screens.confirmButton.click();
  await screens.getChoice('Executed 1').waitFor();

  await app.relaunch();
  await screens.openTicket(second.symbol);

  await expect(screens.getChoice('MIS')).toBeChecked();
});

test('builds a basket and shows each outcome', async ({ app, page, server, screens }) => {
  const option = { instType: 'OPT', segment: 'FO', optType: 'CE', lotSize: 65 };
  const bought = await createUniqueInstrument(server, { ...option, strike: '25000', ltp: '150' });
  const { symbol } = bought;
  const sold = await server.createInstrument({ ...option, symbol, strike: '25200', ltp: '70' });
  const client = await server.createClient();
  await createBasket(client, 'Spread', [{ token: sold.token, side: 'SELL', qty: 65 }]);
  await app.signIn(client);
  await app.openOrderTool('Baskets');
  await app.pressButton(/^Spread/);

  await app.pressButton('Add an order');
  await screens.searchInstrument(`${symbol} 25000 CE`);
  await app.pressButton('Add to basket');
  await expect(screens.getFigure('Max profit: ₹7,800.00')).toBeVisible();
  await expect(screens.getFigure('Max loss: ₹5,200.00')).toBeVisible();
  await expect(screens.getFigure('Break-even: 25,080.00')).toBeVisible();
  await app.pressButton('Place 2 orders');
  await app.pressButton('Place basket');

  await expect(page.getByText('2 filled')).toBeVisible();
  expect((await listOrders(client)).map(({ side }) => side)).toEqual(['SELL', 'BUY']);
});

test('the kill switch blocks an entry and stays on today', async ({
  app,
  page,
  server,
  screens,
}) => {
  const { symbol } = await createUniqueInstrument(server, { ltp: '100' });
  await app.signIn(await server.createClient());
  await app.openOrderTool('Risk limits');
  const killSwitch = page.getByRole('switch');

  await killSwitch.click();
  await app.pressButton('Confirm');
  await expect(killSwitch).toBeChecked();
  await killSwitch.click();
  await app.pressButton('Confirm');
  await expect(page.getByText('Changes on 13 Jan')).toBeVisible();
  await app.pressButton('Back');
  await screens.openTicket(symbol);

  await expect(page.getByText('Your kill switch is on')).toBeVisible();
  await expect(screens.confirmButton).toBeDisabled();
});

test.describe('with a clock that moves', () => {
  test.use({ serverOptions: { isolated: true } });

  test('Acceptance check 5: AMO timing', async ({ app, server, screens }) => {
    const { symbol } = await createUniqueInstrument(server, { ltp: '100' });
    await app.signIn(await server.createClient());
    await screens.openTicket(symbol);
    await expect(screens.getChoice('AMO')).toBeDisabled();

    await server.setClock(`${TRADING_DAY}T18:00:00+05:30`);
    // The jump passes through the close, so the open ticket's last heartbeat may be hours old.
    await app.pressButton('Close');
    await app.relaunch();
    await screens.openTicket(symbol);
    await screens.selectChoices('AMO');
    await screens.confirmButton.click();

    await expect(screens.getStatus('PENDING')).toBeVisible();
  });
});
