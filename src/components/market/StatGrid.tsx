import { Stat, ValueRow } from '@/components/common/LabelledValue';
import { Column, Row } from '@/components/common/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ColorName } from '@/theme/themes';

export type StatEntry = [label: string, value: string];

/** Figures in columns of equal width, or one to a line with large text. */
export function StatGrid({ rows, color }: { rows: StatEntry[][]; color?: ColorName }) {
  if (useIsLargeText()) {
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
