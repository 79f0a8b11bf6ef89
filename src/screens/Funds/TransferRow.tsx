import { IconBadge } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { AmountRow } from '@/components/portfolio/AmountRow';
import { TRANSFER_STATUSES } from '@/components/portfolio/transferLabels';
import { parseDecimal } from '@/domain/decimal';
import { formatSignedRupees } from '@/domain/numberFormat';
import { formatDateTime } from '@/domain/time';
import type { FundTransfer } from '@/hooks/queries/funds';

interface TransferRowProps {
  transfer: FundTransfer;
  onPress: () => void;
}

export function TransferRow({ transfer, onPress }: TransferRowProps) {
  const { status, amount, ts } = transfer;
  const isPayIn = transfer.direction === 'in';
  const { label, color } = TRANSFER_STATUSES[status];
  const completedColor = isPayIn ? 'gain' : 'foreground';

  return (
    <AmountRow
      testID="transfer-row"
      leading={<IconBadge name={isPayIn ? 'south-west' : 'north-east'} color={color} />}
      title={isPayIn ? 'UPI payment' : 'Withdrawal'}
      amount={formatSignedRupees(parseDecimal(amount) * (isPayIn ? 1 : -1))}
      amountColor={status === 'success' ? completedColor : 'foregroundMuted'}
      details={[[formatDateTime(ts), <Pill key="status" label={label} color={color} />]]}
      onPress={onPress}
    />
  );
}
