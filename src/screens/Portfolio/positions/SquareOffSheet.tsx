import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { ValueRow } from '@/components/common/LabelledValue';
import { Note } from '@/components/common/Note';
import { Sheet } from '@/components/common/Sheet';
import { Column } from '@/components/common/Stack';
import { getPnlColor } from '@/components/portfolio/getPnlColor';
import { getInstrumentTitle } from '@/domain/instrument';
import { formatInstrumentPrice, formatQuantity, formatSignedRupees } from '@/domain/numberFormat';
import { toPriceText } from '@/domain/orders/draft';
import { isBracketProduct, isIntradayProduct, SIDE_LABELS } from '@/domain/orders/terms';
import { describeNetQty, getExitSide } from '@/domain/portfolio/positions';
import { type Position, squareOffPosition } from '@/hooks/queries/positions';
import { useMarketState } from '@/hooks/useMarketState';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';
import { useOrderSubmission } from '@/hooks/useOrderSubmission';
import { useQuoteStore } from '@/stores/quotes';

import { PartQuantityField, usePartQuantity } from './PartQuantityField';
import { getPositionPrice, usePositionPnl } from './usePositionPnl';

export function SquareOffSheet({ position, onClose }: { position: Position; onClose: () => void }) {
  const { token, product, instrument } = position;
  const navigation = useNavigation();
  const guard = useOrderActionGuard();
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
      send: (key) => squareOffPosition({ ...key, ...body }),
    });
    if (kind === 'answered' || kind === 'unconfirmed') onClose();
  }

  function openExitTicket() {
    const price = getPositionPrice(position, useQuoteStore.getState().quotes[token]);
    onClose();
    navigation.navigate('OrderTicket', {
      token,
      side,
      product,
      qty,
      price: toPriceText(price, instrument),
    });
  }

  // A ticket cannot exit a BO or CO, and an intraday position does not last until an AMO is sent.
  const canExitByTicket = !(isClosed ? isIntradayProduct(product) : isBracketProduct(product));

  return (
    <Sheet
      visible
      title={`Square off ${title}`}
      subtitle={`${describeNetQty(position)} · ${product}`}
      onClose={onClose}
      footer={
        <Column gap="xs">
          <Button
            variant={side === 'SELL' ? 'danger' : 'primary'}
            label={`${SIDE_LABELS[side]} ${formatQuantity(qty)} at market`}
            disabled={error !== undefined || isClosed}
            loading={isSubmitting}
            onPress={squareOff}
          />
          {canExitByTicket && (
            <Button
              variant="text"
              size="small"
              label={isClosed ? 'Exit with an AMO' : 'Exit at a limit price'}
              disabled={error !== undefined || isSubmitting}
              onPress={() => guard(openExitTicket)}
            />
          )}
        </Column>
      }
    >
      <PartQuantityField state={quantity} />
      <ExitEstimate position={position} fraction={error ? 0 : qty / maxQty} />
      {isClosed ? (
        <Note icon="schedule" color="warning">
          The market is closed. You can square off when it opens.
        </Note>
      ) : (
        <Note icon="info-outline" color="foregroundMuted">
          A market exit first cancels this position’s open exit orders, so it cannot close twice.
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
