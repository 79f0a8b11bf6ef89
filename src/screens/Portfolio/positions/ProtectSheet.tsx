import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ValueRow } from '@/components/common/LabelledValue';
import { Note } from '@/components/common/Note';
import { Sheet } from '@/components/common/Sheet';
import { Column, Row } from '@/components/common/Stack';
import { FieldError, TextField } from '@/components/common/TextField';
import { getPnlColor } from '@/components/portfolio/getPnlColor';
import { type Scaled, toDecimalString } from '@/domain/decimal';
import { getInstrumentTitle } from '@/domain/instrument';
import { formatInstrumentPrice, formatSignedRupees } from '@/domain/numberFormat';
import { parsePrice } from '@/domain/orders/draft';
import { calculatePositionPnl, describeNetQty } from '@/domain/portfolio/positions';
import { checkProtection, type ProtectionLevels } from '@/domain/portfolio/protection';
import { type Position, useProtectPosition } from '@/hooks/queries/positions';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';
import { getErrorMessage } from '@/services/api/errors';
import { pushToast } from '@/stores/toasts';

import { usePositionPnl } from './usePositionPnl';

function serializeLevel(level: Scaled | undefined): string | null {
  return level === undefined ? null : toDecimalString(level);
}

export function ProtectSheet({ position, onClose }: { position: Position; onClose: () => void }) {
  const { token, product, instrument, protection } = position;
  const { ltp } = usePositionPnl(position);
  const mutation = useProtectPosition();
  const isLargeText = useIsLargeText();
  const LevelsLayout = isLargeText ? Column : Row;
  const guard = useOrderActionGuard();
  const [texts, setTexts] = useState({
    stopLoss: protection?.stopLoss ?? '',
    target: protection?.target ?? '',
    trailStep: protection?.trailStep ?? '',
  });
  const levels = {
    stopLoss: parsePrice(texts.stopLoss),
    target: parsePrice(texts.target),
    trailStep: parsePrice(texts.trailStep),
  };
  const errors = checkProtection(levels, position, ltp ?? undefined);
  const hasLevel = levels.stopLoss !== undefined || levels.target !== undefined;

  function saveLevels({ stopLoss, target, trailStep }: ProtectionLevels, message: string) {
    const body = {
      token,
      product,
      stopLoss: serializeLevel(stopLoss),
      target: serializeLevel(target),
      trailStep: serializeLevel(trailStep),
    };
    const onSuccess = () => {
      pushToast({ message, tone: 'success' });
      onClose();
    };
    guard(() => mutation.mutate(body, { onSuccess }));
  }

  function getFieldProps(name: keyof ProtectionLevels) {
    return {
      inputMode: 'decimal',
      value: texts[name],
      error: errors[name],
      onChangeText: (text: string) => setTexts({ ...texts, [name]: text }),
    } as const;
  }

  function renderOutcome(name: 'stopLoss' | 'target', label: string) {
    const level = levels[name];
    if (level === undefined || errors[name]) return null;
    const { unrealised } = calculatePositionPnl(position, level);
    return (
      <ValueRow
        label={label}
        value={formatSignedRupees(unrealised)}
        color={getPnlColor(unrealised)}
      />
    );
  }

  return (
    <Sheet
      visible
      title={`Protect ${getInstrumentTitle(instrument)}`}
      subtitle={`${describeNetQty(position)} · LTP ${formatInstrumentPrice(ltp, instrument)}`}
      onClose={onClose}
      footer={
        <Column gap="xs">
          <Button
            label="Save protection"
            disabled={!hasLevel || Object.values(errors).some(Boolean)}
            loading={mutation.isPending}
            onPress={() => saveLevels(levels, 'Protection saved')}
          />
          {protection && (
            <Button
              variant="textDanger"
              size="small"
              label="Remove protection"
              disabled={mutation.isPending}
              onPress={() => saveLevels({}, 'Protection removed')}
            />
          )}
        </Column>
      }
    >
      <LevelsLayout gap="md" align="stretch">
        <TextField
          grow={!isLargeText}
          label="Stop-loss"
          placeholder="Price"
          {...getFieldProps('stopLoss')}
        />
        <TextField
          grow={!isLargeText}
          label="Target"
          placeholder="Price"
          {...getFieldProps('target')}
        />
      </LevelsLayout>
      <TextField
        label="Trailing step"
        hint="Optional"
        placeholder="Rupees"
        {...getFieldProps('trailStep')}
      />
      {renderOutcome('stopLoss', 'P&L at the stop-loss')}
      {renderOutcome('target', 'P&L at the target')}
      <Note>
        We exit at market when either price trades, even with the app closed. A gap can fill beyond
        your price. A trailing step moves the stop as you gain.
      </Note>
      {product === 'CNC' && (
        <Note icon="schedule">
          After the close this continues as a GTT on your holding, without trailing.
        </Note>
      )}
      {mutation.error && <FieldError message={getErrorMessage(mutation.error)} />}
    </Sheet>
  );
}
