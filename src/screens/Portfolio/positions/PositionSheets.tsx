import { useState } from 'react';

import { ModalWindow } from '@/components/common/ModalWindow';
import { getInstrumentTitle } from '@/domain/instrument';
import { getConversionProduct, isPositionOpen } from '@/domain/portfolio/positions';
import type { Position } from '@/hooks/queries/positions';

import { ConvertSheet } from './ConvertSheet';
import { type PositionAction, PositionDetailSheet } from './PositionDetailSheet';
import { ProtectSheet } from './ProtectSheet';
import { SquareOffSheet } from './SquareOffSheet';

interface PositionSheetsProps {
  position: Position;
  onClose: () => void;
}

export function PositionSheets(props: PositionSheetsProps) {
  return (
    <ModalWindow label={getInstrumentTitle(props.position.instrument)} onClose={props.onClose}>
      <CurrentSheet {...props} />
    </ModalWindow>
  );
}

/** A position's details, or the form of the action chosen there while the position is open. */
function CurrentSheet(props: PositionSheetsProps) {
  const [chosenAction, setChosenAction] = useState<PositionAction>();
  const action = isPositionOpen(props.position) ? chosenAction : undefined;
  const toProduct = getConversionProduct(props.position);

  if (action === 'squareOff') return <SquareOffSheet {...props} />;
  if (action === 'protect') return <ProtectSheet {...props} />;
  if (action === 'convert' && toProduct) return <ConvertSheet {...props} toProduct={toProduct} />;
  return <PositionDetailSheet {...props} onAction={setChosenAction} />;
}
