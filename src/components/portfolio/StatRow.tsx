import { useWindowDimensions } from 'react-native';

import { Stat, ValueRow } from '@/components/common/LabelledValue';
import { Column, Row } from '@/components/common/Stack';

// The most characters that fit side by side in a card on a 320-point screen, at normal text size.
const MAX_ROW_LENGTH = 30;

/** Figures side by side, or one under another when they are too long for that. */
export function StatRow({ stats }: { stats: { label: string; value: string }[] }) {
  const { fontScale } = useWindowDimensions();
  const rowLength = stats.reduce((length, { value }) => length + value.length, 0);
  if (rowLength * fontScale > MAX_ROW_LENGTH) {
    return (
      <Column gap="sm">
        {stats.map((stat) => (
          <ValueRow key={stat.label} {...stat} />
        ))}
      </Column>
    );
  }
  return (
    <Row wrap gap="sm">
      {stats.map((stat, index) => {
        const innerAlign = index === stats.length - 1 ? 'right' : 'center';
        return <Stat key={stat.label} {...stat} align={index === 0 ? 'left' : innerAlign} />;
      })}
    </Row>
  );
}
