import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/common/Stack';
import { StepperField } from '@/components/common/StepperField';
import { TextField } from '@/components/common/TextField';
import { isDerivative } from '@/domain/instrument';
import { formatCount, formatInstrumentPrice, formatQuantity } from '@/domain/numberFormat';
import { listPriceFields, type PriceField, stepPrice, stepQty } from '@/domain/orders/draft';
import { getSign, hasPrice } from '@/domain/orders/terms';

import type { Ticket } from './useTicket';

const PRICE_LABELS = {
  price: 'Price',
  trigger: 'Trigger',
  target: 'Target',
  stopLoss: 'Stop-loss',
};
const MAX_INPUT_LENGTH = 13;
// Fits "138420.00" between the two step buttons. Narrower cells wrap to one a row.
const MIN_CELL_WIDTH = 158;

function getQtyHint({ instrument, terms, errors }: Ticket): string | undefined {
  const { lotSize } = instrument;
  if (!isDerivative(instrument) && lotSize === 1) return undefined;
  if (errors.qty) return `Lot of ${formatQuantity(lotSize)}`;
  const lots = formatCount(terms.qty / lotSize, 'lot');
  return lotSize === 1 ? lots : `${lots} of ${formatQuantity(lotSize)}`;
}

function isDistanceField(field: PriceField, { draft }: Ticket): boolean {
  return draft.product === 'BO' && (field === 'target' || field === 'stopLoss');
}

function getPriceHint(field: PriceField, ticket: Ticket): string {
  const { instrument, terms, errors } = ticket;
  if (field === 'stopLoss' && terms.product === 'CO') return 'Trigger price';
  if (!isDistanceField(field, ticket)) {
    return `Tick ${formatInstrumentPrice(instrument.tickSize, instrument)}`;
  }
  const sign = getSign(terms.side) * (field === 'target' ? 1 : -1);
  const distance = terms[field];
  if (!distance || !terms.price || errors[field]) return `₹ ${sign > 0 ? 'above' : 'below'} fill`;
  // The distance counts from the fill, which can be better than the limit price.
  return `near ${formatInstrumentPrice(terms.price + sign * distance, instrument)}`;
}

function PriceInput({ field, ticket }: { field: PriceField; ticket: Ticket }) {
  const { instrument, draft, setDraft, errors, getLastPrice } = ticket;
  const getStart = () => (isDistanceField(field, ticket) ? 0 : (getLastPrice() ?? 0));
  const setText = (text: string) => setDraft({ ...draft, [field]: text });
  return (
    <StepperField
      label={PRICE_LABELS[field]}
      hint={getPriceHint(field, ticket)}
      // An empty field is not a mistake yet; the line above Confirm asks for it.
      error={draft[field] === '' ? undefined : errors[field]}
      maxLength={MAX_INPUT_LENGTH}
      value={draft[field]}
      onChangeText={setText}
      onStep={(direction) => setText(stepPrice(draft[field], direction, instrument, getStart()))}
    />
  );
}

/** The quantity, and the prices that the draft's product and order type need. */
export function TicketFields({ ticket, isQtyFixed }: { ticket: Ticket; isQtyFixed?: boolean }) {
  const { instrument, draft, setDraft, errors } = ticket;
  const cellStyle = {
    flexGrow: 1,
    flexBasis: MIN_CELL_WIDTH * useWindowDimensions().fontScale,
    maxWidth: '100%',
  } as const;
  const setQty = (qty: string) => setDraft({ ...draft, qty });
  return (
    <Row wrap gap="md" align="flex-start">
      <View style={cellStyle}>
        <StepperField
          label="Quantity"
          inputMode="numeric"
          hint={getQtyHint(ticket)}
          error={errors.qty}
          editable={!isQtyFixed}
          maxLength={MAX_INPUT_LENGTH}
          value={draft.qty}
          onChangeText={setQty}
          onStep={(direction) => setQty(stepQty(draft.qty, direction, instrument))}
        />
      </View>
      {!hasPrice(draft.orderType) && (
        <View style={cellStyle}>
          <TextField
            label="Price"
            value="At market"
            editable={false}
            style={{ textAlign: 'center' }}
          />
        </View>
      )}
      {listPriceFields(draft).map((field) => (
        <View key={field} style={cellStyle}>
          <PriceInput field={field} ticket={ticket} />
        </View>
      ))}
    </Row>
  );
}
