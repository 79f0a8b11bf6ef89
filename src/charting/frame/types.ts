import type { ColorName } from '@/theme/themes';

import type { ChartData, IndicatorPlots } from '../chartData';
import type { VolumeProfile } from '../indicators/volumeProfile';
import type { ValueScale } from '../valueScale';
import type { IndexRange, Viewport } from '../viewport';

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

/** `segments` joins its points in pairs, so that one shape draws every wick or body of a colour. */
export type Shape = { color: ColorName; opacity?: number } & (
  | { kind: 'segments'; points: Point[]; width: number; isDashed?: boolean }
  | { kind: 'polyline'; points: Point[]; width: number }
  | { kind: 'dots'; points: Point[]; width: number }
  | { kind: 'polygon'; points: Point[]; fade?: { top: number; bottom: number } }
  | { kind: 'rectangle'; bounds: Rectangle; radius?: number; isOutline?: boolean }
  /** `y` is the vertical centre of the text. */
  | { kind: 'text'; text: string; x: number; y: number; isBold?: boolean }
);

export interface Layer {
  clip: Rectangle;
  shapes: Shape[];
}

export type TapAction =
  { kind: 'indicator'; settingIndex: number } | { kind: 'order'; orderId: string };

interface TapTarget {
  bounds: Rectangle;
  action: TapAction;
}

export interface Drawing {
  shapes: Shape[];
  targets: TapTarget[];
}

export interface Frame {
  layers: Layer[];
  targets: TapTarget[];
  /** Null without a crosshair, and while it is over an indicator's pane. */
  crosshairPrice: number | null;
}

/** An open order or an average price. */
export interface PriceLine {
  price: number;
  label: string;
  color: ColorName;
  /** Set for an order, whose line can be tapped. */
  orderId?: string;
}

/** What a frame depends on, apart from the data and the gestures. */
export interface FrameOptions {
  width: number;
  height: number;
  axisWidth: number;
  pixelRatio: number;
  pricePlaces: number;
  tickSize: number;
  isStale: boolean;
  priceLines: PriceLine[];
  profiles: VolumeProfile[];
}

export type TextMeasurer = (text: string, isBold: boolean) => number;

export interface FrameContext extends FrameOptions {
  data: ChartData;
  viewport: Viewport;
  range: IndexRange;
  measureText: TextMeasurer;
}

export interface Pane {
  top: number;
  bottom: number;
  isPricePane: boolean;
  scale: ValueScale;
  indicators: IndicatorPlots[];
}
