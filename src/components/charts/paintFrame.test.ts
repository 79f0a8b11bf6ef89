// Compares each chart with its image in __images__. UPDATE_IMAGES=1 rewrites them.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runInThisContext } from 'node:vm';

import { Skia } from '@shopify/react-native-skia';
import type { CanvasKit } from 'canvaskit-wasm';

import type { Frame } from '@/charting/frame/types';
import { CHART_TYPES } from '@/charting/layout';
import { themes, type Theme } from '@/theme/themes';

import { generateCandles } from '../../../test/charting/candles';
import { createFrame, createModel, FRAME_OPTIONS } from '../../../test/charting/frames';
import { copyToUiRuntime } from '../../../test/charting/uiRuntime';
import { CHART_FONT_SIZE, createChartFonts, createTextMeasurer, paintFrame } from './paintFrame';

const MAX_CHANNEL_DIFFERENCE = 8;

// CanvasKit is loaded outside Jest's sandbox, and accepts gradient colours only in an Array of its own.
const HostArray: ArrayConstructor = runInThisContext('Array');
const { Shader } = Reflect.get(globalThis, 'CanvasKit') as CanvasKit;
const makeLinearGradient = Shader.MakeLinearGradient;
beforeAll(() => {
  jest
    .spyOn(Shader, 'MakeLinearGradient')
    .mockImplementation((start, end, colors, ...rest) =>
      makeLinearGradient(start, end, HostArray.from(colors as Float32Array[]), ...rest),
    );
});
afterAll(() => jest.restoreAllMocks());

function loadFont(fileName: string) {
  const data = Skia.Data.fromBytes(readFileSync(join('assets/fonts', fileName)));
  return Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(data)!, CHART_FONT_SIZE);
}

const fonts = createChartFonts(loadFont('Inter-Regular.ttf'), loadFont('Inter-SemiBold.ttf'));
const measureText = copyToUiRuntime(createTextMeasurer)(fonts);
const paintOnUiRuntime = copyToUiRuntime(paintFrame, [Skia]);
const candles = generateCandles(240);

function rasteriseFrame(frame: Frame, { colors }: Theme): Uint8Array {
  const surface = Skia.Surface.Make(FRAME_OPTIONS.width, FRAME_OPTIONS.height)!;
  surface.getCanvas().clear(Skia.Color(colors.cardBackground));
  paintOnUiRuntime(surface.getCanvas(), frame, colors, fonts);
  return surface.makeImageSnapshot().encodeToBytes();
}

function decodePixels(png: Uint8Array) {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png))!.readPixels()!;
}

function countChangedChannels(frame: Frame, theme: Theme, name: string): number {
  const path = join(__dirname, '__images__', `${name}-${theme.scheme}.png`);
  const png = rasteriseFrame(frame, theme);
  if (process.env.UPDATE_IMAGES) writeFileSync(path, png);
  const actual = decodePixels(png);
  return decodePixels(readFileSync(path)).filter(
    (expected, index) => !(Math.abs(expected - actual[index]!) <= MAX_CHANNEL_DIFFERENCE),
  ).length;
}

describe.each(Object.values(themes))('in the $scheme theme', (theme) => {
  it.each(CHART_TYPES)('paints a %s chart', (chartType) => {
    const frame = createFrame(createModel([], { chartType }), candles, {
      measureText,
      viewport: { barWidth: 9 },
    });

    expect(countChangedChannels(frame, theme, chartType)).toBe(0);
  });

  it('paints indicators, an order and the crosshair', () => {
    const price = candles[239]!.close - 12;
    const frame = createFrame(createModel(['bollinger-bands', 'parabolic-sar', 'macd']), candles, {
      measureText,
      crosshair: { x: 150, y: 140 },
      options: { priceLines: [{ price, label: 'STOP-LOSS · SELL 50', color: 'warning' }] },
    });

    expect(countChangedChannels(frame, theme, 'indicators')).toBe(0);
  });
});
