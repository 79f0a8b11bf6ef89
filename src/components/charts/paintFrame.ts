'worklet';

import {
  ClipOp,
  PaintStyle,
  PointMode,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkCanvas,
  type SkFont,
  type SkPaint,
} from '@shopify/react-native-skia';

import type { Frame, Shape, TextMeasurer } from '@/charting/frame/types';
import type { Theme } from '@/theme/themes';

export const CHART_FONT_SIZE = 10.5;
// Half of Inter's cap height, which centres digits on a line.
const BASELINE_OFFSET = CHART_FONT_SIZE * 0.364;
const DASH_PATTERN = [3, 4];

export interface ChartFonts {
  regular: SkFont;
  semibold: SkFont;
}

export function createChartFonts(regular: SkFont, semibold: SkFont): ChartFonts {
  // Otherwise each glyph's advance is rounded to a whole point, which spaces small text unevenly.
  regular.setLinearMetrics(true);
  semibold.setLinearMetrics(true);
  return { regular, semibold };
}

export function createTextMeasurer(fonts: ChartFonts): TextMeasurer {
  return (text, isBold) => {
    const font = isBold ? fonts.semibold : fonts.regular;
    return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
  };
}

function setStroke(paint: SkPaint, width: number): void {
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
}

function drawShape(canvas: SkCanvas, paint: SkPaint, shape: Shape, fonts: ChartFonts): void {
  switch (shape.kind) {
    case 'segments':
      setStroke(paint, shape.width);
      if (shape.isDashed) paint.setPathEffect(Skia.PathEffect.MakeDash(DASH_PATTERN));
      return canvas.drawPoints(PointMode.Lines, shape.points, paint);
    case 'dots':
      setStroke(paint, shape.width);
      paint.setStrokeCap(StrokeCap.Round);
      return canvas.drawPoints(PointMode.Points, shape.points, paint);
    case 'polyline':
      setStroke(paint, shape.width);
      paint.setStrokeJoin(StrokeJoin.Round);
      return canvas.drawPath(Skia.Path.Polygon(shape.points, false), paint);
    case 'polygon':
      return canvas.drawPath(Skia.Path.Polygon(shape.points, true), paint);
    case 'rectangle': {
      const { bounds, radius = 0 } = shape;
      if (shape.isOutline) setStroke(paint, 1);
      return canvas.drawRRect({ rect: bounds, rx: radius, ry: radius }, paint);
    }
    case 'text': {
      const font = shape.isBold ? fonts.semibold : fonts.regular;
      return canvas.drawText(shape.text, shape.x, shape.y + BASELINE_OFFSET, paint, font);
    }
  }
}

function createPaint(shape: Shape, colors: Theme['colors']): SkPaint {
  const paint = Skia.Paint();
  const color = colors[shape.color];
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(shape.opacity ?? 1);
  if (shape.kind === 'polygon' && shape.fade) {
    const start = { x: 0, y: shape.fade.top };
    const end = { x: 0, y: shape.fade.bottom };
    const gradient = [Skia.Color(color), Skia.Color(`${color}00`)];
    paint.setShader(Skia.Shader.MakeLinearGradient(start, end, gradient, null, TileMode.Clamp));
  }
  return paint;
}

export function paintFrame(
  canvas: SkCanvas,
  frame: Frame,
  colors: Theme['colors'],
  fonts: ChartFonts,
): void {
  for (const { clip, shapes } of frame.layers) {
    canvas.save();
    canvas.clipRect(clip, ClipOp.Intersect, false);
    for (const shape of shapes) {
      // Skia's native drawPoints throws on an empty list.
      if ('points' in shape && shape.points.length === 0) continue;
      const paint = createPaint(shape, colors);
      drawShape(canvas, paint, shape, fonts);
      paint.dispose();
    }
    canvas.restore();
  }
}
