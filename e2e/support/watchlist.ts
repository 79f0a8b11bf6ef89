import type { Page } from '@playwright/test';

import type { TestClient } from './devServer';

/** Saves the client's watchlist before the app starts, as an earlier launch would have. */
export async function storeWatchlist(page: Page, client: TestClient, instruments: object[]) {
  const data = { watchlists: [{ id: '1', name: 'My list', instruments }], activeId: '1' };
  await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
    key: `sauda/${client.clientId}/watchlists`,
    value: JSON.stringify({ version: 1, data }),
  });
}
