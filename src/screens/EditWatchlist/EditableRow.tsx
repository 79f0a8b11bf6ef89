import styled from 'styled-components/native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { InstrumentLabel } from '@/components/market/InstrumentRow';
import { getInstrumentTitle } from '@/domain/instrument';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { sizes, spacing } from '@/theme/themes';

import type { WithHandle } from './ReorderableList';

interface EditableRowProps {
  instrument: InstrumentSummary;
  isSelected: boolean;
  withHandle: WithHandle;
  onSelect: () => void;
  onRemove: () => void;
}

export function EditableRow({
  instrument,
  isSelected,
  withHandle,
  onSelect,
  onRemove,
}: EditableRowProps) {
  return (
    <RowCard testID="edit-row" $isSelected={isSelected}>
      {withHandle(
        <HandleArea testID="drag-handle" collapsable={false}>
          <Icon name="drag-indicator" color={isSelected ? 'brand' : 'foregroundMuted'} />
        </HandleArea>,
      )}
      <LabelArea role="radio" aria-checked={isSelected} onPress={onSelect}>
        <InstrumentLabel instrument={instrument} />
      </LabelArea>
      <IconButton
        icon="delete-outline"
        label={`Remove ${getInstrumentTitle(instrument)}`}
        color="loss"
        size={22}
        onPress={onRemove}
      />
    </RowCard>
  );
}

const RowCard = styled(Card)<{ $isSelected: boolean }>(({ theme, $isSelected }) => ({
  flexGrow: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 0,
  padding: 0,
  borderColor: $isSelected ? theme.colors.brand : theme.colors.divider,
}));

const HandleArea = styled.View({
  width: sizes.touchTarget,
  alignSelf: 'stretch',
  alignItems: 'center',
  justifyContent: 'center',
});

const LabelArea = styled(Touchable)({
  flex: 1,
  flexDirection: 'row',
  paddingVertical: spacing.sm,
});
