import type { ReactNode } from 'react';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { type ColorName, spacing } from '@/theme/themes';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface LabelledValueProps {
  label: string;
  value: string;
  color?: ColorName;
  testID?: string;
}

interface ValueRowProps extends LabelledValueProps {
  /** Marks the line that matters most, such as a total. */
  emphasis?: boolean;
  /** Sits just before the value, such as a pill. */
  accessory?: ReactNode;
}

/** A label on the left and its value on the right, or on the next line if both do not fit. */
export function ValueRow({ label, value, color, emphasis, accessory, testID }: ValueRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row
      wrap
      accessible
      aria-label={`${label}: ${value}`}
      role="group"
      testID={testID}
      style={{ columnGap: spacing.sm }}
    >
      <Text color={emphasis ? 'foreground' : 'foregroundMuted'} style={{ flexGrow: 1 }}>
        {label}
      </Text>
      {accessory}
      <Text
        numeric
        fit={!value.includes(' ')}
        variant={emphasis && !isLargeText ? 'body' : 'label'}
        weight={emphasis ? 'semibold' : 'regular'}
        color={color}
        align="right"
        style={{ marginLeft: 'auto' }}
      >
        {value}
      </Text>
    </Row>
  );
}

interface StatProps extends LabelledValueProps {
  align?: 'left' | 'center' | 'right';
}

/** A small label above its value. Several in a `Row` share its width. */
export function Stat({ label, value, color, align: requestedAlign, testID }: StatProps) {
  // With large text the row wraps, and a lone figure belongs at the left.
  const align = useIsLargeText() ? 'left' : requestedAlign;
  return (
    <Column
      accessible
      aria-label={`${label}: ${value}`}
      role="group"
      testID={testID}
      style={{ flexGrow: 1, flexShrink: 1, minWidth: '28%' }}
    >
      <Text variant="caption" color="foregroundMuted" align={align}>
        {label}
      </Text>
      <Text numeric weight="semibold" color={color} align={align}>
        {value}
      </Text>
    </Column>
  );
}
