import { Note } from '@/components/common/Note';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Column } from '@/components/common/Stack';
import { StepperField } from '@/components/common/StepperField';
import { SIDE_OPTIONS } from '@/components/orders/OrderPills';
import type { Scaled } from '@/domain/decimal';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { formatQuantity, formatSignedPercent, getChangePercent } from '@/domain/numberFormat';
import { parsePrice, stepPrice, stepQty } from '@/domain/orders/draft';
import { getCarryProduct } from '@/domain/orders/terms';
import {
  type InstructionDraft,
  type InstructionErrors,
  listInstructionFields,
} from '@/domain/standingInstructions';

interface InstructionFieldsProps {
  instrument: InstrumentSummary;
  draft: InstructionDraft;
  errors: InstructionErrors;
  ltp: Scaled | undefined;
  onChange: (changes: Partial<InstructionDraft>) => void;
}

const ORDER_TYPE_OPTIONS = [
  { value: 'MARKET', label: 'Market' },
  { value: 'LIMIT', label: 'Limit' },
] as const;

function explainKind({ kind }: InstructionDraft, instrument: InstrumentSummary): string {
  const product = getCarryProduct(instrument);
  const validity = instrument.expiry ? 'until the contract expires' : 'for a year';
  return {
    alert: `We watch ${validity} and tell you once, in your inbox and by e-mail.`,
    single: `We watch ${validity} and place one ${product} order when the trigger trades. No funds are blocked, so keep enough for that day.`,
    oco: `We watch ${validity} and exit your ${product} quantity at market at whichever price trades first. One price is enough. It never opens a position.`,
  }[kind];
}

function describeDistance(text: string, ltp: Scaled | undefined): string | undefined {
  const price = parsePrice(text);
  const percent = price ? getChangePercent(price, ltp) : null;
  return percent === null ? undefined : `${formatSignedPercent(percent)} from LTP`;
}

export function InstructionFields({
  instrument,
  draft,
  errors,
  ltp,
  onChange,
}: InstructionFieldsProps) {
  return (
    <Column gap="md">
      <Note>{explainKind(draft, instrument)}</Note>
      {draft.kind !== 'alert' && (
        <SegmentedControl
          label="Side"
          layout="equal"
          options={SIDE_OPTIONS}
          value={draft.side}
          onChange={(side) => onChange({ side })}
        />
      )}
      {draft.kind === 'single' && (
        <SegmentedControl
          label="Order type"
          layout="equal"
          options={ORDER_TYPE_OPTIONS}
          value={draft.isLimit ? 'LIMIT' : 'MARKET'}
          onChange={(type) =>
            onChange({ isLimit: type === 'LIMIT', price: draft.price || draft.trigger })
          }
        />
      )}

      {listInstructionFields(draft).map(([field, label]) => (
        <StepperField
          key={field}
          label={label}
          hint={describeDistance(draft[field], ltp)}
          // An empty field is not a mistake yet; the line above the button asks for it.
          error={draft[field] === '' ? undefined : errors[field]}
          value={draft[field]}
          onChangeText={(text) => onChange({ [field]: text })}
          onStep={(direction) =>
            onChange({ [field]: stepPrice(draft[field], direction, instrument, ltp ?? 0) })
          }
        />
      ))}
      {draft.kind !== 'alert' && (
        <StepperField
          label="Quantity"
          inputMode="numeric"
          hint={instrument.lotSize > 1 ? `Lot of ${formatQuantity(instrument.lotSize)}` : undefined}
          error={errors.qty}
          value={draft.qty}
          onChangeText={(qty) => onChange({ qty })}
          onStep={(direction) => onChange({ qty: stepQty(draft.qty, direction, instrument) })}
        />
      )}
    </Column>
  );
}
