'worklet';

export const DEFAULT_BAR_WIDTH = 7;
const MIN_BAR_WIDTH = 1.5;
export const MAX_BAR_WIDTH = 48;
const RIGHT_MARGIN = 10;
// How much of the plot may be empty when scrolled to either end of the bars.
const MAX_EMPTY_FRACTION = 0.6;

/** Anchored to the latest bar, so that loading older bars moves nothing on screen. */
export interface Viewport {
  plotWidth: number;
  barCount: number;
  barWidth: number;
  /** How many bars the view has scrolled into the past. Negative leaves space on the right. */
  scrollOffset: number;
}

/** Both ends are included. */
export interface IndexRange {
  first: number;
  last: number;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the x of the centre of the bar at `index`. */
export function getBarX(viewport: Viewport, index: number): number {
  const barsFromRight = viewport.barCount - 0.5 - index - viewport.scrollOffset;
  return viewport.plotWidth - RIGHT_MARGIN - barsFromRight * viewport.barWidth;
}

/** The inverse of `getBarX`: fractional, and not limited to the bars that exist. */
export function getBarIndex(viewport: Viewport, x: number): number {
  return (x - getBarX(viewport, 0)) / viewport.barWidth;
}

/** Returns the bars that are on screen when drawn `shift` bars later, and one beyond each edge. */
export function getVisibleRange(viewport: Viewport, shift = 0): IndexRange {
  const rightIndex = Math.ceil(getBarIndex(viewport, viewport.plotWidth));
  return {
    first: Math.max(0, Math.floor(getBarIndex(viewport, 0)) - shift),
    last: Math.min(viewport.barCount - 1, rightIndex - shift),
  };
}

export function getScrollLimits({ plotWidth, barCount, barWidth }: Viewport): [number, number] {
  const screenBarCount = plotWidth / barWidth;
  return [
    -Math.min(screenBarCount * MAX_EMPTY_FRACTION, Math.max(0, screenBarCount - 2)),
    Math.max(0, barCount - screenBarCount * (1 - MAX_EMPTY_FRACTION)),
  ];
}

/** Moves the bars `distance` points to the right. */
export function panViewport(viewport: Viewport, distance: number): Viewport {
  const [minimum, maximum] = getScrollLimits(viewport);
  const scrollOffset = viewport.scrollOffset + distance / viewport.barWidth;
  return { ...viewport, scrollOffset: clampNumber(scrollOffset, minimum, maximum) };
}

/** Multiplies the bar width by `scale`, keeping the bar at `focalX` where it is. */
export function zoomViewport(viewport: Viewport, scale: number, focalX: number): Viewport {
  const barWidth = clampNumber(viewport.barWidth * scale, MIN_BAR_WIDTH, MAX_BAR_WIDTH);
  const zoomed = { ...viewport, barWidth };
  return panViewport(zoomed, focalX - getBarX(zoomed, getBarIndex(viewport, focalX)));
}

/** Returns how many of `times` are later than `time`. */
export function countLaterBars(times: Float64Array, time: number): number {
  let count = 0;
  while (count < times.length && times[times.length - 1 - count]! > time) count++;
  return count;
}
