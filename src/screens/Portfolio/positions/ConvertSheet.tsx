import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { Sheet } from '@/components/common/Sheet';
import { FieldError } from '@/components/common/TextField';
import { getInstrumentTitle } from '@/domain/instrument';
import { formatQuantity } from '@/domain/numberFormat';
import { describeNetQty } from '@/domain/portfolio/positions';
import { type Position, useConvertPosition } from '@/hooks/queries/positions';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';
import { getErrorMessage } from '@/services/api/errors';
import { createRandomId } from '@/services/device/randomId';
import { pushToast } from '@/stores/toasts';

import { PartQuantityField, usePartQuantity } from './PartQuantityField';

const EXPLANATIONS = {
  CNC: 'You pay the full value now, and the shares move to Holdings after the close.',
  NRML: 'You can carry it overnight, and it needs the full exchange margin.',
  MIS: 'It needs less margin, and we close it for you before the market closes today.',
};

interface ConvertSheetProps {
  position: Position;
  toProduct: keyof typeof EXPLANATIONS;
  onClose: () => void;
}

export function ConvertSheet({ position, toProduct, onClose }: ConvertSheetProps) {
  const { token, product, instrument } = position;
  const quantity = usePartQuantity(position);
  const { qty } = quantity;
  const conversion = useConvertPosition();
  const guard = useOrderActionGuard();
  // One ID for the sheet, so that a retry after a lost reply converts nothing more.
  const [clientConversionId] = useState(createRandomId);

  function convertPosition() {
    conversion.mutate(
      { clientConversionId, token, product, toProduct, qty },
      {
        onSuccess: (result) => {
          const message = `Converted ${formatQuantity(result.qty)} to ${toProduct}`;
          pushToast({ message, tone: 'success' });
          onClose();
        },
      },
    );
  }

  return (
    <Sheet
      visible
      title={`Convert ${product} to ${toProduct}`}
      subtitle={`${getInstrumentTitle(instrument)} · ${describeNetQty(position)}`}
      onClose={onClose}
      footer={
        <Button
          label={`Convert ${formatQuantity(qty)} to ${toProduct}`}
          disabled={quantity.error !== undefined}
          loading={conversion.isPending}
          onPress={() => guard(convertPosition)}
        />
      }
    >
      <PartQuantityField state={quantity} />
      <Note>{EXPLANATIONS[toProduct]}</Note>
      {conversion.error && <FieldError message={getErrorMessage(conversion.error)} />}
    </Sheet>
  );
}
