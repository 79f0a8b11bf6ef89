'worklet';

import type { ChartData } from '../chartData';
import { getVisibleRange, type Viewport } from '../viewport';
import { buildTimeAxis, buildValueAxis } from './axes';
import { buildCrosshair } from './crosshair';
import { buildIndicatorAreas, buildIndicatorPlots, buildProfile } from './indicatorShapes';
import { buildLegend, buildReadout } from './legend';
import { layOutPanes } from './panes';
import { buildPriceLines } from './priceLines';
import { buildPriceSeries, buildVolumeBars } from './priceSeries';
import type {
  Frame,
  FrameContext,
  FrameOptions,
  Layer,
  Pane,
  Point,
  TapAction,
  TextMeasurer,
} from './types';

const MIN_HEIGHT = 60;

export const EMPTY_FRAME: Frame = { layers: [], targets: [], crosshairPrice: null };

function buildPaneLayer(context: FrameContext, pane: Pane): Layer {
  const priceShapes = pane.isPricePane
    ? [
        ...buildVolumeBars(context, pane),
        ...context.profiles.flatMap((profile) => buildProfile(context, pane, profile)),
        ...buildPriceSeries(context, pane),
      ]
    : [];
  return {
    clip: { x: 0, y: pane.top, width: context.viewport.plotWidth, height: pane.bottom - pane.top },
    shapes: [
      ...buildIndicatorAreas(context, pane),
      ...priceShapes,
      ...buildIndicatorPlots(context, pane),
    ],
  };
}

/** Lists what to draw. Runs on the UI thread for every frame, and reads only the visible bars. */
export function buildFrame(
  data: ChartData,
  viewport: Viewport,
  crosshairPoint: Point | null,
  options: FrameOptions,
  measureText: TextMeasurer,
): Frame {
  const range = getVisibleRange(viewport);
  if (range.first > range.last || options.height < MIN_HEIGHT) return EMPTY_FRAME;
  const context = { ...options, data, viewport, range, measureText };
  const panes = layOutPanes(context);
  const priceLines = buildPriceLines(context, panes[0]!);
  const crosshair = crosshairPoint && buildCrosshair(context, panes, crosshairPoint);
  const readout = crosshair && buildReadout(context, crosshair.barIndex);
  const legends = panes.map((pane) => {
    const top = pane.isPricePane && readout ? readout.height : pane.top;
    return buildLegend(context, pane, crosshair?.barIndex ?? range.last, top);
  });
  const tagYs = crosshair ? [...priceLines.tagYs, crosshair.y] : priceLines.tagYs;
  const clip = { x: 0, y: 0, width: options.width, height: options.height };
  const axisShapes = panes.flatMap((pane) => buildValueAxis(context, pane, tagYs));
  return {
    layers: [
      { clip, shapes: [...axisShapes, ...buildTimeAxis(context, crosshair?.timeTagBounds)] },
      ...panes.map((pane) => buildPaneLayer(context, pane)),
      {
        clip,
        shapes: [
          ...priceLines.shapes,
          ...(crosshair?.shapes ?? []),
          ...legends.flatMap((legend) => legend.shapes),
          ...(readout?.shapes ?? []),
        ],
      },
    ],
    targets: [...priceLines.targets, ...legends.flatMap((legend) => legend.targets)],
    crosshairPrice: crosshair?.price ?? null,
  };
}

/** Thumb-sized targets overlap, so the one whose centre line is nearest to `point` wins. */
export function findTapAction({ targets }: Frame, { x, y }: Point): TapAction | undefined {
  return targets
    .filter(({ bounds }) => x >= bounds.x && x <= bounds.x + bounds.width)
    .map(({ bounds, action }) => ({
      action,
      reach: bounds.height / 2,
      distance: Math.abs(bounds.y + bounds.height / 2 - y),
    }))
    .filter(({ distance, reach }) => distance <= reach)
    .sort((first, second) => first.distance - second.distance)[0]?.action;
}
