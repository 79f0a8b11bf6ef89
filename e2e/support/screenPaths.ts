import type { Page } from '@playwright/test';

import type { PreviewApp, TabName } from './previewApp';

/** Each screen's tab, then a pattern for the name of each control to press on the way to it. */
const SCREEN_PATHS = {
  scanner: ['Markets', '^Scanner'],
  orders: ['Orders'],
  'order-detail': ['Orders', '^BUY'],
  'ticket-modify': ['Orders', '^Modify'],
  trades: ['Orders', '^Trades'],
  history: ['Orders', '^Order history'],
  gtt: ['Orders', '^Order tools', '^GTT and alerts'],
  'gtt-editor': ['Orders', '^Order tools', '^GTT and alerts', '^Modify$'],
  baskets: ['Orders', '^Order tools', '^Baskets'],
  basket: ['Orders', '^Order tools', '^Baskets', '1 order'],
  'risk-limits': ['Orders', '^Order tools', '^Risk limits'],
  positions: ['Portfolio', '^Positions'],
  'position-detail': ['Portfolio', '^Positions', 'long · avg'],
  'square-off': ['Portfolio', '^Positions', 'long · avg', '^Square off'],
  protect: ['Portfolio', '^Positions', 'long · avg', '^Protect'],
  holdings: ['Portfolio', '^Holdings'],
  'holding-detail': ['Portfolio', '^Holdings', 'shares · avg'],
  account: ['Account'],
  inbox: ['Account', '^Inbox'],
  funds: ['Account', '^Funds'],
  'add-funds': ['Account', '^Funds', '^Add funds'],
  withdraw: ['Account', '^Funds', '^Withdraw$'],
  ledger: ['Account', '^Funds', '^Ledger'],
  reports: ['Account', '^Reports'],
  support: ['Account', '^Help and about'],
  settings: ['Account', '^Settings'],
  devices: ['Account', '^Settings', '^Signed-in devices'],
  plan: ['Account', '^Settings', '^Plan and fees'],
} satisfies Record<string, [TabName, ...string[]]>;

export type ScreenName = keyof typeof SCREEN_PATHS;

/** Opens a screen from any tab. */
export async function openScreen(app: PreviewApp, page: Page, name: ScreenName): Promise<void> {
  const [tab, ...patterns] = SCREEN_PATHS[name];
  await app.openTab(tab);
  for (const pattern of patterns) {
    const options = { name: new RegExp(pattern) };
    await page.getByRole('button', options).or(page.getByRole('radio', options)).first().click();
  }
  // A screen that is loaded lazily is blank at first.
  await page.getByRole('heading').first().waitFor();
}

/** Closes every sheet and screen above the tabs. */
export async function returnToTabs(page: Page): Promise<void> {
  const backButton = page.getByRole('button', { name: /^(Back|Close)$/ }).last();
  while (await backButton.isVisible()) await backButton.click();
}

export async function waitForContent(page: Page): Promise<void> {
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
}
