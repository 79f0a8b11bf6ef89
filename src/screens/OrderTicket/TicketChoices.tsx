import { Note } from '@/components/common/Note';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SegmentedControl, type SegmentOption } from '@/components/common/SegmentedControl';
import { Column } from '@/components/common/Stack';
import { InactiveSegmentNote } from '@/components/market/InactiveSegmentNote';
import { SIDE_COLORS, SIDE_OPTIONS } from '@/components/orders/OrderPills';
import { isDerivative } from '@/domain/instrument';
import { changeOrderType, changeProduct, toPriceText } from '@/domain/orders/draft';
import { getOrderTypeHint, getProductHint } from '@/domain/orders/hints';
import {
  AMO_PRODUCTS,
  getProductLabel,
  isOrderTypeAllowed,
  isProductAllowed,
  ORDER_TYPE_LABELS,
  ORDER_TYPES,
  type Product,
  PRODUCTS,
  type Side,
} from '@/domain/orders/terms';
import { useIsSegmentEnabled } from '@/hooks/queries/client';
import { useMarketState } from '@/hooks/useMarketState';
import { useUpcomingSession } from '@/hooks/useUpcomingSession';
import { useSettings } from '@/stores/settings';

import type { Ticket } from './useTicket';

interface ChoiceProps<Value> {
  label: string;
  options: SegmentOption<Value>[];
  value: Value;
  hint: string;
  onChange: (value: Value) => void;
}

function Choice<Value extends string>({ hint, ...controlProps }: ChoiceProps<Value>) {
  const { hintsOn } = useSettings();
  return (
    <Column gap="sm">
      <SectionLabel>{controlProps.label}</SectionLabel>
      <SegmentedControl {...controlProps} />
      {hintsOn && <Note>{hint}</Note>}
    </Column>
  );
}

interface TicketChoicesProps {
  ticket: Ticket;
  onSideChange: (side: Side) => void;
}

/** The side, product and order type. */
export function TicketChoices({ ticket, onSideChange }: TicketChoicesProps) {
  const { instrument, draft, setDraft, getLastPrice } = ticket;
  const isSegmentEnabled = useIsSegmentEnabled(instrument.segment);
  const marketState = useMarketState(instrument);
  const session = useUpcomingSession(instrument.segment);

  const getLtpText = () => toPriceText(getLastPrice(), instrument);
  const isShareSale = draft.side === 'SELL' && !isDerivative(instrument);
  const color = SIDE_COLORS[draft.side];

  function listProductOptions<Value extends Product>(products: readonly Value[]) {
    return products
      .filter((product) => isProductAllowed(product, instrument))
      .map((product) => ({
        value: product,
        label: getProductLabel(product),
        color,
        disabled: product === 'AMO' && marketState !== 'closed',
      }));
  }

  return (
    <>
      {isSegmentEnabled ? (
        <SegmentedControl
          label="Side"
          layout="equal"
          options={SIDE_OPTIONS}
          value={draft.side}
          onChange={onSideChange}
        />
      ) : (
        <InactiveSegmentNote segment={instrument.segment} />
      )}
      <Choice
        label="Product"
        options={listProductOptions(PRODUCTS)}
        value={draft.product}
        hint={getProductHint(draft.product, { isShareSale, session })}
        onChange={(product) => setDraft(changeProduct(draft, product, getLtpText()))}
      />
      {draft.product === 'AMO' && (
        <Choice
          label="Send it as"
          options={listProductOptions(AMO_PRODUCTS)}
          value={draft.amoProduct}
          hint={getProductHint(draft.amoProduct, { isShareSale, session })}
          onChange={(amoProduct) => setDraft({ ...draft, amoProduct })}
        />
      )}
      <Choice
        label="Order type"
        options={ORDER_TYPES.map((orderType) => ({
          value: orderType,
          label: ORDER_TYPE_LABELS[orderType],
          color,
          disabled: !isOrderTypeAllowed(orderType, draft.product),
        }))}
        value={draft.orderType}
        hint={getOrderTypeHint(draft.orderType, draft.product)}
        onChange={(orderType) => setDraft(changeOrderType(draft, orderType, getLtpText()))}
      />
    </>
  );
}
