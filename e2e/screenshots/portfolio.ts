import type { Page } from '@playwright/test';

import type { DevServer } from '../support/devServer';
import { createLargeAccount } from '../support/largeAccount';
import { answerLatestTransfer, fillOrder, startTransfer } from '../support/portfolio';
import { holdRequests } from '../support/requests';
import { openScreen } from '../support/screenPaths';
import { expect, test } from '../support/screenshots';

const HOLDINGS = [
  { symbol: 'HDFCBANK', ltp: '968.35', close: '972.50', qty: 120, avgCost: '842.10', t1Qty: 20 },
  { symbol: 'TCS', ltp: '3210.00', close: '3188.40', qty: 25, avgCost: '3544', collateralQty: 10 },
  { symbol: 'ITC', ltp: '412.60', close: '409.15', qty: 150, avgCost: '366.45' },
  { symbol: 'M&M', ltp: '3684.50', close: '3643.30', qty: 8, avgCost: '2910' },
  { symbol: 'TATASTEEL', ltp: '172.40', close: '174.05', qty: 100, avgCost: '151.20' },
];

function openRow(page: Page, text: string) {
  return page.getByTestId(/-row$/).filter({ hasText: text }).click();
}

/** A client with holdings, a future carried from Monday, and Tuesday's intraday positions. */
async function createTrader(server: DevServer) {
  const holdings = [];
  const tuesdayPrices = new Map<string, string>();
  for (const { symbol, ltp, close, ...holding } of HOLDINGS) {
    const { token } = await server.createInstrument({ symbol, ltp: close });
    holdings.push({ token, ...holding });
    tuesdayPrices.set(token, ltp);
  }
  const monday = await server.createClient({ plan: 'flat', cash: '250000', holdings });
  const create = async (symbol: string, ltp: string, fields = {}) =>
    (await server.createInstrument({ symbol, ltp, ...fields })).token;
  const gold = await create('GOLDTEN', '137290', { segment: 'COM', expiry: '2027-01-29' });
  const infosys = await create('INFY', '1520');
  await fillOrder(monday, gold, 'BUY', 1, 'NRML');
  await fillOrder(monday, infosys, 'BUY', 60);
  await server.printTrade(infosys, '1508');
  await fillOrder(monday, infosys, 'SELL', 60);
  await server.printTrade(gold, '137900');

  await server.setClock('2027-01-12T11:00:00+05:30');
  const client = await server.createSession(monday.clientId);
  for (const [token, price] of tuesdayPrices) await server.printTrade(token, price);
  const optionTerms = { optType: 'CE', strike: '25400', expiry: '2027-01-19', lotSize: 65 };
  const option = await create('NIFTY', '82.10', optionTerms);
  const reliance = await create('RELIANCE', '1405');
  await fillOrder(client, option, 'BUY', 260);
  await fillOrder(client, reliance, 'BUY', 50, 'CNC');
  await server.printTrade(infosys, '1539.70');
  await fillOrder(client, infosys, 'BUY', 40);
  await server.printTrade(option, '96.45');
  await fillOrder(client, option, 'SELL', 130);
  await server.printTrade(reliance, '1412.60');
  await server.printTrade(infosys, '1534.10');
  await server.printTrade(gold, '138545');
  return client;
}

test.describe('with its own clock', () => {
  test.use({ serverOptions: { isolated: true, startTime: '2027-01-11T11:00:00+05:30' } });

  test('positions and holdings', async ({ app, page, server, capture }) => {
    test.slow();
    await app.signIn(await createTrader(server));
    await app.openTab('Portfolio');
    await expect(page.getByText('Carried forward')).toBeVisible();
    await capture('positions');

    await openRow(page, 'NIFTY');
    await capture('position-detail');
    await app.pressButton('Square off');
    await capture('square-off');
    await app.pressButton('Close');
    await openRow(page, 'INFY');
    await app.pressButton('Convert');
    await capture('convert');
    await app.pressButton('Close');
    await openRow(page, 'INFY');
    await app.pressButton('Protect');
    await page.getByLabel('Stop-loss', { exact: true }).fill('1520');
    await page.getByLabel('Target', { exact: true }).fill('1500');
    await capture('protect');
    await page.getByLabel('Target', { exact: true }).fill('1570');
    await app.pressButton('Save protection');
    await expect(page.getByText('PROTECTED')).toBeVisible();
    await expect(page.getByTestId('toast')).toBeHidden();
    await app.pressButton('Exit all positions');
    await capture('exit-all');
    await app.pressButton('Go back');

    await page.getByRole('radio', { name: /^Holdings/ }).click();
    await expect(page.getByText('PLEDGED: 10')).toBeVisible();
    await capture('holdings');
    await openRow(page, 'HDFCBANK');
    await capture('holding-detail');
    await app.pressButton('Close');

    await page.getByRole('radio', { name: /^Positions/ }).click();
    await server.setClock('2027-01-12T15:12:00+05:30');
    await expect(page.getByText('Intraday positions close at 15:20')).toBeVisible();
    await capture('square-off-banner');
    await server.setClock('2027-01-12T16:00:00+05:30');
    await expect(page.getByText('Closed or moved today')).toBeVisible();
    await expect(page.getByTestId('toast')).toBeHidden();
    await capture('positions-after-the-close');
    await openRow(page, 'GOLDTEN');
    await capture('position-carried');
    await app.pressButton('Close');
    await page.getByRole('radio', { name: 'Holdings 6' }).click();
    await expect(page.getByText('T1: 50')).toBeVisible();
    await capture('holdings-market-closed');
    await page.getByRole('radio', { name: /^Positions/ }).click();
    await page.context().setOffline(true);
    await expect(page.getByText(/^Last updated/).last()).toBeVisible();
    await capture('positions-offline');
  });

  test('funds and reports', async ({ app, page, server, capture }) => {
    const client = await createTrader(server);
    await startTransfer(client, '/funds/pay-ins', '50000');
    await answerLatestTransfer(server, client, 'success');
    await startTransfer(client, '/funds/withdraw', '8000');
    await answerLatestTransfer(server, client, 'failed', 'The bank account is closed.');
    await startTransfer(client, '/funds/withdraw', '12500');
    await app.signIn(client);
    await app.openTab('Account');
    await app.pressButton(/^Funds/);
    await expect(page.getByText('PROCESSING')).toBeVisible();
    await capture('funds');
    await openRow(page, 'FAILED');
    await capture('transfer-failed');
    await app.pressButton('Close');

    await app.pressButton('Ledger');
    await expect(page.getByText('Funds added')).toBeVisible();
    await capture('ledger');
    await app.pressButton('Back');
    await app.pressButton('Back');
    await app.pressButton(/^Reports/);
    await expect(page.getByText('NIFTY 25400 CE')).toBeVisible();
    await capture('reports');
  });
});

test('adding and withdrawing', async ({ app, page, server, capture }) => {
  const client = await server.createClient({ cash: '84210.55' });
  await app.signIn(client);
  await app.openTab('Account');
  await app.pressButton(/^Funds/);
  await app.pressButton('Add funds');
  await app.pressButton('+₹25,000');
  await capture('add-funds');
  await app.pressButton(/^Pay/);
  await expect(page.getByText('Stand-in UPI app')).toBeVisible();
  await capture('stand-in-upi-app');
  await app.pressButton('Report success, bank stays silent');
  await expect(page.getByText('Waiting for your bank')).toBeVisible();
  await capture('add-funds-waiting');
  await answerLatestTransfer(server, client, 'success');
  await expect(page.getByText('Funds added')).toBeVisible();
  await capture('add-funds-done');
  await app.pressButton('Done');

  await app.pressButton('Withdraw');
  await page.getByLabel('Amount', { exact: true }).fill('200000');
  await capture('withdraw-too-much');
  await page.getByLabel('Amount', { exact: true }).fill('20000');
  await app.pressButton(/^Withdraw ₹/);
  await capture('withdraw-confirm');
  await app.pressButton('Confirm withdrawal');
  await expect(page.getByText('Withdrawal requested')).toBeVisible();
  await capture('withdraw-requested');
});

test('crore-sized positions', async ({ app, page, server, capture }) => {
  await app.signIn((await createLargeAccount(server)).client);
  await app.openTab('Portfolio');
  await expect(page.getByText('25,000 long')).toBeVisible();
  await capture('positions-large');
});

test('an inactive segment', async ({ app, page, server, capture }) => {
  const { token } = await server.createInstrument({ symbol: 'ITC', ltp: '412.60' });
  const holdings = [{ token, qty: 150, avgCost: '366.45' }];
  await app.signIn(await server.createClient({ holdings, segments: ['COM'] }));
  await openScreen(app, page, 'holding-detail');
  await capture('holding-inactive-segment');
  await app.pressButton('Exit holding');
  await expect(page.getByRole('button', { name: /^Confirm sell/ })).toBeEnabled();
  await capture('ticket-inactive-segment');
});

test('empty, loading and failed', async ({ app, page, server, capture }) => {
  await app.signIn(await server.createClient({ cash: '0' }));
  await app.openTab('Portfolio');
  await expect(page.getByText('No positions')).toBeVisible();
  await capture('positions-empty');
  await page.getByRole('radio', { name: 'Holdings' }).click();
  await expect(page.getByText('No holdings yet')).toBeVisible();
  await capture('holdings-empty');

  const failRequests = await holdRequests(page, /^\/reports\//);
  await app.pressButton('Reports');
  await capture('reports-loading');
  failRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('reports-error');
  await page.unrouteAll();
  await app.pressButton('Retry');
  await expect(page.getByText('No trades on these dates')).toBeVisible();
  await capture('reports-empty');

  await app.pressButton('Back');
  await app.openTab('Account');
  await app.pressButton(/^Funds/);
  await expect(page.getByText('Money that you add or withdraw')).toBeVisible();
  await capture('funds-empty');
  await app.pressButton('Ledger');
  await expect(page.getByText('No money moved')).toBeVisible();
  await capture('ledger-empty');
});
