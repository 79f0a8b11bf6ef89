const CANDLES = [
  { centerX: 0.3, centerY: 0.6, color: 'brand' },
  { centerX: 0.5, centerY: 0.5, color: 'brand' },
  { centerX: 0.7, centerY: 0.38, color: 'highlight' },
] as const;

const WICK = { width: 0.03, height: 0.4, radius: 0.015 };
const BODY = { width: 0.14, height: 0.22, radius: 0.035 };

/** The logo's rounded rectangles in a unit square. The sign-in screen and the icons draw them. */
export const CANDLE_MARK = CANDLES.flatMap(({ centerX, centerY, color }) =>
  [WICK, BODY].map((part) => ({
    ...part,
    x: centerX - part.width / 2,
    y: centerY - part.height / 2,
    color,
  })),
);
