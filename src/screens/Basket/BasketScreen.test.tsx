import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import type { BasketLeg } from '@/hooks/queries/baskets';

import type { StubReplies } from '../../../test/apiStub';
import { goLive } from '../../../test/market';
import { FUTURE } from '../../../test/orderData';
import { renderScreen } from '../../../test/render';
import { BasketScreen } from './BasketScreen';

function buildCallLeg(side: 'BUY' | 'SELL', strike: string, price: string, expiry = '2027-01-25') {
  const option = { instType: 'OPT', optType: 'CE', token: strike, strike, expiry } as const;
  const terms = { side, price, product: 'NRML', orderType: 'LIMIT', qty: 50 } as const;
  return { ...terms, id: strike, token: strike, instrument: { ...FUTURE, ...option } };
}

function buildPreview(rejectCode: string | null) {
  const amounts = { requiredMargin: '100.00', totalCharges: '1.00' };
  return {
    ...amounts,
    available: '900.00',
    legs: [{ ...amounts, rejectCode, rejectReason: null }],
  };
}

const LONG_CALL = buildCallLeg('BUY', '100', '6.00');

async function renderBasket(legs: BasketLeg[], replies: StubReplies = {}) {
  const result = await renderScreen(<BasketScreen route={{ params: { basketId: '7' } }} />, {
    'GET /baskets': { items: [{ id: '7', name: 'Spread', legs }] },
    'POST /baskets/preview': buildPreview(null),
    ...replies,
  });
  goLive();
  await screen.findByLabelText('Required margin: ₹100.00');
  return result;
}

it('shows the payoff of options on one underlying and expiry', async () => {
  await renderBasket([LONG_CALL, buildCallLeg('SELL', '110', '2.00')]);

  expect(screen.getByLabelText('Max profit: ₹300.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Max loss: ₹200.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Break-even: 104.00')).toBeOnTheScreen();
});

it('shows no payoff across two expiries', async () => {
  await renderBasket([LONG_CALL, buildCallLeg('SELL', '110', '2.00', '2027-02-23')]);

  expect(screen.queryByText(/^Payoff/)).toBeNull();
});

it('places the legs as AMOs once the client chooses that for a closed market', async () => {
  const { api } = await renderBasket([LONG_CALL], {
    'POST /baskets/preview': ({ body }) =>
      buildPreview(JSON.stringify(body).includes('"AMO"') ? null : 'MARKET_CLOSED'),
    'POST /baskets/place': { items: [] },
  });
  expect(screen.getByRole('button', { name: 'Place 1 order' })).toBeDisabled();

  fireEvent.press(screen.getByRole('button', { name: 'Use AMO' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Place 1 order', disabled: false }));
  fireEvent.press(screen.getByRole('button', { name: 'Place basket' }));

  await waitForElementToBeRemoved(() => screen.queryByText('Place basket'));
  expect(api.getRequests('POST /baskets/place')).toMatchObject([
    { body: { legs: [{ product: 'AMO', amoProduct: 'NRML' }] } },
  ]);
});

it('undoes the removal of the last leg', async () => {
  await renderBasket([LONG_CALL], {
    'DELETE /baskets/7/legs/100': { id: '7', name: 'Spread', legs: [] },
    'POST /baskets/7/legs': { id: '7', name: 'Spread', legs: [LONG_CALL] },
  });
  fireEvent.press(screen.getByRole('button', { name: /^Remove: / }));
  await screen.findByText('This basket is empty');

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('MARUTI 100 CE')).toBeOnTheScreen();
});

it('previews again when the market opens', async () => {
  const { api } = await renderBasket([LONG_CALL], {
    'POST /baskets/preview': buildPreview('MARKET_CLOSED'),
  });
  goLive({ FO: 'closed' });
  api.replies['POST /baskets/preview'] = buildPreview(null);

  goLive();

  expect(
    await screen.findByRole('button', { name: 'Place 1 order', disabled: false }),
  ).toBeOnTheScreen();
});

it('leaves for Orders when it is resumed after its orders were sent', async () => {
  const route = { params: { basketId: '7', isSubmitted: true } };

  const { onNavigate } = await renderScreen(<BasketScreen route={route} />);

  expect(onNavigate).toHaveBeenCalledWith('Tabs', expect.objectContaining({ screen: 'Orders' }));
});
