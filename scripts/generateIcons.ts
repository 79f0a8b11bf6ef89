// Draws the app icon, Android's adaptive icon and the splash image into assets/.
import { writeFileSync } from 'node:fs';

import loadCanvasKit, { type Canvas, type CanvasKit } from 'canvaskit-wasm';

import { CANDLE_MARK } from '@/theme/candleMark';
import { themes } from '@/theme/themes';

const IMAGE_SIZE = 1024;
const { colors } = themes.dark;

function drawBackdrop(kit: CanvasKit, canvas: Canvas): void {
  const stops = [colors.elevatedBackground, colors.screenBackground];
  const paint = new kit.Paint();
  paint.setShader(
    kit.Shader.MakeLinearGradient(
      [0, 0],
      [IMAGE_SIZE, IMAGE_SIZE],
      stops.map((color) => kit.parseColorString(color)),
      null,
      kit.TileMode.Clamp,
    ),
  );
  canvas.drawPaint(paint);
}

/** `scale` is the size of the mark's unit square as a fraction of the image. */
function drawMark(kit: CanvasKit, canvas: Canvas, scale: number): void {
  const size = IMAGE_SIZE * scale;
  canvas.translate((IMAGE_SIZE - size) / 2, (IMAGE_SIZE - size) / 2);
  canvas.scale(size, size);
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  for (const { x, y, width, height, radius, color } of CANDLE_MARK) {
    paint.setColor(kit.parseColorString(colors[color]));
    canvas.drawRRect(kit.RRectXY(kit.XYWHRect(x, y, width, height), radius, radius), paint);
  }
}

function writeImage(kit: CanvasKit, name: string, scale: number, hasBackdrop = false): void {
  const surface = kit.MakeSurface(IMAGE_SIZE, IMAGE_SIZE);
  if (!surface) throw new Error(`CanvasKit made no surface for ${name}`);
  if (hasBackdrop) drawBackdrop(kit, surface.getCanvas());
  drawMark(kit, surface.getCanvas(), scale);
  const png = surface.makeImageSnapshot().encodeToBytes();
  if (!png) throw new Error(`CanvasKit could not encode ${name}`);
  writeFileSync(`assets/${name}`, png);
}

void loadCanvasKit().then((kit) => {
  writeImage(kit, 'icon.png', 1, true);
  // A launcher may mask everything outside the central 61% circle.
  writeImage(kit, 'adaptive-icon.png', 0.7);
  writeImage(kit, 'splash-icon.png', 1);
});
