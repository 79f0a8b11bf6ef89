'worklet';

import { formatDate, formatDateTime } from '@/domain/time';

import { formatCompactFloat, formatFloat, getValueAtY } from '../valueScale';
import { clampNumber, getBarIndex } from '../viewport';
import { buildAxisTag, buildGuide, TAG_HEIGHT } from './axes';
import { getSnappedBarX, TIME_AXIS_HEIGHT } from './panes';
import { createVerticalSegment } from './priceSeries';
import type { FrameContext, Pane, Point, Shape } from './types';

const TIME_TAG_PADDING = 8;

function buildTimeTag(context: FrameContext, barIndex: number, barX: number) {
  const time = context.data.time[barIndex]!;
  const text = context.data.isIntraday ? formatDateTime(time) : formatDate(time);
  const width = context.measureText(text, true) + 2 * TIME_TAG_PADDING;
  const x = clampNumber(barX - width / 2, 0, context.viewport.plotWidth - width);
  const y = context.height - TIME_AXIS_HEIGHT / 2;
  const bounds = { x, y: y - TAG_HEIGHT / 2, width, height: TAG_HEIGHT };
  const shapes: Shape[] = [
    { kind: 'rectangle', bounds, radius: 5, color: 'foreground' },
    { kind: 'text', text, x: x + TIME_TAG_PADDING, y, isBold: true, color: 'brandContrast' },
  ];
  return { shapes, bounds };
}

/** Snaps to the nearest bar, and in the price pane to the nearest tick. */
export function buildCrosshair(context: FrameContext, panes: Pane[], point: Point) {
  const { viewport, range, tickSize } = context;
  const plotHeight = context.height - TIME_AXIS_HEIGHT;
  const barIndex = clampNumber(Math.round(getBarIndex(viewport, point.x)), range.first, range.last);
  const x = getSnappedBarX(context, barIndex);
  const y = clampNumber(point.y, 0, plotHeight);
  const pane = panes.find(({ bottom }) => y <= bottom)!;
  const value = getValueAtY(pane.scale, y);
  const price = pane.isPricePane ? Math.round(value / tickSize) * tickSize : null;
  const text = price === null ? formatCompactFloat(value) : formatFloat(price, context.pricePlaces);
  const timeTag = buildTimeTag(context, barIndex, x);
  const points = createVerticalSegment(x, 0, plotHeight);
  const shapes: Shape[] = [
    { kind: 'segments', points, width: 1, color: 'foregroundMuted', isDashed: true },
    buildGuide(y, viewport.plotWidth + 2, 'foregroundMuted'),
    ...buildAxisTag(context, y, text, 'foreground'),
    ...timeTag.shapes,
  ];
  return { shapes, barIndex, price, y, timeTagBounds: timeTag.bounds };
}
