import type { Page } from '@playwright/test';

import type { TestClient } from './devServer';

/** Saves the client's watchlist before the app starts, as an earlier launch would have. */
export async function storeWatchlist(
  page: Page,
  client: TestClient,
  instruments: { token: string }[],
) {
  const tokens = instruments.map(({ token }) => token);
  const data = {
    watchlists: [{ id: '1', name: 'My list', position: 0, tokens }],
    instrumentsByToken: Object.fromEntries(instruments.map((item) => [item.token, item])),
    activeId: '1',
  };
  await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
    key: `sauda/${client.clientId}/watchlists`,
    value: JSON.stringify({ version: 2, data }),
  });
}
