import type { Candle } from '@/charting/candle';
import type { ChartData } from '@/charting/chartData';
import { ChartModel } from '@/charting/ChartModel';
import { buildFrame } from '@/charting/frame/buildFrame';
import type { FrameOptions, Point, TextMeasurer } from '@/charting/frame/types';
import { DEFAULT_CHART_LAYOUT, type ChartLayout } from '@/charting/layout';
import { DEFAULT_BAR_WIDTH, getVisibleRange, type Viewport } from '@/charting/viewport';

export const FRAME_OPTIONS: FrameOptions = {
  width: 390,
  height: 420,
  axisWidth: 64,
  pixelRatio: 1,
  pricePlaces: 2,
  tickSize: 0.05,
  isStale: false,
  priceLines: [],
  profiles: [],
};

const estimateTextWidth: TextMeasurer = (text) => text.length * 6;

export function createModel(indicatorIds: string[] = [], changes: Partial<ChartLayout> = {}) {
  const indicators = indicatorIds.map((id) => ({ id, params: {} }));
  return new ChartModel({ ...DEFAULT_CHART_LAYOUT, indicators, ...changes });
}

export function getChartData(model: ChartModel, candles: Candle[]): ChartData {
  const update = model.update(candles);
  if ('tick' in update) throw new Error('model.update() returned a tick instead of data.');
  return update.data;
}

export function createViewport(barCount: number, changes: Partial<Viewport> = {}): Viewport {
  const plotWidth = FRAME_OPTIONS.width - FRAME_OPTIONS.axisWidth;
  return { plotWidth, barCount, barWidth: DEFAULT_BAR_WIDTH, scrollOffset: 0, ...changes };
}

export interface FrameChanges {
  viewport?: Partial<Viewport>;
  crosshair?: Point;
  options?: Partial<FrameOptions>;
  measureText?: TextMeasurer;
}

/** Returns the arguments of `buildFrame`. */
export function getFrameInputs(
  model: ChartModel,
  candles: Candle[],
  changes: FrameChanges = {},
): Parameters<typeof buildFrame> {
  const data = getChartData(model, candles);
  const viewport = createViewport(data.barCount, changes.viewport);
  const profiles = model.computeProfiles(getVisibleRange(viewport));
  const options = { ...FRAME_OPTIONS, profiles, ...changes.options };
  return [
    data,
    viewport,
    changes.crosshair ?? null,
    options,
    changes.measureText ?? estimateTextWidth,
  ];
}

export function createFrame(...inputs: Parameters<typeof getFrameInputs>) {
  return buildFrame(...getFrameInputs(...inputs));
}
