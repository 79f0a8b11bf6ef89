import type { Page } from '@playwright/test';

import type { PreviewApp } from './previewApp';

export async function openStandingInstructions(app: PreviewApp): Promise<void> {
  await app.openTab('Orders');
  await app.pressButton('Order tools');
  await app.pressButton(/^GTT and alerts/);
}

export async function pickInstrument(page: Page, symbol: string): Promise<void> {
  await page.getByRole('searchbox').or(page.getByRole('textbox')).last().fill(symbol);
  await page.getByText(symbol, { exact: true }).last().click();
}
