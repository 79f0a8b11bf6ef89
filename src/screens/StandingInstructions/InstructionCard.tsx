import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Stat } from '@/components/common/LabelledValue';
import { Note } from '@/components/common/Note';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Stack';
import { LastPriceStat } from '@/components/orders/LastPriceStat';
import { OrderHeading } from '@/components/orders/OrderHeading';
import { formatInstrumentPrice, formatQuantity } from '@/domain/numberFormat';
import { listInstructionFields } from '@/domain/standingInstructions';
import { formatDate, formatTimestamp } from '@/domain/time';
import type { StandingInstruction } from '@/hooks/queries/standingInstructions';
import { getServerTime } from '@/services/realtime/serverTime';
import { type ColorName, spacing } from '@/theme/themes';

const STATUS_COLORS: Record<StandingInstruction['status'], ColorName> = {
  active: 'brand',
  triggered: 'gain',
  failed: 'loss',
  cancelled: 'foregroundMuted',
  expired: 'foregroundMuted',
};

function listStats(instruction: StandingInstruction): { label: string; value: string }[] {
  const { kind, side, instrument, lowerTrigger, upperTrigger, price } = instruction;
  if (kind === 'oco' && side) {
    return listInstructionFields({ kind, side, isLimit: false }).flatMap(([field, label]) => {
      const level = field === 'lowerTrigger' ? lowerTrigger : upperTrigger;
      return level ? [{ label, value: formatInstrumentPrice(level, instrument) }] : [];
    });
  }
  const trigger = {
    label: lowerTrigger ? 'Falls to' : 'Rises to',
    value: formatInstrumentPrice(lowerTrigger ?? upperTrigger, instrument),
  };
  const priceText = price ? formatInstrumentPrice(price, instrument) : 'Market';
  return kind === 'alert' ? [trigger] : [trigger, { label: 'Price', value: priceText }];
}

function listDetails({ kind, qty, status, expiresOn, updatedAt }: StandingInstruction): string[] {
  const time =
    status === 'active'
      ? `Until ${formatDate(expiresOn)}`
      : formatTimestamp(updatedAt, getServerTime());
  return qty ? [`${kind === 'oco' ? 'OCO · ' : ''}Qty ${formatQuantity(qty)}`, time] : [time];
}

interface InstructionCardProps {
  instruction: StandingInstruction;
  onCancel: (instruction: StandingInstruction) => void;
}

export function InstructionCard({ instruction, onCancel }: InstructionCardProps) {
  const navigation = useNavigation();
  const { id, instrument, side, status, outcome, orderId } = instruction;
  const buttonProps = { grow: true, size: 'small', variant: 'secondary' } as const;
  const openEditor = () =>
    navigation.navigate('InstructionEditor', { instrument, terms: instruction, id });

  return (
    <Card testID={`instruction-${id}`} style={{ gap: spacing.sm }}>
      <OrderHeading
        side={side ?? undefined}
        instrument={instrument}
        details={listDetails(instruction)}
        trailing={<Pill label={status.toUpperCase()} color={STATUS_COLORS[status]} />}
      />
      <Row wrap gap="sm" align="flex-start">
        {listStats(instruction).map((stat) => (
          <Stat key={stat.label} {...stat} />
        ))}
        {status === 'active' && <LastPriceStat instrument={instrument} />}
      </Row>
      {outcome && (
        <Note icon="info-outline" color={STATUS_COLORS[status]}>
          {outcome}
        </Note>
      )}
      {status === 'active' && (
        <Row gap="sm" style={{ marginTop: spacing.xs }}>
          <Button {...buttonProps} label="Modify" onPress={openEditor} />
          <Button
            {...buttonProps}
            variant="secondaryDanger"
            label="Cancel"
            onPress={() => onCancel(instruction)}
          />
        </Row>
      )}
      {orderId && (
        <Row style={{ marginTop: spacing.xs }}>
          <Button
            {...buttonProps}
            label="View order"
            onPress={() => navigation.navigate('OrderDetail', { orderId })}
          />
        </Row>
      )}
    </Card>
  );
}
