import { randomUUID } from 'node:crypto';

import { test } from '../support/screenshots';
import { pickInstrument } from '../support/standingInstructions';

test.use({ serverOptions: { isolated: true } });

test('GTT, alerts and inbox', async ({ app, page, server, capture }) => {
  const share = await server.createInstrument({
    symbol: 'RELIANCE',
    ltp: '1412.6',
    close: '1394.2',
  });
  const other = await server.createInstrument({ symbol: 'HDFCBANK', ltp: '968.35' });
  const holdings = [{ token: share.token, qty: 50, avgCost: '1250' }];
  const client = await server.createClient({ cash: '50000', holdings });
  await app.signIn(client);
  await app.openTab('Account');
  await app.pressButton(/^Inbox/);
  await page.getByText('Nothing new').waitFor();
  await capture('inbox-empty');

  await app.pressButton('Back');
  await app.openOrderTool('GTT and alerts');
  await page.getByText('No GTT orders').waitFor();
  await capture('gtt-empty');

  await app.pressButton('New GTT');
  await pickInstrument(page, 'RELIANCE');
  await page.getByRole('textbox', { name: 'Trigger' }).fill('1350');
  await page.getByRole('radio', { name: 'Limit' }).click();
  await capture('editor-gtt');

  await page.getByRole('radio', { name: 'GTT OCO' }).click();
  await page.getByRole('textbox', { name: 'Stop-loss' }).fill('1450');
  await page.getByRole('textbox', { name: 'Target' }).fill('1600');
  await capture('editor-oco-error');

  await page.getByRole('textbox', { name: 'Stop-loss' }).fill('1300');
  await app.pressButton('Set GTT');
  await page.getByText('ACTIVE', { exact: true }).waitFor();
  for (const terms of [
    { kind: 'single', side: 'BUY', qty: 10, lowerTrigger: '950' },
    { kind: 'single', side: 'BUY', qty: 500, lowerTrigger: '949' },
    { kind: 'alert', lowerTrigger: '955' },
    { kind: 'alert', upperTrigger: '1000' },
  ]) {
    const body = { ...terms, token: other.token, clientInstructionId: randomUUID() };
    await client.request('POST', '/standing-instructions', body);
  }
  await server.printTrade(other.token, '948');
  await page.getByText('FAILED', { exact: true }).waitFor();
  await capture('gtt-list');

  await page.getByRole('radio', { name: /^Alerts/ }).click();
  await capture('alert-list');

  await app.pressButton('Back');
  await app.openTab('Account');
  await capture('account-unread');

  await app.pressButton(/^Inbox/);
  await page.getByText('NEW', { exact: true }).first().waitFor();
  await capture('inbox');
});
