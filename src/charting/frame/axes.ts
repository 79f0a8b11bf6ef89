'worklet';

import type { ColorName } from '@/theme/themes';

import { formatTimeMark, selectTimeMarks } from '../timeAxis';
import {
  formatFloat,
  formatRoundFloat,
  getRoundStep,
  getValueY,
  listAxisValues,
} from '../valueScale';
import { getBarX } from '../viewport';
import { TIME_AXIS_HEIGHT } from './panes';
import { createHorizontalSegment } from './priceSeries';
import type { FrameContext, Pane, Rectangle, Shape } from './types';

export const TAG_HEIGHT = 18;
const AXIS_TEXT_INSET = 8;
const MIN_PRICE_LABEL_GAP = 38;
const MIN_PANE_LABEL_GAP = 22;
const MIN_TIME_LABEL_GAP = 54;

export function buildGuide(y: number, endX: number, color: ColorName): Shape {
  const points = createHorizontalSegment(Math.floor(y) + 0.5, 0, endX);
  return { kind: 'segments', points, width: 1, color, isDashed: true };
}

/** Builds a filled label on the value axis. */
export function buildAxisTag(
  context: FrameContext,
  y: number,
  text: string,
  color: ColorName,
): Shape[] {
  const { plotWidth } = context.viewport;
  const bounds = {
    x: plotWidth + 2,
    y: y - TAG_HEIGHT / 2,
    width: context.axisWidth - 5,
    height: TAG_HEIGHT,
  };
  const x = bounds.x + (bounds.width - context.measureText(text, true)) / 2;
  return [
    { kind: 'rectangle', bounds, radius: 5, color },
    { kind: 'text', text, x, y, isBold: true, color: 'brandContrast' },
  ];
}

function listPaneAxisValues(context: FrameContext, pane: Pane): number[] {
  const { scale, isPricePane } = pane;
  const levels = isPricePane ? [] : pane.indicators.flatMap((indicator) => indicator.levels);
  if (levels.length > 1) return levels;
  const valuePerPoint = (scale.maximum - scale.minimum) / (scale.bottom - scale.top);
  const minimumStep = isPricePane
    ? Math.max(MIN_PRICE_LABEL_GAP * valuePerPoint, 10 ** -context.pricePlaces)
    : MIN_PANE_LABEL_GAP * valuePerPoint;
  const margin = TAG_HEIGHT / 2;
  const values = listAxisValues(
    scale,
    getRoundStep(minimumStep),
    pane.top + margin,
    pane.bottom - margin,
  );
  // The space for volume can reach below zero on the scale of a cheap option.
  if (isPricePane) return values.filter((value) => value >= 0 || scale.minimum < 0);
  const isClearOfLevels = (value: number) =>
    levels.every((level) => Math.abs(value - level) >= minimumStep / 2);
  return [...levels, ...values.filter(isClearOfLevels)];
}

/** Builds a pane's grid, axis labels and bottom border. No label goes beneath a tag at `tagYs`. */
export function buildValueAxis(context: FrameContext, pane: Pane, tagYs: number[]): Shape[] {
  const { plotWidth } = context.viewport;
  const border = createHorizontalSegment(pane.bottom - 0.5, 0, context.width);
  const shapes: Shape[] = [{ kind: 'segments', points: border, width: 1, color: 'divider' }];
  for (const value of listPaneAxisValues(context, pane)) {
    const y = getValueY(pane.scale, value);
    const isLevel = pane.indicators.some((indicator) => indicator.levels.includes(value));
    shapes.push(buildGuide(y, plotWidth, isLevel ? 'outline' : 'divider'));
    if (tagYs.some((tagY) => Math.abs(tagY - y) < TAG_HEIGHT - 3)) continue;
    const text = pane.isPricePane
      ? formatFloat(value, context.pricePlaces)
      : formatRoundFloat(value);
    shapes.push({
      kind: 'text',
      text,
      x: plotWidth + AXIS_TEXT_INSET,
      y,
      color: 'foregroundMuted',
    });
  }
  return shapes;
}

/** Omits the labels that the left edge or the crosshair's `tag` would cut. */
export function buildTimeAxis(context: FrameContext, tag: Rectangle | undefined): Shape[] {
  const { data, viewport, range } = context;
  const y = context.height - TIME_AXIS_HEIGHT / 2;
  const indices = selectTimeMarks(data.timeWeight, range, MIN_TIME_LABEL_GAP / viewport.barWidth);
  return indices.flatMap((index): Shape[] => {
    const { text, isMajor } = formatTimeMark(
      data.time[index]!,
      data.timeWeight[index]!,
      data.isIntraday,
    );
    const width = context.measureText(text, isMajor);
    const x = getBarX(viewport, index) - width / 2;
    const isCut = x < 0 || (tag && x + width > tag.x && x < tag.x + tag.width);
    const color = isMajor ? 'foreground' : 'foregroundMuted';
    return isCut ? [] : [{ kind: 'text', text, x, y, isBold: isMajor, color }];
  });
}
