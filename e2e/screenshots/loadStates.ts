import { expect, test } from '../support/screenshots';

/** The screens whose loading and error states no other scenario file captures. */
const SCREENS = [
  { name: 'scanner', path: '/scans/catalog', tab: 'Markets', controls: ['Scanner'] },
  { name: 'trades', path: '/trades', tab: 'Orders', controls: ['Trades'] },
  { name: 'history', path: '/orders', tab: 'Orders', controls: ['Order history'] },
  { name: 'gtt', path: '/standing-instructions', tab: 'Orders', controls: ['Order tools', 'GTT'] },
  { name: 'baskets', path: '/baskets', tab: 'Orders', controls: ['Order tools', 'Baskets'] },
  { name: 'risk-limits', path: '/risk-limits', tab: 'Orders', controls: ['Order tools', 'Risk'] },
  { name: 'positions', path: '/positions', tab: 'Portfolio', controls: [] },
  { name: 'holdings', path: '/holdings', tab: 'Portfolio', controls: ['Holdings'] },
  { name: 'inbox', path: '/notifications', tab: 'Account', controls: ['Inbox'] },
  { name: 'funds', path: '/funds', tab: 'Account', controls: ['Funds'] },
  { name: 'ledger', path: '/ledger', tab: 'Account', controls: ['Funds', 'Ledger'] },
] as const;

for (const { name, path, tab, controls } of SCREENS) {
  test(`${name} while loading and after a failure`, async ({ app, page, server, capture }) => {
    let failRequests = () => {};
    const failure = new Promise<void>((resolve) => (failRequests = resolve));
    await page.route(
      ({ pathname }) => pathname === path,
      (route) => failure.then(() => route.abort()),
    );
    await app.signIn(await server.createClient());
    await app.openTab(tab);
    for (const control of controls) {
      const options = { name: new RegExp(`^${control}`) };
      await page.getByRole('button', options).or(page.getByRole('radio', options)).click();
    }
    await capture(`${name}-loading`);

    failRequests();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture(`${name}-error`);
  });
}
