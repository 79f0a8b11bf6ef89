import { placeOrder } from '../support/orders';
import { holdRequests } from '../support/requests';
import { openScreen, type ScreenName } from '../support/screenPaths';
import { expect, test } from '../support/screenshots';

/** The request behind each screen whose loading and error states no other file captures. */
const REQUEST_PATHS: [ScreenName, RegExp][] = [
  ['scanner', /^\/scans\/catalog$/],
  ['order-detail', /^\/orders\/\d+$/],
  ['ticket-modify', /^\/instruments\/\d+$/],
  ['trades', /^\/trades$/],
  ['history', /^\/orders$/],
  ['gtt', /^\/standing-instructions$/],
  ['baskets', /^\/baskets$/],
  ['risk-limits', /^\/risk-limits$/],
  ['positions', /^\/positions$/],
  ['holdings', /^\/holdings$/],
  ['account', /^\/client$/],
  ['inbox', /^\/notifications$/],
  ['funds', /^\/funds$/],
  ['ledger', /^\/ledger$/],
  ['support', /^\/broker$/],
  ['devices', /^\/client\/devices$/],
  ['plan', /^\/client$/],
];

for (const [name, path] of REQUEST_PATHS) {
  test(`${name} while loading and after a failure`, async ({ app, page, server, capture }) => {
    const client = await server.createClient();
    const { token } = await server.createInstrument({ ltp: '100' });
    await placeOrder(client, token, { qty: 1, price: '99' });
    const failRequests = await holdRequests(page, path);
    await app.signIn(client);
    await openScreen(app, page, name);
    await capture(`${name}-loading`);

    failRequests();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture(`${name}-error`);
  });
}

test('risk disclosure while loading and after a failure', async ({
  app,
  page,
  server,
  capture,
}) => {
  const failRequests = await holdRequests(page, /^\/broker$/);
  await app.launch();
  await app.submitClientIdAndCode(await server.createAccount());
  await app.chooseNewPin();
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
  await capture('risk-disclosure-loading');

  failRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('risk-disclosure-error');
});
