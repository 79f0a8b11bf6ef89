import type { Page } from '@playwright/test';

export async function pickInstrument(page: Page, symbol: string): Promise<void> {
  await page.getByRole('searchbox').or(page.getByRole('textbox')).last().fill(symbol);
  await page.getByText(symbol, { exact: true }).last().click();
}
