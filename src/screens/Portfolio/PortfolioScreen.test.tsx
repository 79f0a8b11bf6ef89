import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { CLIENT } from '../../../test/accountData';
import {
  buildErrorReply,
  NO_REPLY,
  type StubReplies,
  type StubRequest,
} from '../../../test/apiStub';
import { goLive, goOffline, publishQuote } from '../../../test/market';
import { buildOrder } from '../../../test/orderData';
import { buildHolding, buildPosition } from '../../../test/portfolioData';
import { renderScreen } from '../../../test/render';
import { PortfolioScreen } from './PortfolioScreen';

async function renderPortfolio(replies: StubReplies = {}) {
  const result = await renderScreen(<PortfolioScreen />, {
    'GET /positions': { items: [buildPosition()] },
    'GET /holdings': { items: [buildHolding({ t1Qty: 5, collateralQty: 15 })] },
    'GET /holdings/prices': { items: [{ token: '1', ltp: '110.00', close: '108.00' }] },
    ...replies,
  });
  goLive();
  return result;
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function openPositionAction(name: string) {
  fireEvent.press(await screen.findByTestId('position-row'));
  pressButton(name);
}

function openHoldings() {
  fireEvent.press(screen.getByRole('radio', { name: /^Holdings/ }));
}

describe('positions', () => {
  it('updates the total after charges as the price ticks', async () => {
    await renderPortfolio();
    await screen.findByLabelText('P&L after charges: −₹10.00');

    publishQuote('1', 102.5);

    expect(screen.getByLabelText('P&L after charges: +₹90.00')).toBeOnTheScreen();
  });

  it("shows a carried position's overall and today's P&L", async () => {
    const carried = buildPosition({ carryForward: true, markCost: '4400', ltp: '120' });
    await renderPortfolio({ 'GET /positions': { items: [carried] } });

    expect(await screen.findByTestId('position-row')).toHaveTextContent(
      /\+800\.00.*Today \+400\.00/,
    );
  });

  it('says that a CNC buy has moved to Holdings', async () => {
    await renderPortfolio({
      'GET /positions': { items: [buildPosition({ product: 'CNC', netQty: 0 })] },
      'GET /holdings': { items: [buildHolding({ qty: 40, boughtTodayQty: 40 })] },
    });

    expect(await screen.findByText('40 moved to Holdings')).toBeOnTheScreen();
  });

  it('lists the working legs of a bracket position', async () => {
    const legFields = {
      product: 'BO',
      positionProduct: 'BO',
      role: 'stopLoss',
      status: 'triggerPending',
    } as const;
    const leg = buildOrder({ ...legFields, token: '1', side: 'SELL', qty: 40, trigger: '95.00' });
    await renderPortfolio({
      'GET /positions': { items: [buildPosition({ product: 'BO' })] },
      'GET /orders': { items: [leg] },
    });

    fireEvent.press(await screen.findByTestId('position-row'));

    expect(await screen.findByLabelText('Stop-loss order: 40 at 95.00')).toBeOnTheScreen();
  });

  it('offers Retry when nothing has loaded', async () => {
    const { api } = await renderPortfolio({ 'GET /positions': NO_REPLY });
    await screen.findByText('This did not load');
    api.replies['GET /positions'] = { items: [buildPosition()] };

    pressButton('Retry');

    expect(await screen.findByTestId('position-row')).toBeOnTheScreen();
  });

  it.each([
    ['All', 'Sell 40 at market', undefined],
    ['25%', 'Sell 10 at market', 10],
  ])('squares off %s of a position', async (part, buttonName, expectedQty) => {
    const { api } = await renderPortfolio({ 'POST /positions/square-off': { items: [] } });
    await openPositionAction('Square off');

    fireEvent.press(screen.getByRole('radio', { name: part }));
    pressButton(buttonName);

    await waitForElementToBeRemoved(() => screen.queryByText('Square off INFY'));
    const [request] = api.getRequests('POST /positions/square-off');
    expect({ qty: undefined, ...(request?.body as object) }).toMatchObject({
      token: '1',
      product: 'MIS',
      qty: expectedQty,
    });
  });

  it.each([
    ['Exit at a limit price', 'open'],
    ['Exit with an AMO', 'closed'],
  ] as const)('opens an exit ticket from "%s"', async (buttonName, marketState) => {
    const { onNavigate } = await renderPortfolio({
      'GET /positions': { items: [buildPosition({ product: 'CNC' })] },
    });
    goLive({ EQ: marketState });
    await openPositionAction('Square off');

    pressButton(buttonName);

    expect(onNavigate).toHaveBeenCalledWith('OrderTicket', {
      token: '1',
      side: 'SELL',
      product: 'CNC',
      qty: 40,
      price: '100.00',
    });
  });

  it('hides Exit all while the market of every position is closed', async () => {
    await renderPortfolio();
    await screen.findByRole('button', { name: 'Exit all positions' });

    goLive({ EQ: 'closed' });

    expect(screen.queryByRole('button', { name: 'Exit all positions' })).toBeNull();
  });

  it('offers Square off but not Add in an inactive segment', async () => {
    await renderPortfolio({ 'GET /client': { ...CLIENT, segmentsEnabled: ['COM'] } });

    fireEvent.press(await screen.findByTestId('position-row'));

    await screen.findByText(/^Equity trading is not active/);
    expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Square off' })).toBeEnabled();
  });

  it('keeps one native modal while the sheets replace each other', async () => {
    await renderPortfolio();
    fireEvent.press(await screen.findByTestId('position-row'));
    const modal = screen.UNSAFE_getByType(Modal).instance;

    pressButton('Square off');

    expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
  });

  it('refuses to square off more than is held', async () => {
    await renderPortfolio();
    await openPositionAction('Square off');

    fireEvent.changeText(screen.getByLabelText('Quantity'), '41');

    expect(screen.getByText('You hold only 40')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /at market/ })).toBeDisabled();
  });

  it('sends no square-off while offline', async () => {
    const { api } = await renderPortfolio();
    await openPositionAction('Square off');
    goOffline();

    pressButton('Sell 40 at market');

    expect(screen.getByTestId('toast')).toHaveTextContent(/offline/);
    expect(api.getRequests('POST /positions/square-off')).toEqual([]);
  });

  it('shows why a conversion was refused', async () => {
    const refusal = buildErrorReply(422, 'INSUFFICIENT_FUNDS', 'You need ₹1,240 more.');
    await renderPortfolio({ 'POST /positions/convert': refusal });
    await openPositionAction('Convert');

    pressButton('Convert 40 to CNC');

    expect(await screen.findByText('You need ₹1,240 more.')).toBeOnTheScreen();
  });

  it('offers neither conversion nor protection for a bracket', async () => {
    await renderPortfolio({ 'GET /positions': { items: [buildPosition({ product: 'BO' })] } });

    fireEvent.press(await screen.findByTestId('position-row'));

    expect(screen.getByRole('button', { name: 'Square off' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Convert|Protect)$/ })).toBeNull();
  });

  it('shows what a stop-loss would lose before it is saved', async () => {
    await renderPortfolio();
    await openPositionAction('Protect');

    fireEvent.changeText(screen.getByLabelText('Stop-loss'), '95');

    expect(screen.getByLabelText('P&L at the stop-loss: −₹200.00')).toBeOnTheScreen();
  });
});

describe('holdings', () => {
  it('are shown first when there is no position', async () => {
    await renderPortfolio({ 'GET /positions': { items: [] } });

    expect(await screen.findByTestId('holding-row')).toBeOnTheScreen();
  });

  it('offers only an exit when equity is not active on the account', async () => {
    await renderPortfolio({ 'GET /client': { ...CLIENT, segmentsEnabled: ['COM'] } });
    openHoldings();

    fireEvent.press(await screen.findByTestId('holding-row'));

    expect(await screen.findByText(/^Equity trading is not active/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Buy|Sell)$/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'Exit holding' })).toBeEnabled();
  });

  it('opens a CNC sell ticket for the unpledged shares', async () => {
    const { onNavigate } = await renderPortfolio();
    openHoldings();
    fireEvent.press(await screen.findByTestId('holding-row'));

    pressButton('Sell');

    expect(onNavigate).toHaveBeenCalledWith('OrderTicket', {
      token: '1',
      side: 'SELL',
      product: 'CNC',
      qty: 10,
    });
  });

  it('totals 500 holdings from their pages, the snapshot and the streamed prices', async () => {
    const holdings = Array.from({ length: 500 }, (_, index) => buildHolding({ token: `${index}` }));
    await renderPortfolio({
      'GET /holdings': ({ query }: StubRequest) => {
        const end = Number(query.cursor ?? 0) + 200;
        return {
          items: holdings.slice(end - 200, end),
          nextCursor: end < 500 ? `${end}` : undefined,
        };
      },
      'GET /holdings/prices': {
        items: holdings.map(({ token }) => ({ token, ltp: '110.00', close: '108.00' })),
      },
    });
    openHoldings();
    await screen.findByLabelText('Current value: ₹13,75,000.00');

    publishQuote('0', 120, 108);

    expect(screen.getByLabelText('Current value: ₹13,75,250.00')).toBeOnTheScreen();
  });
});
