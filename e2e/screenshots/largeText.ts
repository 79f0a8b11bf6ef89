import { getMaxFontScale, MAX_BUTTON_FONT_SCALE, textVariants } from '@/theme/typography';

import { OrderScreens, placeOrder } from '../support/orders';
import { fillOrder } from '../support/portfolio';
import { expect, test } from '../support/screenshots';
import { storeWatchlist } from '../support/watchlist';

// A browser has no text size setting, so this applies the limits of Text and Button. It cannot
// set `fontScale`: layouts that stack by it, such as market depth, stay side by side here.
const LARGE_TEXT_CSS = Object.values(textVariants)
  .flatMap(({ fontSize, lineHeight }) => {
    const selector = `[style*="font-size: ${fontSize}px"][style*="font-family: Inter"]`;
    const createRule = (target: string, scale: number) => `${target} {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
      min-width: 0;
    }`;
    return [
      createRule(selector, getMaxFontScale(fontSize)),
      createRule(`button > ${selector}[style*="text-align: center"]`, MAX_BUTTON_FONT_SCALE),
    ];
  })
  .join('\n');

test('text at 200%', async ({ app, page, server, capture }) => {
  const share = await server.createInstrument({ symbol: 'HDFCBANK', ltp: '968.35', close: '972' });
  const holdings = [{ token: share.token, qty: 120, avgCost: '842.10' }];
  const client = await server.createClient({ holdings });
  await fillOrder(client, share.token, 'BUY', 50);
  await placeOrder(client, share.token, { qty: 100, price: '960' });
  await storeWatchlist(page, client, [share]);
  await app.signIn(client);
  await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await capture('watchlist');

  await page.getByTestId('watchlist-row').click();
  await capture('quote');
  await app.pressButton('Buy');
  await expect(new OrderScreens(page, app).confirmButton).toBeEnabled();
  await capture('ticket');
  await app.pressButton('Close');
  await app.pressButton('Back');

  await app.openTab('Orders');
  await capture('orders');
  await app.openTab('Portfolio');
  await capture('positions');
  await page.getByTestId('position-row').click();
  await capture('position-detail');
  await app.pressButton('Close');
  await page.getByRole('radio', { name: /^Holdings/ }).click();
  await capture('holdings');
  await app.openTab('Account');
  await capture('account');
  await app.pressButton(/^Funds/);
  await capture('funds');
});
