import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing, type ColorName } from '@/theme/themes';

import { Chip, CHIP_HIT_SLOP } from './Chip';
import { Row } from './Stack';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  disabled?: boolean;
  color?: ColorName;
}

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /**
   * `fill` stretches the chips over the row and wraps those that do not fit, `equal` gives them one
   * width, and `scroll` keeps their natural width on a row that scrolls to the screen's edges.
   * Inside another row use `natural`: on a phone, growing chips would take all of that row's width.
   */
  layout?: 'fill' | 'equal' | 'scroll' | 'natural';
  /** Follows the last chip in the `scroll` layout. */
  trailing?: ReactNode;
}

const CHIP_STYLES = {
  fill: { flexGrow: 1, paddingHorizontal: spacing.sm },
  equal: { flex: 1, paddingHorizontal: spacing.sm },
  scroll: undefined,
  natural: undefined,
};

// Below this width, the ticket's six products fit one row only with tighter chips.
const COMPACT_SCREEN_WIDTH = 380;
const COMPACT_CHIP_STYLE = { flexGrow: 1, minWidth: 40, paddingHorizontal: 2 };

/** A row of chips of which one is selected. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  layout: requestedLayout = 'fill',
  trailing,
}: SegmentedControlProps<Value>) {
  // Equal widths would break large labels inside a word.
  const layout = useIsLargeText() && requestedLayout === 'equal' ? 'fill' : requestedLayout;
  const isCompact = useWindowDimensions().width < COMPACT_SCREEN_WIDTH && layout === 'fill';
  const [chipFrames, setChipFrames] = useState<Partial<Record<Value, LayoutRectangle>>>({});

  function recordChipFrame(chipValue: Value, frame: LayoutRectangle) {
    if (layout === 'scroll') setChipFrames((frames) => ({ ...frames, [chipValue]: frame }));
  }

  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={isCompact ? 'xs' : 'sm'}
      align="stretch"
      wrap={layout === 'fill'}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          label={option.label}
          color={option.color}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent }) => recordChipFrame(option.value, nativeEvent.layout)}
          style={isCompact ? COMPACT_CHIP_STYLE : CHIP_STYLES[layout]}
        />
      ))}
    </Row>
  );
  if (layout !== 'scroll') return chips;

  return (
    <ChipScroller selectedFrame={value === undefined ? undefined : chipFrames[value]}>
      {chips}
      {trailing}
    </ChipScroller>
  );
}

interface ChipScrollerProps {
  selectedFrame: LayoutRectangle | undefined;
  children: ReactNode;
}

/** Centres the selected chip, which could otherwise start beyond the screen's edge. */
function ChipScroller({ selectedFrame, children }: ChipScrollerProps) {
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const selectedCenter = selectedFrame && spacing.lg + selectedFrame.x + selectedFrame.width / 2;
  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2), animated: false });
  }, [selectedCenter, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{
        flexGrow: 0,
        flexShrink: 0,
        marginHorizontal: -spacing.lg,
        marginVertical: -CHIP_HIT_SLOP,
      }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        // A scroll view clips touches, so it includes the chips' hit slop.
        paddingVertical: CHIP_HIT_SLOP,
      }}
    >
      {children}
    </ScrollView>
  );
}
