import { openQuote } from '../support/charts';
import { addFromSearch, getSearchField } from '../support/markets';
import { holdRequests } from '../support/requests';
import { test } from '../support/screenshots';

test('quote', async ({ app, page, server, capture }) => {
  await server.createInstrument({ symbol: 'SLOWQUOTE', ltp: '250' });
  await app.signIn(await server.createClient());
  const failRequests = await holdRequests(page, /^\/(instruments\/\d+|candles)$/);
  await openQuote(page, 'SLOWQUOTE');
  await capture('quote-loading');

  failRequests();
  await page.getByText('The circuit limits did not load.').waitFor();
  await capture('quote-error');
});

test('search', async ({ app, page, server, capture }) => {
  await app.signIn(await server.createClient());
  const failRequests = await holdRequests(page, /^\/instruments$/);
  await app.pressButton('Search instruments');
  await getSearchField(page).fill('nifty 25000 ce');
  await capture('search-loading');

  failRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('search-error');
});

test('saved scans and scan results', async ({ app, page, server, capture }) => {
  await app.signIn(await server.createClient());
  await page.route('**/scans', (route) => route.abort());
  await app.openTab('Markets');
  await page.getByRole('radio', { name: 'Scanner' }).click();
  await page.getByText('Your saved scans did not load.').waitFor();
  await capture('saved-scans-error');

  const failRequests = await holdRequests(page, /^\/scans\/run$/);
  await app.pressButton(/^Lower circuit/);
  await capture('scan-results-loading');

  failRequests();
  await page.getByText('This did not load').waitFor();
  await capture('scan-results-error');
});

test('option chain without options', async ({ app, page, server, capture }) => {
  const share = await server.createInstrument({ symbol: 'NOOPTIONS', ltp: '250' });
  await app.signIn(await server.createClient());
  // The last options can expire after the quote has offered their chain.
  await page.route(`**/instruments/${share.token}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), hasOptions: true } });
  });
  await openQuote(page, 'NOOPTIONS');
  await app.pressButton('Option chain');
  await page.getByText('No options listed').waitFor();
  await capture('option-chain-empty');
});

test('list emptied while editing', async ({ app, page, server, capture }) => {
  await server.createInstrument({ symbol: 'ONLYROW', ltp: '250' });
  await app.signIn(await server.createClient());
  await app.pressButton('Search instruments');
  await addFromSearch(page, 'ONLYROW');
  await app.pressButton('Back');
  await app.pressButton('List options');
  await app.pressButton('Reorder or remove');
  await app.pressButton('Remove ONLYROW');
  await page.getByText('This list is empty').waitFor();
  await capture('watchlist-edit-empty');
});
