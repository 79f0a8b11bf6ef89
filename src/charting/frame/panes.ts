'worklet';

import type { IndicatorPlots } from '../chartData';
import { createValueScale } from '../valueScale';
import { getBarX, getVisibleRange, type IndexRange } from '../viewport';
import type { FrameContext, Pane } from './types';

export const TIME_AXIS_HEIGHT = 24;
export const LEGEND_ROW_HEIGHT = 24;
export const TOUCH_HEIGHT = 44;
export const VOLUME_HEIGHT_FRACTION = 0.12;
const PANE_PADDING = 10;
const MAX_PANE_FRACTION = 0.22;
const MIN_PRICE_PANE_FRACTION = 0.42;

interface Extent {
  low: number;
  high: number;
}

/** NaN fails both comparisons, so gaps are skipped. */
function extendExtent(extent: Extent, values: ArrayLike<number>, { first, last }: IndexRange) {
  for (let index = first; index <= last; index++) {
    const value = values[index]!;
    if (value < extent.low) extent.low = value;
    if (value > extent.high) extent.high = value;
  }
}

/** Rounds a length or coordinate to whole device pixels, which keeps edges sharp. */
export function snapToPixel(context: FrameContext, value: number): number {
  return Math.round(value * context.pixelRatio) / context.pixelRatio;
}

/** Returns a bar's x, placed so that a line of one point's width covers whole pixels. */
export function getSnappedBarX(context: FrameContext, index: number): number {
  return snapToPixel(context, getBarX(context.viewport, index) - 0.5) + 0.5;
}

export function getMaximumVolume({ data, range }: FrameContext): number {
  const extent = { low: 0, high: 0 };
  extendExtent(extent, data.volume, range);
  return extent.high;
}

function measureIndicators({ viewport }: FrameContext, indicators: IndicatorPlots[]): Extent {
  const extent = { low: Infinity, high: -Infinity };
  for (const { plots, levels } of indicators) {
    extendExtent(extent, levels, { first: 0, last: levels.length - 1 });
    for (const { values, style, shift } of plots) {
      // Far pivot levels would flatten the candles.
      if (style === 'level' || style === 'legend') continue;
      extendExtent(extent, values, getVisibleRange(viewport, shift));
      if (style === 'histogram' || style === 'columns') {
        extendExtent(extent, [0], { first: 0, last: 0 });
      }
    }
  }
  return extent;
}

function createPricePane(context: FrameContext, bottom: number): Pane {
  const { data, range } = context;
  const indicators = data.indicators.filter((indicator) => indicator.isOverlay);
  const extent = measureIndicators(context, indicators);
  const isCloseOnly = data.chartType === 'line' || data.chartType === 'mountain';
  extendExtent(extent, isCloseOnly ? data.close : data.low, range);
  extendExtent(extent, isCloseOnly ? data.close : data.high, range);
  if (range.last === data.barCount - 1)
    extendExtent(extent, [data.lastPrice], { first: 0, last: 0 });

  const legendHeight = Math.max(1, indicators.length) * LEGEND_ROW_HEIGHT + 2 * PANE_PADDING;
  const volumeHeight = getMaximumVolume(context) > 0 ? bottom * VOLUME_HEIGHT_FRACTION : 0;
  const scaleTop = Math.min(legendHeight, bottom / 4);
  const scaleBottom = bottom - volumeHeight - Math.min(2 * PANE_PADDING, bottom / 12);
  const scale = createValueScale(extent.low, extent.high, scaleTop, scaleBottom);
  return { top: 0, bottom, isPricePane: true, scale, indicators };
}

/** Returns the price pane, then a pane for each indicator that needs one, fitted to the view. */
export function layOutPanes(context: FrameContext): Pane[] {
  const paneIndicators = context.data.indicators.filter((indicator) => !indicator.isOverlay);
  const plotHeight = context.height - TIME_AXIS_HEIGHT;
  const fraction = (1 - MIN_PRICE_PANE_FRACTION) / Math.max(1, paneIndicators.length);
  const paneHeight = Math.floor(plotHeight * Math.min(MAX_PANE_FRACTION, fraction));
  const priceBottom = plotHeight - paneHeight * paneIndicators.length;
  const indicatorPanes = paneIndicators.map((indicator, index) => {
    const top = priceBottom + index * paneHeight;
    const bottom = top + paneHeight;
    const { low, high } = measureIndicators(context, [indicator]);
    const scaleTop = top + Math.min(LEGEND_ROW_HEIGHT + PANE_PADDING, paneHeight / 3);
    const scaleBottom = bottom - Math.min(PANE_PADDING, paneHeight / 8);
    const scale = createValueScale(low, high, scaleTop, scaleBottom);
    return { top, bottom, isPricePane: false, scale, indicators: [indicator] };
  });
  return [createPricePane(context, priceBottom), ...indicatorPanes];
}
