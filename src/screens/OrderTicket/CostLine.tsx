import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { formatRupees } from '@/domain/numberFormat';
import type { OrderPreview } from '@/hooks/queries/orderPreview';
import { spacing } from '@/theme/themes';

interface CostLineProps {
  preview: OrderPreview | undefined;
  /** False while the figures are for older inputs. */
  isCurrent: boolean;
}

/** Keeps the order's cost beside Confirm, since a small screen or the keyboard hides the card. */
export function CostLine({ preview, isCurrent }: CostLineProps) {
  if (!preview) return null;
  const color = isCurrent ? 'foreground' : 'foregroundStale';
  return (
    <Row wrap justify="space-between" style={{ columnGap: spacing.md }}>
      <Text numeric variant="caption" weight="semibold" color={color}>
        {`Margin ${formatRupees(preview.requiredMargin)}`}
      </Text>
      <Text numeric variant="caption" color={color}>
        {`Charges ${formatRupees(preview.totalCharges)}`}
      </Text>
    </Row>
  );
}
