import { Button } from '@/components/common/Button';
import { ValueRow } from '@/components/common/LabelledValue';
import { Note } from '@/components/common/Note';
import { Sheet } from '@/components/common/Sheet';
import { Column } from '@/components/common/Stack';
import { getPnlColor } from '@/components/portfolio/getPnlColor';
import { getInstrumentTitle } from '@/domain/instrument';
import { formatInstrumentPrice, formatQuantity, formatSignedRupees } from '@/domain/numberFormat';
import { SIDE_LABELS } from '@/domain/orders/terms';
import { describeNetQty, getExitSide } from '@/domain/portfolio/positions';
import type { Position } from '@/hooks/queries/positions';
import { useMarketState } from '@/hooks/useMarketState';
import { useOrderSubmission } from '@/hooks/useOrderSubmission';
import { api } from '@/services/api/client';

import { PartQuantityField, usePartQuantity } from './PartQuantityField';
import { usePositionPnl } from './usePositionPnl';

export function SquareOffSheet({ position, onClose }: { position: Position; onClose: () => void }) {
  const { token, product, instrument } = position;
  const quantity = usePartQuantity(position);
  const { qty, maxQty, error } = quantity;
  const { submit, isSubmitting } = useOrderSubmission();
  const isClosed = useMarketState(instrument) === 'closed';
  const title = getInstrumentTitle(instrument);
  const side = getExitSide(position);

  async function squareOff() {
    // Without a quantity the server closes whatever is open when the request arrives.
    const body = { token, product, qty: qty === maxQty ? undefined : qty };
    const { kind } = await submit({
      description: `Square off ${title}`,
      send: async (key) =>
        (await api.post('/positions/square-off', { body: { ...key, ...body } })).items,
    });
    if (kind === 'answered' || kind === 'unconfirmed') onClose();
  }

  return (
    <Sheet
      visible
      title={`Square off ${title}`}
      subtitle={`${describeNetQty(position)} · ${product}`}
      onClose={onClose}
      footer={
        <Button
          variant={side === 'SELL' ? 'danger' : 'primary'}
          label={`${SIDE_LABELS[side]} ${formatQuantity(qty)} at market`}
          disabled={error !== undefined || isClosed}
          loading={isSubmitting}
          onPress={squareOff}
        />
      }
    >
      <PartQuantityField state={quantity} />
      <ExitEstimate position={position} fraction={error ? 0 : qty / maxQty} />
      {isClosed ? (
        <Note icon="schedule" color="warning">
          The market is closed. Square off when it opens, or place an AMO from the quote.
        </Note>
      ) : (
        <Note icon="info-outline" color="foregroundMuted">
          We first cancel any open exit orders for this position, so it cannot be closed twice.
        </Note>
      )}
    </Sheet>
  );
}

function ExitEstimate({ position, fraction }: { position: Position; fraction: number }) {
  const { ltp, pnl, isStale } = usePositionPnl(position);
  const exitPnl = Math.round(pnl.unrealised * fraction);
  return (
    <Column gap="sm">
      <ValueRow label="Last price" value={formatInstrumentPrice(ltp, position.instrument)} />
      <ValueRow
        emphasis
        label="P&L at this price"
        value={formatSignedRupees(exitPnl)}
        color={getPnlColor(exitPnl, isStale)}
      />
    </Column>
  );
}
