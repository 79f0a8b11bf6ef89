import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedStyle,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '@/theme/themes';

const ROW_GAP = spacing.sm;
const SHIFT_DURATION_MS = 150;
const AUTO_SCROLL_POINTS_PER_MS = 0.5;

/** The dragged row, and the distance of its top edge from the top of the viewport. */
type Drag = { key: string; viewportTop: number } | null;

export type WithHandle = (handle: ReactElement) => ReactNode;

export function moveKey(keys: string[], key: string, toIndex: number): string[] {
  'worklet';
  const nextKeys = keys.filter((other) => other !== key);
  nextKeys.splice(toIndex, 0, key);
  return nextKeys;
}

interface ReorderableListProps {
  keys: string[];
  /** The element passed to `withHandle` is the part of the row that starts a drag. */
  renderRow: (index: number, withHandle: WithHandle) => ReactNode;
  onReorder: (keys: string[]) => void;
  /** The list scrolls to keep this row in view. */
  revealedKey: string | undefined;
}

/** A short list whose rows take the height of the tallest, and are dragged on the UI thread. It is not virtualised. */
export function ReorderableList({ keys, renderRow, onReorder, revealedKey }: ReorderableListProps) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const order = useSharedValue(keys);
  const drag = useSharedValue<Drag>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [rowHeight, setRowHeight] = useState(0);
  const rowPitch = rowHeight + ROW_GAP;
  const contentHeight = keys.length * rowPitch;

  useEffect(() => order.set(keys), [order, keys]);

  const revealedIndex = revealedKey === undefined ? -1 : keys.indexOf(revealedKey);
  useEffect(() => {
    if (revealedIndex < 0) return;
    const rowTop = revealedIndex * rowPitch;
    const y = clamp(scrollOffset.get(), rowTop + rowPitch - viewportHeight, rowTop);
    scrollRef.current?.scrollTo({ y, animated: false });
  }, [revealedIndex, rowPitch, viewportHeight, scrollOffset, scrollRef]);

  useAnimatedReaction(
    () => ({ current: drag.get(), offset: scrollOffset.get() }),
    ({ current, offset }) => {
      if (!current) return;
      const slotIndex = Math.round((current.viewportTop + offset) / rowPitch);
      const toIndex = clamp(slotIndex, 0, order.get().length - 1);
      if (order.get()[toIndex] !== current.key) {
        order.set(moveKey(order.get(), current.key, toIndex));
      }
    },
  );

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = drag.get();
    if (!current) return;
    const isAtTop = current.viewportTop < 0;
    if (!isAtTop && current.viewportTop + rowPitch <= viewportHeight) return;
    const distance = (timeSincePreviousFrame ?? 0) * AUTO_SCROLL_POINTS_PER_MS * (isAtTop ? -1 : 1);
    const maxOffset = Math.max(0, contentHeight - viewportHeight);
    scrollTo(scrollRef, 0, clamp(scrollOffset.get() + distance, 0, maxOffset), false);
  });

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={{ height: contentHeight }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      {keys.map((key, index) => (
        <DraggableRow
          key={key}
          rowKey={key}
          {...{ order, drag, scrollOffset, rowPitch, onReorder }}
          renderContent={(withHandle) => renderRow(index, withHandle)}
          onHeight={(height) => setRowHeight((tallest) => Math.max(tallest, Math.round(height)))}
        />
      ))}
    </Animated.ScrollView>
  );
}

interface DraggableRowProps extends Pick<ReorderableListProps, 'onReorder'> {
  renderContent: (withHandle: WithHandle) => ReactNode;
  rowKey: string;
  order: SharedValue<string[]>;
  drag: SharedValue<Drag>;
  scrollOffset: SharedValue<number>;
  rowPitch: number;
  onHeight: (height: number) => void;
}

function DraggableRow({
  rowKey,
  order,
  drag,
  scrollOffset,
  rowPitch,
  renderContent,
  onReorder,
  onHeight,
}: DraggableRowProps) {
  const grabOffset = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        // Activates before the scroll view can claim the touch.
        .minDistance(0)
        .onStart(({ absoluteY }) => {
          const viewportTop = order.get().indexOf(rowKey) * rowPitch - scrollOffset.get();
          grabOffset.set(absoluteY - viewportTop);
        })
        .onUpdate(({ absoluteY }) => {
          drag.set({ key: rowKey, viewportTop: absoluteY - grabOffset.get() });
        })
        .onEnd(() => {
          drag.set(null);
          scheduleOnRN(onReorder, order.get());
        }),
    [rowKey, order, drag, scrollOffset, rowPitch, grabOffset, onReorder],
  );

  const positionStyle = useAnimatedStyle(() => {
    const current = drag.get();
    const isDragged = current?.key === rowKey;
    const translateY = isDragged
      ? current.viewportTop + scrollOffset.get()
      : withTiming(order.get().indexOf(rowKey) * rowPitch, { duration: SHIFT_DURATION_MS });
    return { zIndex: isDragged ? 1 : 0, transform: [{ translateY }] };
  });

  return (
    <Animated.View
      style={[
        { position: 'absolute', left: 0, right: 0, minHeight: rowPitch - ROW_GAP },
        positionStyle,
      ]}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      {renderContent((handle) => (
        <GestureDetector gesture={gesture}>{handle}</GestureDetector>
      ))}
    </Animated.View>
  );
}
