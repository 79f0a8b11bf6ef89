import type { Page } from '@playwright/test';

import { type DevServer, PIN } from './support/devServer';
import { expect, test } from './support/fixtures';
import { addFromSearch, dragBy, getSearchField } from './support/markets';
import type { PreviewApp } from './support/previewApp';
import { storeWatchlist } from './support/watchlist';

const getRows = (page: Page) => page.getByTestId('watchlist-row');

/** Signs a new client in with `symbols`, each priced at 100, in its watchlist. */
async function fillWatchlist(app: PreviewApp, page: Page, server: DevServer, symbols: string[]) {
  const instruments = [];
  for (const symbol of symbols) {
    instruments.push(await server.createInstrument({ symbol, ltp: '100', close: '100' }));
  }
  await app.signIn(await server.createClient());
  await app.pressButton('Search instruments');
  for (const symbol of symbols) await addFromSearch(page, symbol);
  await app.pressButton('Back');
  await expect(getRows(page)).toHaveCount(symbols.length);
  return instruments;
}

/** Returns a set that follows the app's subscriptions, as read from its socket frames. */
function trackSubscriptions(page: Page): Set<string> {
  const subscribedTokens = new Set<string>();
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => {
      const frame = String(payload);
      const tokens: string[] = JSON.parse(/"tokens":(\[.*?\])/.exec(frame)?.[1] ?? '[]');
      for (const token of tokens) {
        if (frame.includes('"unsubscribe"')) subscribedTokens.delete(token);
        else subscribedTokens.add(token);
      }
    }),
  );
  return subscribedTokens;
}

test('Acceptance check 2: Watchlist edits', async ({ app, page, server }) => {
  await fillWatchlist(app, page, server, ['SWIPED', 'KEPT']);

  await dragBy(getRows(page).filter({ hasText: 'SWIPED' }), -170, 0);
  await expect(page.getByText('Removed SWIPED')).toBeVisible();
  await app.relaunch();

  await expect(getRows(page)).toHaveText([/KEPT/]);
});

test('Undo returns a swiped row, closed and tappable', async ({ app, page, server }) => {
  await fillWatchlist(app, page, server, ['UNDONE', 'BYSTANDER']);
  const row = getRows(page).filter({ hasText: 'UNDONE' });

  await dragBy(row, -170, 0);
  await app.pressButton('Undo');
  await row.click();

  await expect(page.getByRole('heading', { name: 'UNDONE' })).toBeVisible();
});

test('dragging a row by its handle reorders the list', async ({ app, page, server }) => {
  await fillWatchlist(app, page, server, ['DRAGGED', 'PASSED']);
  await app.pressButton('List options');
  await app.pressButton('Reorder or remove');

  await dragBy(page.getByTestId('drag-handle').first(), 0, 90);
  await expect(page.getByTestId('edit-row').last()).toContainText('DRAGGED');
  await app.relaunch();

  await expect(getRows(page)).toHaveText([/PASSED/, /DRAGGED/]);
});

test('a trade changes the row and the quote', async ({ app, page, server }) => {
  const [instrument] = await fillWatchlist(app, page, server, ['TICKING']);

  await server.printTrade(instrument!.token, '102.50');

  await expect(getRows(page)).toContainText('+2.50 (+2.50%)');
  await getRows(page).click();
  await expect(page.getByTestId('quote-price')).toHaveText('₹102.50');
});

test('a price change flashes its row', async ({ app, page, server }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const [instrument] = await fillWatchlist(app, page, server, ['FLASHING']);
  await expect(getRows(page)).toContainText('100.00');
  const flash = page.getByTestId('tick-flash');
  await flash.evaluate((element: HTMLElement) => {
    new MutationObserver(() => {
      if (Number(element.style.opacity) > 0) element.dataset.wasVisible = 'true';
    }).observe(element, { attributeFilter: ['style'] });
  });

  await server.printTrade(instrument!.token, '101');

  await expect(flash).toHaveAttribute('data-was-visible', 'true');
  await expect(flash).toHaveCSS('opacity', '0');
});

test('only the rows in view of a full list are subscribed', async ({ app, page, server }) => {
  const instruments: { token: string }[] = [];
  for (let number = 1; number <= 50; number++) {
    instruments.push(await server.createInstrument({ symbol: `ROW${number}`, ltp: '100' }));
  }
  const client = await server.createClient();
  await storeWatchlist(page, client, instruments);
  const subscribedTokens = trackSubscriptions(page);
  await app.signIn(client);
  await expect(getRows(page).first()).toContainText('100.00');

  await getRows(page).first().hover();
  await page.mouse.wheel(0, 5000);

  await expect(getRows(page).filter({ hasText: 'ROW50' })).toContainText('100.00');
  await expect.poll(() => subscribedTokens.has(instruments[0]!.token)).toBe(false);
  await expect.poll(() => subscribedTokens.size).toBeLessThanOrEqual(16);
});

test('search works offline from the cached master', async ({ app, page, server }) => {
  await server.createInstrument({ symbol: 'RELIANCE', name: 'Reliance Industries', ltp: '1400' });
  await app.signIn(await server.createClient());
  const masterReply = page.waitForResponse(
    (response) =>
      response.url().endsWith('/instruments/master') && response.request().method() === 'GET',
  );
  await app.pressButton('Search instruments');
  await (await masterReply).finished();

  await page.context().setOffline(true);
  await getSearchField(page).fill('relaince');

  await expect(page.getByRole('button', { name: 'Add RELIANCE, NSE' })).toBeVisible();
});

test('a saved scan finds a rising share after a relaunch', async ({ app, page, server }) => {
  const { token } = await server.createInstrument({ symbol: 'SOARING', ltp: '100', close: '100' });
  await server.printTrade(token, '131', 10);
  await app.signIn(await server.createClient());
  await app.openTab('Markets');
  await page.getByRole('radio', { name: 'Scanner' }).click();
  await app.pressButton(/^New scan/);
  await page.getByLabel('Scan name').fill('Big movers');
  await page.getByLabel('Value 1', { exact: true }).fill('30');
  await app.pressButton('Save scan');
  await page.getByTestId('scan-match').waitFor();

  await app.relaunch();
  await app.openTab('Markets');
  await page.getByRole('radio', { name: 'Scanner' }).click();
  await app.pressButton(/^Big movers/);

  await expect(page.getByTestId('scan-match')).toHaveText([/SOARING.*Change: \+31\.00%/]);
  await page.getByTestId('scan-match').click();
  await expect(page.getByRole('heading', { name: 'SOARING' })).toBeVisible();
});

test('leaving the scan editor with changes asks first', async ({ app, page, server }) => {
  await app.signIn(await server.createClient());
  await app.openTab('Markets');
  await page.getByRole('radio', { name: 'Scanner' }).click();
  await app.pressButton(/^New scan/);
  await page.getByLabel('Scan name').fill('Unsaved');

  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await expect(page.getByLabel('Scan name')).toHaveValue('Unsaved');

  await app.pressButton('Back');
  await app.pressButton('Discard');
  await expect(page.getByText('My scans')).toBeVisible();
});

test('keeps an unsaved scan across a new sign-in', async ({ app, page, server }) => {
  const client = await server.createClient({ segments: ['EQ'] });
  await app.signIn(client);
  await app.openTab('Markets');
  await page.getByRole('radio', { name: 'Scanner' }).click();
  await app.pressButton(/^New scan/);
  await page.getByLabel('Scan name').fill('Unsaved');
  await page.getByLabel('Value 1', { exact: true }).fill('2.5');

  await client.request('POST', '/auth/sign-out');
  await app.submitClientIdAndCode(client.clientId);
  await page.getByLabel('PIN', { exact: true }).fill(PIN);

  await expect(page.getByLabel('Scan name')).toHaveValue('Unsaved');
  await expect(page.getByLabel('Value 1', { exact: true })).toHaveValue('2.5');
  await app.pressButton('Back');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});
