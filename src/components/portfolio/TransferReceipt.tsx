import { Card } from '@/components/common/Card';
import { IconBadge } from '@/components/common/Icon';
import { ValueRow } from '@/components/common/LabelledValue';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { formatRupees } from '@/domain/numberFormat';
import { formatDateTime } from '@/domain/time';
import type { FundTransfer } from '@/hooks/queries/funds';
import { spacing } from '@/theme/themes';

import { describeTransferOutcome, TRANSFER_STATUSES } from './transferLabels';

export function TransferReceipt({ transfer }: { transfer: FundTransfer }) {
  const { status, amount, method, ref, bankReference, ts, updatedAt } = transfer;
  const { icon, color } = TRANSFER_STATUSES[status];
  const { title, message } = describeTransferOutcome(transfer);

  return (
    <Column gap="xl">
      <Column align="center" gap="sm" aria-live="polite" style={{ paddingTop: spacing.lg }}>
        <IconBadge name={icon} color={color} size={72} />
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        <Text numeric variant="title" align="center">
          {formatRupees(amount)}
        </Text>
        <Text color="foregroundMuted" align="center">
          {message}
        </Text>
      </Column>
      <Card>
        <ValueRow label="Method" value={method === 'UPI' ? 'UPI' : 'Bank transfer'} />
        <ValueRow label="Started" value={formatDateTime(ts)} />
        {status === 'success' && <ValueRow label="Completed" value={formatDateTime(updatedAt)} />}
        <ValueRow label="Reference" value={ref} />
        {bankReference && <ValueRow label="Bank reference" value={bankReference} />}
      </Card>
    </Column>
  );
}
