'worklet';

import type { ColorName } from '@/theme/themes';

import type { IndicatorPlots, Plot } from '../chartData';
import type { VolumeProfile } from '../indicators/volumeProfile';
import { getValueY } from '../valueScale';
import { getBarX, getVisibleRange } from '../viewport';
import { getSnappedBarX } from './panes';
import { createHorizontalSegment, createVerticalSegment, getBodyWidth } from './priceSeries';
import type { FrameContext, Pane, Point, Shape } from './types';

const LINE_WIDTH = 1.4;
const PROFILE_WIDTH_FRACTION = 0.32;

interface PlotPoint extends Point {
  index: number;
}

/** Returns the visible points of `plot`, split at its gaps. */
function listRuns({ viewport }: FrameContext, { scale }: Pane, plot: Plot): PlotPoint[][] {
  const { first, last } = getVisibleRange(viewport, plot.shift);
  const runs: PlotPoint[][] = [];
  for (let index = first; index <= last; index++) {
    const value = plot.values[index]!;
    if (Number.isNaN(value)) continue;
    if (index === first || Number.isNaN(plot.values[index - 1])) runs.push([]);
    const x = getBarX(viewport, index + plot.shift);
    runs[runs.length - 1]!.push({ index, x, y: getValueY(scale, value) });
  }
  return runs;
}

function buildColumns(context: FrameContext, pane: Pane, plot: Plot, points: PlotPoint[]): Shape[] {
  const { open, close } = context.data;
  const zeroY = getValueY(pane.scale, 0);
  const isGain = ({ index }: PlotPoint) =>
    plot.style === 'histogram' ? plot.values[index]! >= 0 : close[index]! >= open[index]!;
  return [true, false].map((gain) => ({
    kind: 'segments',
    points: points
      .filter((point) => isGain(point) === gain)
      .flatMap(({ index, y }) => createVerticalSegment(getSnappedBarX(context, index), zeroY, y)),
    width: getBodyWidth(context),
    color: gain ? 'gain' : 'loss',
    opacity: 0.55,
  }));
}

function buildLevel(context: FrameContext, { color, label }: Plot, points: PlotPoint[]): Shape[] {
  const lastPoint = points[points.length - 1];
  if (!lastPoint) return [];
  const halfWidth = context.viewport.barWidth / 2;
  const segments = points.flatMap(({ x, y }) =>
    createHorizontalSegment(y, x - halfWidth, x + halfWidth),
  );
  const x = Math.min(lastPoint.x, context.viewport.plotWidth) - context.measureText(label, false);
  return [
    { kind: 'segments', points: segments, width: 1, color, opacity: 0.8 },
    { kind: 'text', text: label, x, y: lastPoint.y - 7, color },
  ];
}

function buildPlot(context: FrameContext, pane: Pane, plot: Plot): Shape[] {
  const { color } = plot;
  const runs = listRuns(context, pane, plot);
  switch (plot.style) {
    case 'line':
      return runs.map((points) => ({ kind: 'polyline', points, width: LINE_WIDTH, color }));
    case 'dots':
      return [{ kind: 'dots', points: runs.flat(), width: 3.5, color }];
    case 'level':
      return buildLevel(context, plot, runs.flat());
    case 'histogram':
    case 'columns':
      return buildColumns(context, pane, plot, runs.flat());
    case 'legend':
      return [];
  }
}

/** Fills between two plots, with a polygon for each stretch in which the same one is on top. */
function buildFill(context: FrameContext, pane: Pane, indicator: IndicatorPlots): Shape[] {
  const { fill, plots } = indicator;
  if (!fill) return [];
  const otherValues = plots[fill.second]!.values;
  const stretches: { color: ColorName; edge: Point[]; otherEdge: Point[] }[] = [];
  for (const point of listRuns(context, pane, plots[fill.first]!).flat()) {
    const otherPoint = { x: point.x, y: getValueY(pane.scale, otherValues[point.index]!) };
    if (Number.isNaN(otherPoint.y)) continue;
    const directionColor = point.y <= otherPoint.y ? 'gain' : 'loss';
    const color = fill.isDirectional ? directionColor : indicator.color;
    const current = stretches[stretches.length - 1];
    current?.edge.push(point);
    current?.otherEdge.push(otherPoint);
    if (current?.color !== color) stretches.push({ color, edge: [point], otherEdge: [otherPoint] });
  }
  return stretches.map(({ color, edge, otherEdge }) => ({
    kind: 'polygon',
    points: [...edge, ...otherEdge.reverse()],
    color,
    opacity: fill.isDirectional ? 0.14 : 0.06,
  }));
}

function buildLevelBand(
  { viewport }: FrameContext,
  pane: Pane,
  indicator: IndicatorPlots,
): Shape[] {
  const [lowY, highY] = indicator.levels.map((level) => getValueY(pane.scale, level));
  if (lowY === undefined || highY === undefined) return [];
  const bounds = { x: 0, y: highY, width: viewport.plotWidth, height: lowY - highY };
  return [{ kind: 'rectangle', bounds, color: indicator.color, opacity: 0.05 }];
}

/** Returns the tinted areas, which go beneath the price series. */
export function buildIndicatorAreas(context: FrameContext, pane: Pane): Shape[] {
  return pane.indicators.flatMap((indicator) => [
    ...buildLevelBand(context, pane, indicator),
    ...buildFill(context, pane, indicator),
  ]);
}

export function buildIndicatorPlots(context: FrameContext, pane: Pane): Shape[] {
  const plots = pane.indicators.flatMap((indicator) => indicator.plots);
  const isBeneathLines = (plot: Plot) => plot.style === 'histogram' || plot.style === 'columns';
  return [
    ...plots.filter(isBeneathLines),
    ...plots.filter((plot) => !isBeneathLines(plot)),
  ].flatMap((plot) => buildPlot(context, pane, plot));
}

export function buildProfile(context: FrameContext, pane: Pane, profile: VolumeProfile): Shape[] {
  const { low, rowHeight, rowVolumes, pointOfControlRow } = profile;
  const maximumWidth = context.viewport.plotWidth * PROFILE_WIDTH_FRACTION;
  return rowVolumes.map((volume, row) => {
    const top = getValueY(pane.scale, low + (row + 1) * rowHeight);
    const height = Math.max(1, getValueY(pane.scale, low + row * rowHeight) - top - 1);
    const width = (maximumWidth * volume) / rowVolumes[pointOfControlRow]!;
    const isInValueArea = row >= profile.valueAreaLowRow && row <= profile.valueAreaHighRow;
    return {
      kind: 'rectangle',
      bounds: { x: 0, y: top, width, height },
      color: row === pointOfControlRow ? 'highlight' : 'chartBlue',
      opacity: isInValueArea ? 0.35 : 0.15,
    };
  });
}
