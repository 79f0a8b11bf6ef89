import { generateCandles } from '../../test/charting/candles';
import { createModel, getChartData } from '../../test/charting/frames';
import { applyChartTick } from './chartData';
import { CHART_TYPES } from './layout';

const INDICATOR_IDS = ['ichimoku', 'macd', 'rsi'];
const candles = generateCandles(120);
const lastCandle = candles[119]!;
const tickedCandles = [...candles.slice(0, -1), { ...lastCandle, close: 1300, low: 1300 }];

it.each(CHART_TYPES)('gives a %s chart the same data after a tick as when rebuilt', (chartType) => {
  const model = createModel(INDICATOR_IDS, { chartType });
  let data = getChartData(model, candles);

  const update = model.update(tickedCandles);
  if ('tick' in update) applyChartTick(data, update.tick);
  else data = update.data;

  expect(data).toEqual(getChartData(createModel(INDICATOR_IDS, { chartType }), tickedCandles));
});

it('sends only the last bar for a tick', () => {
  const model = createModel(INDICATOR_IDS);
  model.update(candles);

  expect(model.update(tickedCandles)).toMatchObject({ tick: { lastPrice: 1300 } });
});

it.each([
  ['new candles', candles.slice(0, 100), candles],
  ['older candles', candles.slice(40), candles],
  [
    'a corrected closed candle',
    [...candles.slice(0, 118), { ...candles[118]!, close: 1 }, { ...lastCandle }],
    candles,
  ],
  ['a shorter history', candles, candles.slice(0, 60)],
])('matches a rebuild after %s', (_, before, after) => {
  const model = createModel(INDICATOR_IDS, { chartType: 'heikinAshi' });
  model.update(before);

  expect(getChartData(model, after)).toEqual(
    getChartData(createModel(INDICATOR_IDS, { chartType: 'heikinAshi' }), after),
  );
});

it('skips an indicator that the catalogue no longer has', () => {
  const { indicators } = getChartData(createModel(['removed', 'rsi']), candles);

  expect(indicators).toMatchObject([{ settingIndex: 1, title: 'RSI 14' }]);
});
