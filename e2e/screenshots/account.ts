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

test('code lockout', async ({ app, page, server, capture }) => {
  await app.launch();
  await page.getByLabel('Client ID').fill(`${await server.createAccount()}X`);
  await app.pressButton('Send code');
  for (const [code, message] of [
    ['111111', '2 tries left'],
    ['222222', '1 try left'],
    ['333333', 'Wait a minute'],
  ] as const) {
    await page.getByLabel('Code', { exact: true }).fill(code);
    await expect(page.getByText(message)).toBeVisible();
  }
  await capture('code-lockout');
});

test('blocked account', async ({ app, page, server, capture }) => {
  await app.launch();
  await app.submitClientIdAndCode(await server.createAccount({ status: 'blocked' }));
  await expect(page.getByText('Call us')).toBeVisible();
  await capture('blocked');
});

test('PIN entry and reset', async ({ app, page, server, capture }) => {
  await app.launch();
  await app.submitClientIdAndCode((await server.createClient()).clientId);
  await app.enterPin('1111');
  await expect(page.getByText('4 tries left')).toBeVisible();
  await capture('wrong-pin');

  await app.pressButton('Forgot PIN?');
  await page.getByLabel('PAN').waitFor();
  await capture('reset-pin');
});

test('account and settings', async ({ app, page, server, capture }) => {
  const client = await server.createClient({ plan: 'flat' });
  await server.createSession(client.clientId);
  await app.signIn(client);
  await app.openTab('Account');
  await expect(page.getByText(client.clientId)).toBeVisible();
  await capture('account');

  await app.openSettings();
  await capture('settings');

  for (const [name, button, expectedText] of [
    ['change-pin', 'Change PIN', 'Enter your current PIN'],
    ['devices', 'Signed-in devices', 'THIS PHONE'],
    ['plan', /^Plan and fees/, 'Your plan'],
    ['support', 'Help and about', 'Call us'],
  ] as const) {
    await app.pressButton(button);
    await expect(page.getByText(expectedText)).toBeVisible();
    await capture(name);
    await app.pressButton('Back');
  }

  await app.pressButton('Sign out');
  await capture('sign-out');
});

test('offline', async ({ app, page, server, capture }) => {
  const client = await server.createClient();
  await app.signIn(client);
  await app.openTab('Account');
  await expect(page.getByText(client.clientId)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/^Last updated/).filter({ visible: true })).toBeVisible();
  await capture('account-offline');
});

test('PIN entry after the session has expired offline', async ({ app, page, server, capture }) => {
  const client = await server.createClient();
  await app.saveSession({ ...client, expiresAt: server.startTime });
  await page.route(
    ({ port }) => port === String(server.port),
    (route) => route.abort(),
  );
  await app.launch();
  await app.enterPin();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await capture('pin-expired-offline');
});

test.describe('with its own clock', () => {
  test.use({ serverOptions: { isolated: true } });

  test('session expiry', async ({ app, page, server, capture }) => {
    const client = await server.createClient();
    await app.signIn(client);
    await server.setClock(new Date(Date.parse(client.expiresAt) - 600_000).toISOString());
    await expect(page.getByText('Your session ends')).toBeVisible();
    await capture('expiry-warning');

    await server.setClock(new Date(Date.parse(client.expiresAt) + 1000).toISOString());
    await page.getByLabel('Client ID').waitFor();
    await capture('session-ended');
  });
});
