'worklet';

import { MISSING_VALUE } from '@/domain/numberFormat';
import type { ColorName } from '@/theme/themes';

import type { IndicatorPlots } from '../chartData';
import { formatCompactFloat, formatFloat } from '../valueScale';
import { LEGEND_ROW_HEIGHT, TOUCH_HEIGHT } from './panes';
import type { Drawing, FrameContext, Pane, Shape } from './types';

const MARGIN = 10;
const CHIP_HEIGHT = 19;
const CHIP_PADDING = 8;
const DOT_SIZE = 6;
const WORD_GAP = 6;
const READOUT_ROW_HEIGHT = 17;

interface Word {
  text: string;
  color: ColorName;
}

function listLegendWords(
  context: FrameContext,
  indicator: IndicatorPlots,
  barIndex: number,
): Word[] {
  const valueWords = indicator.plots.flatMap(({ values, shift, color, label }) => {
    const value = values[barIndex - shift] ?? NaN;
    if (Number.isNaN(value)) return [];
    const text = indicator.isOverlay
      ? formatFloat(value, context.pricePlaces)
      : formatCompactFloat(value);
    return [{ text: label ? `${label} ${text}` : text, color }];
  });
  const isValueMissing = valueWords.length === 0 && indicator.plots.length > 0;
  const title = { text: indicator.title, color: indicator.color };
  return [title, ...(isValueMissing ? [{ ...title, text: MISSING_VALUE }] : valueWords)];
}

/** Builds a chip for each of the pane's indicators, with its values at `barIndex`, from `top` down. */
export function buildLegend(
  context: FrameContext,
  pane: Pane,
  barIndex: number,
  top: number,
): Drawing {
  const drawing: Drawing = { shapes: [], targets: [] };
  pane.indicators.forEach((indicator, row) => {
    const { color, settingIndex } = indicator;
    const y = top + 5 + (row + 0.5) * LEGEND_ROW_HEIGHT;
    const texts: Shape[] = [];
    let x = MARGIN + CHIP_PADDING + DOT_SIZE + 4;
    for (const word of listLegendWords(context, indicator, barIndex)) {
      const width = context.measureText(word.text, true);
      if (texts.length > 0 && x + width + CHIP_PADDING > context.viewport.plotWidth) break;
      texts.push({ kind: 'text', ...word, x, y, isBold: true });
      x += width + WORD_GAP;
    }
    const width = x - WORD_GAP + CHIP_PADDING - MARGIN;
    const bounds = { x: MARGIN, y: y - CHIP_HEIGHT / 2, width, height: CHIP_HEIGHT };
    const radius = CHIP_HEIGHT / 2;
    drawing.shapes.push(
      { kind: 'rectangle', bounds, radius, color: 'cardBackground', opacity: 0.9 },
      { kind: 'rectangle', bounds, radius, color, opacity: 0.13 },
      {
        kind: 'dots',
        points: [{ x: MARGIN + CHIP_PADDING + DOT_SIZE / 2, y }],
        width: DOT_SIZE,
        color,
      },
      ...texts,
    );
    drawing.targets.push({
      bounds: { ...bounds, y: y - TOUCH_HEIGHT / 2, height: TOUCH_HEIGHT },
      action: { kind: 'indicator', settingIndex },
    });
  });
  return drawing;
}

/** Builds the crosshair's OHLC, change and volume, wrapped to the chart's width. */
export function buildReadout(context: FrameContext, barIndex: number) {
  const { data, pricePlaces } = context;
  const close = data.close[barIndex]!;
  const previousClose = data.close[barIndex - 1] ?? data.open[barIndex]!;
  const percent = previousClose === 0 ? 0 : ((close - previousClose) / previousClose) * 100;
  const volume = data.volume[barIndex]!;
  const color: ColorName = close >= data.open[barIndex]! ? 'gain' : 'loss';
  const entries: (Word & { label: string })[] = [
    { label: 'O', text: formatFloat(data.open[barIndex]!, pricePlaces), color },
    { label: 'H', text: formatFloat(data.high[barIndex]!, pricePlaces), color },
    { label: 'L', text: formatFloat(data.low[barIndex]!, pricePlaces), color },
    { label: 'C', text: formatFloat(close, pricePlaces), color },
    {
      label: 'Change',
      text: `${percent > 0 ? '+' : ''}${formatFloat(percent, 2)}%`,
      color: percent < 0 ? 'loss' : 'gain',
    },
  ];
  if (volume > 0) {
    const text = volume < 1000 ? String(volume) : formatCompactFloat(volume);
    entries.push({ label: 'Volume', text, color: 'foreground' });
  }

  const texts: Shape[] = [];
  let x = MARGIN;
  let y = 5 + READOUT_ROW_HEIGHT / 2;
  for (const { label, ...word } of entries) {
    const labelWidth = context.measureText(label, false) + 3;
    const width = labelWidth + context.measureText(word.text, true);
    if (x + width > context.width - MARGIN) {
      x = MARGIN;
      y += READOUT_ROW_HEIGHT;
    }
    texts.push(
      { kind: 'text', text: label, x, y, color: 'foregroundMuted' },
      { kind: 'text', ...word, x: x + labelWidth, y, isBold: true },
    );
    x += width + 9;
  }
  const height = y + READOUT_ROW_HEIGHT / 2 + 4;
  const bounds = { x: 0, y: 0, width: context.width, height };
  const background: Shape = { kind: 'rectangle', bounds, color: 'elevatedBackground' };
  return { shapes: [background, ...texts], height };
}
