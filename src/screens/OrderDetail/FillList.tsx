import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { formatInstrumentPrice, formatQuantity, formatRupees } from '@/domain/numberFormat';
import { formatTimestamp } from '@/domain/time';
import type { Schema } from '@/services/api/types';
import { getServerTime } from '@/services/realtime/serverTime';

export function FillList({ trades }: { trades: Schema<'Trade'>[] }) {
  return (
    <RowGroup>
      {trades.map(({ id, qty, price, instrument, charges, ts }) => (
        <ListRow
          key={id}
          title={`${formatQuantity(qty)} at ${formatInstrumentPrice(price, instrument)}`}
          subtitle={formatTimestamp(ts, getServerTime())}
          value={`Charges ${formatRupees(charges)}`}
        />
      ))}
    </RowGroup>
  );
}
