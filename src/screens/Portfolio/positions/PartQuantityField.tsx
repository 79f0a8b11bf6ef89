import { useState } from 'react';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Column } from '@/components/common/Stack';
import { StepperField } from '@/components/common/StepperField';
import { formatQuantity } from '@/domain/numberFormat';
import { parseQty, stepQty } from '@/domain/orders/draft';
import { checkQty } from '@/domain/orders/fieldChecks';
import type { Position } from '@/hooks/queries/positions';

const PARTS = [
  { label: '25%', fraction: 0.25 },
  { label: '50%', fraction: 0.5 },
  { label: '75%', fraction: 0.75 },
];

/** The state of a quantity that starts as the whole position and cannot exceed it. */
export function usePartQuantity({ netQty, instrument }: Position) {
  const maxQty = Math.abs(netQty);
  // Until the client edits it, the quantity follows fills that change the position.
  const [editedText, setText] = useState<string>();
  const text = editedText ?? String(maxQty);
  const qty = parseQty(text) || 0;
  const excessError = `You hold only ${formatQuantity(maxQty)}`;
  const error = qty > maxQty ? excessError : checkQty(qty, instrument);
  return { text, setText, qty, error, maxQty, lotSize: instrument.lotSize };
}

export function PartQuantityField({ state }: { state: ReturnType<typeof usePartQuantity> }) {
  const { text, setText, qty, error, maxQty, lotSize } = state;
  const parts = PARTS.map(({ label, fraction }) => ({ label, value: maxQty * fraction })).filter(
    ({ value }) => value % lotSize === 0,
  );

  function stepWithinPosition(direction: 1 | -1) {
    setText(String(Math.min(Number(stepQty(text, direction, { lotSize })), maxQty)));
  }

  return (
    <Column gap="sm">
      <StepperField
        label="Quantity"
        hint={`${formatQuantity(maxQty)} open${lotSize > 1 ? `, in lots of ${formatQuantity(lotSize)}` : ''}`}
        inputMode="numeric"
        value={text}
        error={error}
        onChangeText={setText}
        onStep={stepWithinPosition}
      />
      {parts.length > 0 && (
        <SegmentedControl
          label="Part of the position"
          layout="equal"
          options={[...parts, { label: 'All', value: maxQty }]}
          value={qty}
          onChange={(partQty) => setText(String(partQty))}
        />
      )}
    </Column>
  );
}
