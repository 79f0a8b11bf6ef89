import { expect, test } from './support/fixtures';
import { addFromSearch } from './support/markets';

test('a row held at the bottom edge scrolls the list to its end', async ({ app, page, server }) => {
  const symbols = [...'ABCDEFG'].map((letter) => `SCROLL${letter}`);
  for (const symbol of symbols) await server.createInstrument({ symbol, ltp: '100' });
  await app.signIn(await server.createClient());
  await app.pressButton('Search instruments');
  for (const symbol of symbols) await addFromSearch(page, symbol);
  await app.pressButton('Back');
  await page.setViewportSize({ width: 390, height: 400 });
  await app.pressButton('List options');
  await app.pressButton('Reorder or remove');

  await page.getByTestId('drag-handle').first().hover();
  await page.mouse.down();
  await page.mouse.move(40, 340, { steps: 10 });
  await expect(page.getByTestId('edit-row').last()).toBeInViewport({ ratio: 1 });
  await page.mouse.move(40, 390, { steps: 3 });
  await page.mouse.up();

  await expect(page.getByTestId('edit-row').last()).toContainText('SCROLLA');
});
