import { useState } from 'react';

import { Card } from '@/components/common/Card';
import { ChoiceSheet } from '@/components/common/ChoiceSheet';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { InputFrame, TextField } from '@/components/common/TextField';
import { Touchable } from '@/components/common/Touchable';
import {
  findField,
  isCrossing,
  OPERATOR_LABELS,
  SCAN_OPERATORS,
  type ScanCondition,
  type ScanField,
  type ScanOperator,
  UNIT_LABELS,
} from '@/domain/scans';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { sizes, spacing } from '@/theme/themes';

import type { ConditionDraft } from './useScanForm';

const OPERATOR_DESCRIPTIONS: Record<ScanOperator, string> = {
  gt: 'Is higher than the value now',
  lt: 'Is lower than the value now',
  crossesAbove: 'Is higher now, and was not at the previous close',
  crossesBelow: 'Is lower now, and was not at the previous close',
};

interface ConditionCardProps {
  number: number;
  condition: ConditionDraft;
  fields: ScanField[];
  onChange: (change: Partial<ScanCondition>) => void;
  onRemove?: () => void;
}

export function ConditionCard(props: ConditionCardProps) {
  const { number, condition, fields, onChange, onRemove } = props;
  const { op, value } = condition;
  const [openSheet, setOpenSheet] = useState<'field' | 'operator'>();
  const closeSheet = () => setOpenSheet(undefined);
  const field = findField(fields, condition.field);
  const isStacked = useIsLargeText();
  const Stack = isStacked ? Column : Row;

  function changeField(fieldId: string) {
    const keepsOperator = !isCrossing(op) || findField(fields, fieldId).supportsCrossing;
    const levelOperator = op === 'crossesAbove' ? 'gt' : 'lt';
    onChange({ field: fieldId, op: keepsOperator ? op : levelOperator });
  }

  return (
    <Card style={{ padding: spacing.md }}>
      <Row>
        <Touchable
          aria-label={`Field ${number}: ${field.label}`}
          onPress={() => setOpenSheet('field')}
          style={{ flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget }}
        >
          <Row gap="xs">
            <Text variant="body" weight="semibold">
              {field.label}
            </Text>
            <Icon name="expand-more" size={20} color="brand" />
          </Row>
          <Text variant="caption" color="foregroundMuted">
            {field.description}
          </Text>
        </Touchable>
        {onRemove && (
          <IconButton
            icon="close"
            label={`Remove condition ${number}`}
            color="foregroundMuted"
            size={20}
            onPress={onRemove}
            style={{ marginRight: -spacing.sm }}
          />
        )}
      </Row>
      <Stack gap="sm" align={isStacked ? 'stretch' : 'flex-start'}>
        <Touchable
          aria-label={`Comparison ${number}: ${OPERATOR_LABELS[op]}`}
          onPress={() => setOpenSheet('operator')}
          style={!isStacked && { width: '44%' }}
        >
          <InputFrame $border="outline">
            <Text style={{ flexGrow: 1 }}>{OPERATOR_LABELS[op]}</Text>
            <Icon name="expand-more" size={20} color="foregroundMuted" />
          </InputFrame>
        </Touchable>
        <TextField
          grow={!isStacked}
          hideLabel
          label={`Value ${number}`}
          placeholder="Value"
          inputMode="decimal"
          maxLength={17}
          value={value}
          error={condition.error}
          onChangeText={(text) => onChange({ value: text })}
          leading={
            field.unit === 'percent' && (
              <SignToggle number={number} value={value} onChange={onChange} />
            )
          }
          trailing={<Text color="foregroundMuted">{UNIT_LABELS[field.unit].trim()}</Text>}
        />
      </Stack>

      {openSheet === 'field' && (
        <ChoiceSheet
          title="Field"
          choices={fields.map(({ id, label, description }) => ({ value: id, label, description }))}
          value={field.id}
          onChange={changeField}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'operator' && (
        <ChoiceSheet
          title={field.label}
          choices={SCAN_OPERATORS.filter((item) => field.supportsCrossing || !isCrossing(item)).map(
            (item) => ({
              value: item,
              label: OPERATOR_LABELS[item],
              description: OPERATOR_DESCRIPTIONS[item],
            }),
          )}
          value={op}
          onChange={(nextOp) => onChange({ op: nextOp })}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

interface SignToggleProps extends Pick<ConditionCardProps, 'number' | 'onChange'> {
  value: string;
}

/** The decimal keypad has no minus key. */
function SignToggle({ number, value, onChange }: SignToggleProps) {
  return (
    <Touchable
      aria-label={`Change the sign of value ${number}`}
      onPress={() => onChange({ value: value.startsWith('-') ? value.slice(1) : `-${value}` })}
      style={{
        minWidth: sizes.touchTarget,
        paddingHorizontal: spacing.sm,
        height: sizes.touchTarget,
        marginLeft: -spacing.sm,
        marginRight: -spacing.xs,
        justifyContent: 'center',
      }}
    >
      <Text weight="semibold" color="brand" align="center">
        +/−
      </Text>
    </Touchable>
  );
}
