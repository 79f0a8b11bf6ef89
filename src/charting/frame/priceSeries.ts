'worklet';

import type { ColorName } from '@/theme/themes';

import type { ChartType } from '../layout';
import { getValueY } from '../valueScale';
import { getMaximumVolume, getSnappedBarX, snapToPixel, VOLUME_HEIGHT_FRACTION } from './panes';
import type { FrameContext, Pane, Point, Shape } from './types';

const BODY_WIDTH_FRACTION = 0.7;

type SeriesBuilder = (context: FrameContext, pane: Pane) => Shape[];

/** One bar in screen coordinates: the four prices are y values. */
interface ScreenBar {
  index: number;
  x: number;
  open: number;
  high: number;
  low: number;
  close: number;
  isRising: boolean;
  isAbovePreviousClose: boolean;
}

function listScreenBars(context: FrameContext, { scale }: Pane): ScreenBar[] {
  const { data, range } = context;
  const getY = (price: number) => snapToPixel(context, getValueY(scale, price));
  const bars: ScreenBar[] = [];
  for (let index = range.first; index <= range.last; index++) {
    const open = data.open[index]!;
    const close = data.close[index]!;
    bars.push({
      index,
      x: getSnappedBarX(context, index),
      open: getY(open),
      high: getY(data.high[index]!),
      low: getY(data.low[index]!),
      close: getY(close),
      isRising: close >= open,
      isAbovePreviousClose: close >= (data.close[index - 1] ?? open),
    });
  }
  return bars;
}

/** Returns a width that reaches whole pixels on both sides of a wick, and leaves a gap. */
export function getBodyWidth({ viewport, pixelRatio }: FrameContext): number {
  const overhang = (viewport.barWidth * BODY_WIDTH_FRACTION - 1) / 2;
  return 1 + (2 * Math.max(0, Math.round(overhang * pixelRatio - 0.25))) / pixelRatio;
}

export function createVerticalSegment(x: number, startY: number, endY: number): Point[] {
  return [
    { x, y: startY },
    { x, y: endY },
  ];
}

export function createHorizontalSegment(y: number, startX: number, endX: number): Point[] {
  return [
    { x: startX, y },
    { x: endX, y },
  ];
}

/** A body is at least one point high, so that an unchanged candle still shows. */
function getBodyBounds({ x, open, close }: ScreenBar, width: number) {
  const height = Math.max(1, Math.abs(open - close));
  return { x: x - width / 2, y: Math.min(open, close), width, height };
}

/** Builds the gaining bars in the gain colour, and the others in the loss colour. */
function buildByDirection(
  bars: ScreenBar[],
  field: 'isRising' | 'isAbovePreviousClose',
  buildShapes: (bars: ScreenBar[], color: ColorName) => Shape[],
): Shape[] {
  const gainingBars = bars.filter((bar) => bar[field]);
  const losingBars = bars.filter((bar) => !bar[field]);
  return [...buildShapes(gainingBars, 'gain'), ...buildShapes(losingBars, 'loss')];
}

function buildWicks(bars: ScreenBar[], color: ColorName): Shape {
  const points = bars.flatMap(({ x, high, low }) => createVerticalSegment(x, high, low));
  return { kind: 'segments', points, width: 1, color };
}

function buildBodies(bars: ScreenBar[], color: ColorName, width: number): Shape {
  const points = bars.flatMap((bar) => {
    const { y, height } = getBodyBounds(bar, width);
    return createVerticalSegment(bar.x, y, y + height);
  });
  return { kind: 'segments', points, width, color };
}

function buildCandles(context: FrameContext, pane: Pane): Shape[] {
  return buildByDirection(listScreenBars(context, pane), 'isRising', (bars, color) => [
    buildWicks(bars, color),
    buildBodies(bars, color, getBodyWidth(context)),
  ]);
}

/** The colour compares with the previous close, and a hollow body means a close above the open. */
function buildHollowCandles(context: FrameContext, pane: Pane): Shape[] {
  const width = getBodyWidth(context);
  return buildByDirection(listScreenBars(context, pane), 'isAbovePreviousClose', (bars, color) => {
    const interiors = bars
      .filter((bar) => bar.isRising && bar.open - bar.close > 2 && width > 2)
      .map((bar) => ({ ...bar, open: bar.open - 1, close: bar.close + 1 }));
    return [
      buildWicks(bars, color),
      buildBodies(bars, color, width),
      buildBodies(interiors, 'cardBackground', Math.max(1, width - 2)),
    ];
  });
}

function buildVolumeCandles(context: FrameContext, pane: Pane): Shape[] {
  const maximumVolume = getMaximumVolume(context);
  const getWidth = ({ index }: ScreenBar) =>
    maximumVolume === 0
      ? getBodyWidth(context)
      : 1 + ((context.viewport.barWidth - 1) * context.data.volume[index]!) / maximumVolume;
  return buildByDirection(listScreenBars(context, pane), 'isRising', (bars, color) => [
    buildWicks(bars, color),
    ...bars.map((bar): Shape => ({
      kind: 'rectangle',
      bounds: getBodyBounds(bar, getWidth(bar)),
      color,
    })),
  ]);
}

function buildOhlcBars(context: FrameContext, bars: ScreenBar[], color: ColorName): Shape[] {
  const tickLength = context.viewport.barWidth * 0.45;
  const points = bars.flatMap(({ x, open, high, low, close }) => [
    ...createVerticalSegment(x, high - 0.5, low + 0.5),
    ...createHorizontalSegment(open, x - tickLength, x),
    ...createHorizontalSegment(close, x, x + tickLength),
  ]);
  return [{ kind: 'segments', points, width: context.viewport.barWidth < 12 ? 1 : 2, color }];
}

function buildPlainBars(context: FrameContext, pane: Pane): Shape[] {
  return buildOhlcBars(context, listScreenBars(context, pane), 'foreground');
}

function buildColoredBars(context: FrameContext, pane: Pane): Shape[] {
  return buildByDirection(listScreenBars(context, pane), 'isAbovePreviousClose', (bars, color) =>
    buildOhlcBars(context, bars, color),
  );
}

function listClosePoints(context: FrameContext, pane: Pane): Point[] {
  return listScreenBars(context, pane).map(({ x, close }) => ({ x, y: close }));
}

function buildLine(context: FrameContext, pane: Pane): Shape[] {
  const points = listClosePoints(context, pane);
  const latestPoints = context.range.last === context.data.barCount - 1 ? points.slice(-1) : [];
  return [
    { kind: 'polyline', points, width: 1.75, color: 'brand' },
    { kind: 'dots', points: latestPoints, width: 6, color: 'brand' },
  ];
}

function buildMountain(context: FrameContext, pane: Pane): Shape[] {
  const ridge = listClosePoints(context, pane);
  const base = [...ridge.slice(-1), ...ridge.slice(0, 1)].map(({ x }) => ({ x, y: pane.bottom }));
  const fade = { top: pane.scale.top, bottom: pane.bottom };
  return [
    { kind: 'polygon', points: [...ridge, ...base], fade, color: 'brand', opacity: 0.35 },
    ...buildLine(context, pane),
  ];
}

/** A line changes thickness where it passes the previous line's start: the last peak or trough. */
function buildKagi(context: FrameContext, pane: Pane): Shape[] {
  const { data } = context;
  const thickPoints: Point[] = [];
  const thinPoints: Point[] = [];
  for (const { index, x, open, close } of listScreenBars(context, pane)) {
    const endPoints = data.isYang[index] ? thickPoints : thinPoints;
    if (index === 0) {
      endPoints.push(...createVerticalSegment(x, open, close));
      continue;
    }
    const startPoints = data.isYang[index - 1] ? thickPoints : thinPoints;
    const breakY = startPoints === endPoints ? close : getValueY(pane.scale, data.open[index - 1]!);
    // The connector overlaps both verticals, which squares the corners.
    const overlap = startPoints === thickPoints ? 1.25 : 0.5;
    startPoints.push(
      ...createHorizontalSegment(open, getSnappedBarX(context, index - 1) - overlap, x + overlap),
      ...createVerticalSegment(x, open, breakY),
    );
    endPoints.push(...createVerticalSegment(x, breakY, close));
  }
  return [
    { kind: 'segments', points: thinPoints, width: 1, color: 'loss' },
    { kind: 'segments', points: thickPoints, width: 2.5, color: 'gain' },
  ];
}

export function buildPriceSeries(context: FrameContext, pane: Pane): Shape[] {
  const builders: Record<ChartType, SeriesBuilder> = {
    candle: buildCandles,
    hollowCandle: buildHollowCandles,
    heikinAshi: buildCandles,
    bar: buildPlainBars,
    coloredBar: buildColoredBars,
    volume: buildVolumeCandles,
    line: buildLine,
    mountain: buildMountain,
    aagi: buildKagi,
  };
  return builders[context.data.chartType](context, pane);
}

export function buildVolumeBars(context: FrameContext, pane: Pane): Shape[] {
  const maximumVolume = getMaximumVolume(context);
  if (maximumVolume === 0) return [];
  const heightPerUnit = (pane.bottom * VOLUME_HEIGHT_FRACTION) / maximumVolume;
  return buildByDirection(listScreenBars(context, pane), 'isRising', (bars, color) => {
    const points = bars.flatMap(({ x, index }) =>
      createVerticalSegment(
        x,
        pane.bottom,
        pane.bottom - context.data.volume[index]! * heightPerUnit,
      ),
    );
    return [{ kind: 'segments', points, width: getBodyWidth(context), color, opacity: 0.28 }];
  });
}
