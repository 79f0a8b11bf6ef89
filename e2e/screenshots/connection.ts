import { TRADING_DAY } from '../support/devServer';
import { test } from '../support/screenshots';
import { storeWatchlist } from '../support/watchlist';

const PRICES = {
  RELIANCE: ['1412.6', '1394.2'],
  HDFCBANK: ['968.35', '972.5'],
  ITC: ['404', '404'],
};

test.use({ serverOptions: { isolated: true } });

test('connection states', async ({ app, page, server, context, capture }) => {
  const client = await server.createClient();
  const shares = [];
  for (const [symbol, [ltp = '', close]] of Object.entries(PRICES)) {
    shares.push(await server.createInstrument({ symbol, ltp, close }));
  }
  await storeWatchlist(page, client, shares);
  await app.signIn(client);
  await page.getByText('LIVE', { exact: true }).waitFor();
  await capture('live');

  await server.request('POST', '/dev/feed', { downSegments: ['EQ', 'FO'] });
  await page.getByText(/prices are not updating/).waitFor();
  await capture('feed-down');

  await server.setClock(`${TRADING_DAY}T18:00:00+05:30`);
  await page.getByText('MARKET CLOSED').waitFor();
  await capture('market-closed');

  await context.setOffline(true);
  await page
    .getByText(/^You are offline/)
    .first()
    .waitFor();
  await capture('offline');
});
