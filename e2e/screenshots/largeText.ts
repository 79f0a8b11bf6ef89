import { createLargeAccount } from '../support/largeAccount';
import { enableLargeText } from '../support/largeText';
import { OrderScreens } from '../support/orders';
import { openScreen, returnToTabs, type ScreenName, waitForContent } from '../support/screenPaths';
import { expect, test } from '../support/screenshots';
import { storeWatchlist } from '../support/watchlist';

const SCREEN_NAMES: ScreenName[] = [
  'orders',
  'order-detail',
  'trades',
  'history',
  'gtt',
  'gtt-editor',
  'basket',
  'risk-limits',
  'positions',
  'position-detail',
  'square-off',
  'protect',
  'holdings',
  'holding-detail',
  'account',
  'inbox',
  'funds',
  'add-funds',
  'withdraw',
  'ledger',
  'reports',
  'support',
  'settings',
  'devices',
  'plan',
];

test.beforeEach(({ page }) => enableLargeText(page));

test('sign-in at 200%', async ({ app, page, server, capture }) => {
  await app.launch();

  const clientId = await server.createAccount();
  await page.getByLabel('Client ID').fill(clientId);
  await capture('client-id');

  await app.pressButton('Send code');
  await page.getByLabel('Code', { exact: true }).fill('481');
  await capture('code');

  await app.submitCode(clientId);
  await page.getByLabel('New PIN').fill('25');
  await capture('first-pin');

  await app.chooseNewPin();
  await page.getByText('Risk disclosure').waitFor();
  await capture('risk-disclosure');

  await app.pressButton('I understand');
  await app.openSettings();
  await app.pressButton('Sign out');
  await capture('sign-out');

  await app.launch();
  await page.getByLabel('PIN', { exact: true }).waitFor();
  await capture('pin');
});

test('a large account at 200%', async ({ app, page, server, capture }) => {
  const { client, share } = await createLargeAccount(server);
  await storeWatchlist(page, client, [share]);
  // Every client of the dev server has the same short name.
  const profile = await client.request<object>('GET', '/client');
  const json = { ...profile, name: 'Venkatanarasimha Subramaniam Krishnamurthy' };
  await page.route(/\/client$/, (route) => route.fulfill({ json }));
  await app.signIn(client);

  await page.getByTestId('watchlist-row').click();

  await app.pressButton('Buy');
  const screens = new OrderScreens(page, app);
  await expect(screens.confirmButton).toBeEnabled();
  await capture('ticket');
  await screens.fillFields({ Quantity: '900000' });
  await page.getByRole('button', { name: 'Add funds' }).waitFor();
  await capture('ticket-short-of-funds');

  for (const name of SCREEN_NAMES) {
    await returnToTabs(page);
    await openScreen(app, page, name);
    await waitForContent(page);
    await capture(name);
  }
});
