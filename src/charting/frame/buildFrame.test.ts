import { createCandles, generateCandles } from '../../../test/charting/candles';
import { createFrame, createModel, getFrameInputs } from '../../../test/charting/frames';
import { copyToUiRuntime } from '../../../test/charting/uiRuntime';
import { INDICATORS } from '../indicators/catalogue';
import { CHART_TYPES } from '../layout';
import { buildFrame, findTapAction } from './buildFrame';
import { positionTags } from './priceLines';
import type { Frame, PriceLine } from './types';

const candles = generateCandles(200);
const lastPrice = candles[199]!.close;
const orderLine: PriceLine = { price: lastPrice + 8, label: 'LIMIT', color: 'gain', orderId: '7' };
const ALL_FEATURES = { crosshair: { x: 100, y: 100 }, options: { priceLines: [orderLine] } };
const SERIES = [
  [],
  candles.slice(0, 1),
  createCandles(new Array(160).fill(100)),
  candles.map((candle) => ({ ...candle, volume: 0, oi: null })),
  candles,
];

function listTexts(frame: Frame) {
  return frame.layers.flatMap(({ shapes }) => shapes.filter((shape) => shape.kind === 'text'));
}

/** JSON writes NaN and the infinities as null, and no shape has a null of its own. */
function hasInvalidNumber(frame: Frame): boolean {
  return /null|NaN|Infinity|undefined/.test(JSON.stringify(frame.layers));
}

describe('with an empty, one-candle, flat, zero-volume or ordinary series', () => {
  it.each(CHART_TYPES)('draws no NaN for a %s chart', (chartType) => {
    const frames = SERIES.map((series) =>
      createFrame(createModel(['ichimoku', 'rsi'], { chartType }), series, ALL_FEATURES),
    );

    expect(frames.some(hasInvalidNumber)).toBe(false);
  });

  it.each(INDICATORS)('draws no NaN for $id', ({ id }) => {
    const frames = SERIES.map((series) => createFrame(createModel([id]), series, ALL_FEATURES));

    expect(frames.some(hasInvalidNumber)).toBe(false);
  });
});

it.each(CHART_TYPES)('builds the same %s frame on the UI runtime', (chartType) => {
  const indicatorIds = ['ichimoku', 'cpr', 'volume-profile', 'parabolic-sar', 'macd', 'rsi'];
  const inputs = getFrameInputs(createModel(indicatorIds, { chartType }), candles, ALL_FEATURES);

  expect(JSON.stringify(copyToUiRuntime(buildFrame)(...inputs))).toBe(
    JSON.stringify(buildFrame(...inputs)),
  );
});

it('builds the same frame whatever history lies off screen', () => {
  expect(createFrame(createModel(), candles.slice(100))).toEqual(
    createFrame(createModel(), candles),
  );
});

it('tags the traded price on a Heikin-Ashi chart', () => {
  const series = createCandles([90, { open: 100, high: 110, low: 95, close: 105.35 }]);

  const frame = createFrame(createModel([], { chartType: 'heikinAshi' }), series);

  expect(listTexts(frame).map(({ text }) => text)).toContain('105.35');
});

describe('crosshair', () => {
  it("shows its candle's time, OHLC and indicator values", () => {
    const series = createCandles([{ open: 100, high: 112, low: 95, close: 105 }, 107]);

    const frame = createFrame(createModel(['median-price']), series, {
      crosshair: { x: 0, y: 90 },
    });

    expect(listTexts(frame).map(({ text }) => text)).toEqual(
      expect.arrayContaining([
        '4 Jan 2027, 09:15',
        '100.00',
        '112.00',
        '95.00',
        '105.00',
        '103.50',
      ]),
    );
  });

  it('snaps its price to the tick size', () => {
    const changes = { crosshair: { x: 100, y: 133.3 }, options: { tickSize: 0.5 } };

    expect(createFrame(createModel(), candles, changes).crosshairPrice! % 0.5).toBe(0);
  });

  it("has no price over an indicator's pane", () => {
    expect(
      createFrame(createModel(['rsi']), candles, { crosshair: { x: 100, y: 380 } }).crosshairPrice,
    ).toBeNull();
  });
});

describe('taps', () => {
  const frame = createFrame(createModel(['rsi']), candles, {
    options: { priceLines: [orderLine] },
  });
  const findText = (pattern: RegExp) => listTexts(frame).find(({ text }) => pattern.test(text))!;

  it("finds an order within a thumb's reach of its label", () => {
    const { x, y } = findText(/LIMIT/);

    expect(findTapAction(frame, { x, y: y + 15 })).toEqual({ kind: 'order', orderId: '7' });
    expect(findTapAction(frame, { x, y: y + 30 })).toBeUndefined();
  });

  it('finds an indicator at its legend', () => {
    expect(findTapAction(frame, findText(/RSI/))).toEqual({ kind: 'indicator', settingIndex: 0 });
  });
});

it('moves tags apart, and keeps them inside the pane', () => {
  expect(positionTags([100, 104, -500, -600], 10, 200)).toEqual([100, 120, 10, 30]);
});
