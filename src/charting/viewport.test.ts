import { createViewport } from '../../test/charting/frames';
import {
  getBarIndex,
  getBarX,
  getVisibleRange,
  MAX_BAR_WIDTH,
  panViewport,
  zoomViewport,
} from './viewport';

const viewport = createViewport(1000, { scrollOffset: 100 });

it('keeps the bar under the fingers in position while zooming', () => {
  const zoomed = zoomViewport(viewport, 1.8, 120);

  expect(zoomed.barWidth).toBeCloseTo(12.6);
  expect(getBarIndex(zoomed, 120)).toBeCloseTo(getBarIndex(viewport, 120));
});

it('limits the zoom', () => {
  expect(zoomViewport(viewport, 100, 120).barWidth).toBe(MAX_BAR_WIDTH);
});

it('moves the bars as far as the finger', () => {
  expect(getBarX(panViewport(viewport, 35), 880) - getBarX(viewport, 880)).toBeCloseTo(35);
});

it.each([1e6, -1e6])('keeps bars on screen after a pan of %p', (distance) => {
  const { first, last } = getVisibleRange(panViewport(viewport, distance));

  expect(last - first).toBeGreaterThan(10);
});

it('moves nothing when older bars are prepended', () => {
  expect(getBarX({ ...viewport, barCount: 1300 }, 1180)).toBe(getBarX(viewport, 880));
});
