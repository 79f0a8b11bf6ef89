import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { DevServer } from './support/devServer';
import { expect, test } from './support/fixtures';
import { answerLatestTransfer, fillOrder } from './support/portfolio';
import type { PreviewApp } from './support/previewApp';

/** Signs in as a client who is long 40 shares at 100 in MIS, and opens Portfolio. */
async function openPortfolioWithPosition(app: PreviewApp, server: DevServer) {
  const client = await server.createClient();
  const { token } = await server.createInstrument({ ltp: '100' });
  await fillOrder(client, token, 'BUY', 40);
  await app.signIn(client);
  await app.openTab('Portfolio');
  return { client, token };
}

async function openFunds(app: PreviewApp, server: DevServer) {
  const client = await server.createClient({ cash: '10000' });
  await app.signIn(client);
  await app.openTab('Account');
  await app.pressButton(/^Funds/);
  return client;
}

function getPositionRows(page: Page) {
  return page.getByTestId('position-row');
}

test('a part square-off realises P&L at the streamed price', async ({ app, page, server }) => {
  const { token } = await openPortfolioWithPosition(app, server);
  await server.printTrade(token, '105');
  await expect(getPositionRows(page)).toContainText('+200.00');

  await getPositionRows(page).click();
  await app.pressButton('Square off');
  await page.getByRole('radio', { name: '25%' }).click();
  await app.pressButton('Sell 10 at market');

  await expect(getPositionRows(page)).toContainText('30 long');
  await expect(page.getByLabel('Realised: +₹50.00', { exact: true })).toBeVisible();
});

test('a part conversion splits the position', async ({ app, page, server }) => {
  await openPortfolioWithPosition(app, server);

  await getPositionRows(page).click();
  await app.pressButton('Convert');
  await page.getByLabel('Quantity', { exact: true }).fill('15');
  await app.pressButton('Convert 15 to CNC');

  await expect(getPositionRows(page).filter({ hasText: 'CNC' })).toContainText('15 shares');
  await expect(getPositionRows(page).filter({ hasText: 'MIS' })).toContainText('25 long');
});

test('a stop-loss added to a position closes it', async ({ app, page, server }) => {
  const { token } = await openPortfolioWithPosition(app, server);
  await getPositionRows(page).click();
  await app.pressButton('Protect');
  await page.getByLabel('Stop-loss', { exact: true }).fill('95');
  await app.pressButton('Save protection');
  await expect(getPositionRows(page)).toContainText('PROTECTED');

  await server.printTrade(token, '95');

  await expect(getPositionRows(page)).toContainText('40 bought · 40 sold');
});

test('Exit all closes every position', async ({ app, page, server }) => {
  const { client } = await openPortfolioWithPosition(app, server);
  const future = await server.createInstrument({ instType: 'FUT', ltp: '200' });
  await fillOrder(client, future.token, 'SELL', 5, 'NRML');
  await expect(getPositionRows(page)).toHaveCount(2);

  await app.pressButton('Exit all positions');
  await app.pressButton('Exit all at market');

  await expect(getPositionRows(page).filter({ hasText: 'sold' })).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Exit all positions' })).toBeHidden();
});

test('500 holdings scroll to their end with exact totals', async ({ app, page, server }) => {
  test.slow();
  const holdings = [];
  for (let index = 0; index < 500; index += 1) {
    const { token } = await server.createInstrument({ ltp: '110' });
    holdings.push({ token, qty: 500 - index, avgCost: '100' });
  }
  await app.signIn(await server.createClient({ holdings }));
  await app.openTab('Portfolio');
  await page.getByRole('radio', { name: 'Holdings 500' }).click();
  await expect(page.getByLabel('Current value: ₹1,37,77,500.00')).toBeVisible();

  const rows = page.getByTestId('holding-row');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('1 share · avg 100.00', { exact: true })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();

  expect(await rows.count()).toBeLessThan(50);
});

test('funds are credited only when the bank confirms', async ({ app, page, server }) => {
  const client = await openFunds(app, server);
  await app.pressButton('Add funds');
  await page.getByLabel('Amount', { exact: true }).fill('2500');
  await app.pressButton('Pay ₹2,500.00 by UPI');
  await app.pressButton('Report success, bank stays silent');
  await app.pressButton('Done');
  await expect(page.getByTestId('transfer-row')).toContainText('PROCESSING');
  await expect(page.getByLabel('Available to trade: ₹10,000.00')).toBeVisible();

  await answerLatestTransfer(server, client, 'success');

  await expect(page.getByLabel('Available to trade: ₹12,500.00')).toBeVisible();
});

test('a declined payment can be tried again and approved', async ({ app, page, server }) => {
  await openFunds(app, server);
  await app.pressButton('Add funds');
  await app.pressButton('+₹1,000');
  await app.pressButton(/^Pay/);
  await app.pressButton('Decline the payment');

  await app.pressButton('Try again');
  await app.pressButton('Pay ₹1,000.00 by UPI');
  await app.pressButton('Approve the payment');

  await expect(page.getByText('Funds added')).toBeVisible();
});

test('a withdrawal shows its status through to the payout', async ({ app, page, server }) => {
  const client = await openFunds(app, server);
  await app.pressButton('Withdraw');
  await app.pressButton('Enter the whole withdrawable amount');
  await app.pressButton('Withdraw ₹10,000.00');
  await app.pressButton('Confirm withdrawal');
  await expect(page.getByText('Withdrawal requested')).toBeVisible();

  await answerLatestTransfer(server, client, 'success');

  await expect(page.getByText('Withdrawal paid')).toBeVisible();
});

test('Reports shares the trade book as CSV', async ({ app, page, server }) => {
  await openPortfolioWithPosition(app, server);
  await app.pressButton('Reports');
  const download = page.waitForEvent('download');

  await app.pressButton('Share the trade book as CSV');

  expect(await readFile(await (await download).path(), 'utf8')).toContain('BUY,MIS,40,100.00');
});

test.describe('with its own clock', () => {
  test.use({ serverOptions: { isolated: true } });

  test('the banner warns, and the broker then squares off', async ({ app, page, server }) => {
    await openPortfolioWithPosition(app, server);

    await server.setClock('2027-01-12T15:10:00+05:30');
    await expect(page.getByText('Intraday positions close at 15:20')).toBeVisible();
    await server.setClock('2027-01-12T15:21:00+05:30');

    await expect(getPositionRows(page)).toContainText('40 bought · 40 sold');
    await expect(page.getByText('Intraday positions close')).toBeHidden();
  });
});
