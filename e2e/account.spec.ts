import type { Page } from '@playwright/test';

import { PIN } from './support/devServer';
import { expect, test } from './support/fixtures';

const TABS = ['Watchlist', 'Markets', 'Orders', 'Portfolio', 'Account'] as const;
const TEST_PAN = 'ABCDE1234F';

function getPinField(page: Page) {
  return page.getByLabel('PIN', { exact: true });
}

/** Returns the colours of the screen's title and of the nearest opaque view behind it. */
function getTitleColors(page: Page, title: string) {
  return page.getByRole('heading', { name: title, exact: true }).evaluate((heading) => {
    let view: Element = heading;
    while (view.parentElement && getComputedStyle(view).backgroundColor.startsWith('rgba')) {
      view = view.parentElement;
    }
    return [getComputedStyle(heading).color, getComputedStyle(view).backgroundColor];
  });
}

test('Acceptance check 1: Fresh install', async ({ app, page, server }) => {
  await server.createInstrument({ symbol: 'UNWATCHED', ltp: '100' });
  await app.launch();
  await app.submitClientIdAndCode(await server.createAccount());
  await app.chooseNewPin();
  await app.pressButton('I understand');

  await expect(page.getByText('Add instruments from Search')).toBeVisible();
  await expect(page.getByText('0 / 50')).toBeVisible();
});

test('Acceptance check 12: Theme', async ({ app, page, server }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await app.signIn(await server.createClient());
  for (const tab of TABS) {
    await app.openTab(tab);
    expect(await getTitleColors(page, tab)).toEqual(['rgb(4, 20, 27)', 'rgb(242, 248, 250)']);
  }

  await app.pressButton(/^Settings/);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await app.pressButton('Back');

  for (const tab of TABS) {
    await app.openTab(tab);
    expect(await getTitleColors(page, tab)).toEqual(['rgb(244, 251, 255)', 'rgb(4, 20, 27)']);
  }
});

test('a changed PIN replaces the old one at the next launch', async ({ app, page, server }) => {
  await app.signIn(await server.createClient());
  await app.openSettings();
  await app.pressButton('Change PIN');
  await page.getByLabel('Current PIN').fill(PIN);
  await app.chooseNewPin('1357');
  await expect(page.getByText('Your PIN has been changed.')).toBeVisible();

  await app.launch();
  await getPinField(page).fill(PIN);
  await expect(page.getByText('That PIN is not right. 4 tries left.')).toBeVisible();
  await getPinField(page).fill('1357');

  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
});

test('a forgotten PIN is reset with a new code and the PAN', async ({ app, page, server }) => {
  const client = await server.createClient();
  await app.signIn(client);
  await app.launch();
  await app.pressButton('Forgot PIN?');
  await app.pressButton('Reset PIN');
  await app.submitCode(client.clientId);

  await page.getByLabel('PAN').fill(TEST_PAN);
  await app.pressButton('Continue');
  await app.chooseNewPin('1357');

  await expect(page.getByText('Risk disclosure on derivatives')).toBeVisible();
});

test('signing another device out ends its session', async ({ app, page, server }) => {
  const client = await server.createClient();
  const otherDevice = await server.createSession(client.clientId);
  await app.signIn(client);
  await app.openSettings();
  await app.pressButton('Signed-in devices');

  await app.pressButton('Sign out Test device');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Test device is signed out.')).toBeVisible();
  await expect(otherDevice.request('GET', '/client')).rejects.toThrow('401');
});

test('a second client on the phone sees nothing of the first', async ({ app, page, server }) => {
  await server.createInstrument({ symbol: 'FIRSTONLY', ltp: '100' });
  const firstClient = await server.createClient();
  await app.signIn(firstClient);
  await app.pressButton('Search instruments');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('FIRSTONLY');
  await app.pressButton(/^Add FIRSTONLY/);
  await app.pressButton('Back');
  await app.openSettings();
  await page.getByRole('switch', { name: /Data saver/ }).click();
  await app.pressButton('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Client ID')).toHaveValue('');

  await app.submitClientIdAndCode(await server.createAccount({ segments: ['EQ'] }));
  await app.chooseNewPin();

  await expect(page.getByText('Add instruments from Search')).toBeVisible();
  await app.openSettings();
  await expect(page.getByRole('switch', { name: /Data saver/ })).not.toBeChecked();
  await expect(page.getByText(firstClient.clientId)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(firstClient.token);
});

test.describe('with its own clock', () => {
  test.use({ serverOptions: { isolated: true } });

  test('an expiring session warns, ends and resumes on the same screen', async ({
    app,
    page,
    server,
  }) => {
    const client = await server.createClient();
    const expiresAtMs = Date.parse(client.expiresAt);
    await app.signIn(client);
    await app.openSettings();

    await server.setClock(new Date(expiresAtMs - 14 * 60_000).toISOString());
    await expect(page.getByText(/Your session ends at 19:0\d/)).toBeVisible();
    await server.setClock(new Date(expiresAtMs + 1000).toISOString());
    await expect(page.getByText('Your session has ended.')).toBeVisible();

    await app.submitClientIdAndCode(client.clientId);
    await getPinField(page).fill(PIN);
    await app.pressButton('I understand');
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
