import { expect, test } from '../support/screenshots';

test('first sign-in', async ({ app, page, server, capture }) => {
  const clientId = await server.createAccount();
  await app.launch();
  await page.getByLabel('Client ID').waitFor();
  await capture('client-id');

  await page.getByLabel('Client ID').fill(clientId);
  await app.pressButton('Send code');
  const codeField = page.getByLabel('Code', { exact: true });
  await codeField.waitFor();
  const code = await server.readLatestCode(clientId);
  await codeField.fill(code === '481903' ? '481904' : '481903');
  await expect(page.getByText('2 tries left')).toBeVisible();
  await capture('wrong-code');

  await codeField.fill(code);
  await page.getByLabel('New PIN').fill('25');
  await capture('first-pin');

  await app.chooseNewPin();
  await expect(page.getByText('Risk disclosure')).toBeVisible();
  await capture('risk-disclosure');
});

test('account and settings', async ({ app, page, server, capture }) => {
  await app.signIn(await server.createClient());
  await app.openTab('Account');
  await expect(page.getByText('EQUITY')).toBeVisible();
  await capture('account');

  await app.pressButton(/^Settings/);
  await capture('settings');

  await app.pressButton('Sign out');
  await capture('sign-out');
});
