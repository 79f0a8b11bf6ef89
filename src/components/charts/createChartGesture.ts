import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, withDecay, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findTapAction } from '@/charting/frame/buildFrame';
import type { Frame, TapAction } from '@/charting/frame/types';
import { clampNumber, getScrollLimits, panViewport, zoomViewport } from '@/charting/viewport';

import { getViewport, type ChartState } from './useChartState';

const LONG_PRESS_MS = 300;
const MAX_TAP_DISTANCE = 10;

interface ChartGestureOptions {
  state: ChartState;
  frame: DerivedValue<Frame>;
  plotWidth: number;
  height: number;
  onTap: (action: TapAction) => void;
}

/** Every handler runs on the UI thread, and only a tap calls back into React. */
export function createChartGesture({
  state,
  frame,
  plotWidth,
  height,
  onTap,
}: ChartGestureOptions) {
  const { barWidth, scrollOffset, crosshair, motionCount } = state;

  const startMotion = () => {
    'worklet';
    motionCount.set(motionCount.get() + 1);
  };
  const endMotion = () => {
    'worklet';
    motionCount.set(motionCount.get() - 1);
  };
  const moveCrosshair = (x: number, y: number) => {
    'worklet';
    crosshair.set({ x: clampNumber(x, 0, plotWidth), y: clampNumber(y, 0, height) });
  };

  const longPress = Gesture.Pan()
    .withTestId('chart-long-press')
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y }) => {
      startMotion();
      moveCrosshair(x, y);
    })
    .onUpdate(({ x, y }) => moveCrosshair(x, y))
    .onEnd(endMotion);

  // The crosshair stays after the finger lifts, and a drag then moves it without covering it.
  const pan = Gesture.Pan()
    .withTestId('chart-pan')
    .averageTouches(true)
    .onBegin(() => cancelAnimation(scrollOffset))
    .onStart(startMotion)
    .onChange(({ changeX, changeY }) => {
      const point = crosshair.get();
      if (point) moveCrosshair(point.x + changeX, point.y + changeY);
      else scrollOffset.set(panViewport(getViewport(state, plotWidth), changeX).scrollOffset);
    })
    .onEnd(({ velocityX }) => {
      if (crosshair.get()) return endMotion();
      const clamp = getScrollLimits(getViewport(state, plotWidth));
      // The decay stops below one unit a second, so its velocity stays in points and not in bars.
      const velocityFactor = 1 / barWidth.get();
      scrollOffset.set(withDecay({ velocity: velocityX, velocityFactor, clamp }, endMotion));
    });

  const pinch = Gesture.Pinch()
    .withTestId('chart-pinch')
    .onStart(() => {
      startMotion();
      crosshair.set(null);
    })
    .onChange(({ scaleChange, focalX }) => {
      const viewport = zoomViewport(getViewport(state, plotWidth), scaleChange, focalX);
      barWidth.set(viewport.barWidth);
      scrollOffset.set(viewport.scrollOffset);
    })
    .onEnd(endMotion);

  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const action = crosshair.get() ? undefined : findTapAction(frame.get(), { x, y });
      if (action) scheduleOnRN(onTap, action);
      crosshair.set(null);
    });

  return Gesture.Race(longPress, Gesture.Simultaneous(pan, pinch), tap);
}
