import { Column } from '@/components/common/Stack';
import { StepperField } from '@/components/common/StepperField';
import type { Scaled } from '@/domain/decimal';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { formatQuantity, formatSignedPercent, getChangePercent } from '@/domain/numberFormat';
import { parsePrice, stepPrice, stepQty } from '@/domain/orders/draft';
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
