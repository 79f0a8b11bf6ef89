import { expect, test } from './support/fixtures';
import { pickInstrument } from './support/standingInstructions';

test('a GTT places its order when the price trades', async ({ app, page, server }) => {
  const { token } = await server.createInstrument({ symbol: 'GTTSHARE', ltp: '100' });
  await app.signIn(await server.createClient({ cash: '10000' }));
  await app.openOrderTool('GTT and alerts');
  await app.pressButton('New GTT');
  await pickInstrument(page, 'GTTSHARE');
  await page.getByRole('textbox', { name: 'Trigger' }).fill('95');
  await app.pressButton('Set GTT');
  await expect(page.getByText('ACTIVE', { exact: true })).toBeVisible();

  await server.printTrade(token, '94');

  await app.pressButton('View order');
  await expect(page.getByText('94.00').last()).toBeVisible();
});

test('an alert that fires shows in the inbox', async ({ app, page, server }) => {
  const { token } = await server.createInstrument({ symbol: 'ALERTSHARE', ltp: '100' });
  await app.signIn(await server.createClient());
  await app.openOrderTool('GTT and alerts');
  await page.getByRole('radio', { name: 'Alerts' }).click();
  await app.pressButton('New alert');
  await pickInstrument(page, 'ALERTSHARE');
  await page.getByRole('textbox', { name: 'Trigger' }).fill('105');
  await app.pressButton('Set alert');
  await expect(page.getByText('ACTIVE', { exact: true })).toBeVisible();

  await server.printTrade(token, '106');

  await app.pressButton('Back');
  await app.openTab('Account');
  await app.pressButton(/^Inbox/);
  await expect(page.getByText('Alert triggered: ALERTSHARE', { exact: true })).toBeVisible();
});
