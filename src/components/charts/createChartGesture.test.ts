import { makeMutable } from 'react-native-reanimated';

import type { ChartData } from '@/charting/chartData';
import { EMPTY_FRAME } from '@/charting/frame/buildFrame';
import type { Point } from '@/charting/frame/types';
import type { VolumeProfile } from '@/charting/indicators/volumeProfile';
import { DEFAULT_BAR_WIDTH, getBarIndex } from '@/charting/viewport';

import { generateCandles } from '../../../test/charting/candles';
import { createModel, getChartData } from '../../../test/charting/frames';
import { copyToUiRuntime } from '../../../test/charting/uiRuntime';
import { createChartGesture } from './createChartGesture';
import { applyChartUpdate, getViewport, type ChartState } from './useChartState';

const PLOT_WIDTH = 320;
const candles = generateCandles(300);

function createChart(scrollOffset = 0) {
  const state: ChartState = {
    data: makeMutable<ChartData | null>(getChartData(createModel(), candles.slice(0, 298))),
    profiles: makeMutable<VolumeProfile[]>([]),
    barWidth: makeMutable(DEFAULT_BAR_WIDTH),
    scrollOffset: makeMutable(scrollOffset),
    crosshair: makeMutable<Point | null>(null),
    motionCount: makeMutable(0),
  };
  const options = { state, frame: makeMutable(EMPTY_FRAME), plotWidth: PLOT_WIDTH, height: 400 };
  const gestures = createChartGesture({ ...options, onTap: jest.fn() }).toGestureArray();

  function sendEvent(testId: string, handlerName: 'onStart' | 'onChange', event: object) {
    const { handlers } = gestures.find(({ config }) => config.testId === testId)!;
    copyToUiRuntime(handlers[handlerName]!, Object.values(state))(event as never);
  }
  return { state, gestures, sendEvent };
}

it('runs every gesture on the UI thread', () => {
  const { gestures } = createChart();

  expect(gestures.map(({ handlers }) => handlers.isWorklet.includes(false))).toEqual([
    false,
    false,
    false,
    false,
  ]);
});

it('zooms about the fingers', () => {
  const { state, sendEvent } = createChart(20);
  const focalIndex = getBarIndex(getViewport(state, PLOT_WIDTH), 100);

  sendEvent('chart-pinch', 'onChange', { scaleChange: 2, focalX: 100 });

  expect(state.barWidth.get()).toBe(2 * DEFAULT_BAR_WIDTH);
  expect(getBarIndex(getViewport(state, PLOT_WIDTH), 100)).toBeCloseTo(focalIndex);
});

it('drags the crosshair, and not the chart, once it shows', () => {
  const { state, sendEvent } = createChart();
  sendEvent('chart-long-press', 'onStart', { x: 100, y: 100 });

  sendEvent('chart-pan', 'onChange', { changeX: 30, changeY: -10 });

  expect([state.crosshair.get(), state.scrollOffset.get()]).toEqual([{ x: 130, y: 90 }, 0]);
});

it.each([
  ['follows new candles at the latest one', 0, 0],
  ['stays on the same candles when scrolled back', 50, 52],
])('%s', (_, scrollOffset, expectedOffset) => {
  const { state } = createChart(scrollOffset);

  copyToUiRuntime(applyChartUpdate)(state, createModel().update(candles), PLOT_WIDTH);

  expect(state.scrollOffset.get()).toBe(expectedOffset);
});
