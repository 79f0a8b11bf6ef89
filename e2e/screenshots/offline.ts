import { createLargeAccount } from '../support/largeAccount';
import { openScreen, returnToTabs, type ScreenName, waitForContent } from '../support/screenPaths';
import { expect, test } from '../support/screenshots';

/** The screens whose cached state no other scenario file captures. */
const SCREEN_NAMES: ScreenName[] = [
  'order-detail',
  'trades',
  'history',
  'gtt',
  'baskets',
  'basket',
  'risk-limits',
  'holdings',
  'inbox',
  'funds',
  'withdraw',
  'ledger',
  'reports',
  'support',
  'devices',
  'plan',
];

test('cached screens of a large account', async ({ app, page, server, capture }) => {
  await app.signIn((await createLargeAccount(server)).client);
  for (const name of SCREEN_NAMES) {
    await openScreen(app, page, name);
    await waitForContent(page);
    await returnToTabs(page);
  }

  await page.context().setOffline(true);
  for (const name of SCREEN_NAMES) {
    await openScreen(app, page, name);
    await expect(page.getByText(/^Last updated/).last()).toBeAttached();
    await capture(name);
    await returnToTabs(page);
  }
});
