import type { ReactNode } from 'react';

import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import {
  getInstrumentSubtitle,
  getInstrumentTitle,
  type InstrumentIdentity,
} from '@/domain/instrument';
import type { Side } from '@/domain/orders/terms';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { SidePill } from './OrderPills';

interface OrderHeadingProps {
  /** A price alert has none. */
  side?: Side;
  instrument: InstrumentIdentity;
  /** Follows the exchange and expiry on the second line. */
  details: string[];
  trailing?: ReactNode;
}

/** The two lines that name an order, a trade or a basket's leg. */
export function OrderHeading({ side, instrument, details, trailing }: OrderHeadingProps) {
  const isStacked = useIsLargeText();
  const title = (
    <Text variant="body" weight="semibold" style={{ flexGrow: 1 }}>
      {getInstrumentTitle(instrument)}
    </Text>
  );
  return (
    <Column gap="xs">
      <Row wrap gap="sm">
        {side && <SidePill side={side} />}
        {!isStacked && title}
        <Row style={!isStacked && { marginLeft: 'auto' }}>{trailing}</Row>
      </Row>
      {isStacked && title}
      <Text variant="caption" color="foregroundMuted">
        {[getInstrumentSubtitle(instrument), ...details].join(' · ')}
      </Text>
    </Column>
  );
}
