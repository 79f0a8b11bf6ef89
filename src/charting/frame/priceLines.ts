'worklet';

import type { ColorName } from '@/theme/themes';

import { formatFloat, getValueY } from '../valueScale';
import { clampNumber } from '../viewport';
import { buildAxisTag, buildGuide, TAG_HEIGHT } from './axes';
import { LEGEND_ROW_HEIGHT, TOUCH_HEIGHT } from './panes';
import type { Drawing, FrameContext, Pane, PriceLine, Shape } from './types';

const TAG_SPACING = TAG_HEIGHT + 2;
const LABEL_PADDING = 9;
const LABEL_MARGIN = 10;

/**
 * Returns a y for each tag, as near its line as it can be without covering another tag or leaving
 * the pane. Earlier lines have priority. A tag that finds no space gets null.
 */
export function positionTags(lineYs: number[], top: number, bottom: number): (number | null)[] {
  const takenYs: number[] = [];
  return lineYs.map((lineY) => {
    const idealY = clampNumber(lineY, top, bottom);
    const isFree = (y: number) =>
      y >= top && y <= bottom && takenYs.every((taken) => Math.abs(taken - y) > TAG_SPACING - 0.01);
    const [tagY] = [
      idealY,
      ...takenYs.flatMap((taken) => [taken - TAG_SPACING, taken + TAG_SPACING]),
    ]
      .filter(isFree)
      .sort((first, second) => Math.abs(first - lineY) - Math.abs(second - lineY));
    if (tagY !== undefined) takenYs.push(tagY);
    return tagY ?? null;
  });
}

/** A label goes on the left, clear of the latest candles, unless the legend is there. */
function buildLabel(
  context: FrameContext,
  pane: Pane,
  text: string,
  y: number,
  color: ColorName,
): Shape[] {
  const width = context.measureText(text, true) + 2 * LABEL_PADDING;
  const isBesideLegend = y < (pane.indicators.length + 0.5) * LEGEND_ROW_HEIGHT;
  const x = isBesideLegend ? context.viewport.plotWidth - width - 4 : LABEL_MARGIN;
  const bounds = { x, y: y - TAG_HEIGHT / 2, width, height: TAG_HEIGHT };
  const radius = TAG_HEIGHT / 2;
  return [
    { kind: 'rectangle', bounds, radius, color: 'cardBackground' },
    { kind: 'rectangle', bounds, radius, color, isOutline: true },
    { kind: 'text', text, x: x + LABEL_PADDING, y, isBold: true, color },
  ];
}

/** Draws the last price, orders and average prices. One off the scale is tagged at its edge. */
export function buildPriceLines(context: FrameContext, pane: Pane): Drawing & { tagYs: number[] } {
  const lastPriceLine: PriceLine = {
    price: context.data.lastPrice,
    label: '',
    color: context.isStale ? 'foregroundStale' : 'brand',
  };
  const lines = [lastPriceLine, ...context.priceLines];
  const lineYs = lines.map((line) => getValueY(pane.scale, line.price));
  const tagYs = positionTags(
    lineYs,
    pane.top + TAG_SPACING * 0.75,
    pane.bottom - TAG_SPACING * 0.75,
  );
  const guides: Shape[] = [];
  const drawing: Drawing = { shapes: [], targets: [] };
  lines.forEach((line, index) => {
    const lineY = lineYs[index]!;
    const y = tagYs[index];
    const isOnScale = lineY >= pane.top && lineY <= pane.bottom;
    if (isOnScale) guides.push(buildGuide(lineY, context.viewport.plotWidth + 2, line.color));
    if (y === null || y === undefined) return;

    const arrow = isOnScale ? '' : lineY < pane.top ? '↑ ' : '↓ ';
    if (line.label) {
      drawing.shapes.push(...buildLabel(context, pane, arrow + line.label, y, line.color));
    }
    const priceText = formatFloat(line.price, context.pricePlaces);
    drawing.shapes.push(...buildAxisTag(context, y, priceText, line.color));
    if (line.orderId === undefined) return;
    drawing.targets.push({
      bounds: { x: 0, y: y - TOUCH_HEIGHT / 2, width: context.width, height: TOUCH_HEIGHT },
      action: { kind: 'order', orderId: line.orderId },
    });
  });
  return {
    shapes: [...guides, ...drawing.shapes],
    targets: drawing.targets,
    tagYs: tagYs.filter((y) => y !== null),
  };
}
