import { useWindowDimensions } from 'react-native';

import { Stat, ValueRow } from '@/components/common/LabelledValue';
import { Column, Row } from '@/components/common/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ColorName } from '@/theme/themes';

export type StatEntry = [label: string, value: string];

const DIGIT_WIDTH = 7.7;
// The screen's and a card's padding, and the gaps between columns.
const SURROUNDING_WIDTH = 74;

/** Returns the width that a row needs at the default text size to keep each number whole. */
function estimateRowWidth(entries: StatEntry[]): number {
  const wordLengths = entries.flatMap(([, value]) => value.split(' ').map((word) => word.length));
  return Math.max(...wordLengths) * DIGIT_WIDTH * entries.length;
}

/** Figures in columns of equal width, or one to a line when they are too large for that. */
export function StatGrid({ rows, color }: { rows: StatEntry[][]; color?: ColorName }) {
  const { width, fontScale } = useWindowDimensions();
  const isTooWide = Math.max(...rows.map(estimateRowWidth)) * fontScale > width - SURROUNDING_WIDTH;
  if (useIsLargeText() || isTooWide) {
    return (
      <Column gap="sm">
        {rows.flat().map(([label, value]) => (
          <ValueRow key={label} label={label} value={value} color={color} />
        ))}
      </Column>
    );
  }
  return (
    <Column gap="md">
      {rows.map((entries, rowIndex) => (
        <Row key={rowIndex} gap="xs" align="flex-start">
          {entries.map(([label, value], index) => (
            <Column grow key={label}>
              <Stat
                label={label}
                value={value}
                color={color}
                align={index === entries.length - 1 ? 'right' : 'left'}
              />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
