import { CompactTextView } from '@/components/common/CompactTextView';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { parseDecimal } from '@/domain/decimal';
import { isDerivative } from '@/domain/instrument';
import { formatRupees } from '@/domain/numberFormat';
import { isIntradayProduct } from '@/domain/orders/terms';
import type { OrderPreview } from '@/hooks/queries/orderPreview';
import { spacing } from '@/theme/themes';

import type { Ticket } from './useTicket';

interface CostLineProps {
  ticket: Ticket;
  preview: OrderPreview | undefined;
  /** False while the figures are for older inputs. */
  isCurrent: boolean;
}

/** Shares for delivery are paid in full, so their line names money and not margin. */
function describeAmount({ terms, instrument }: Ticket, preview: OrderPreview): string {
  const isDelivery =
    !isDerivative(instrument) && !isIntradayProduct(terms.amoProduct ?? terms.product);
  if (isDelivery && terms.side === 'SELL') {
    const proceeds = parseDecimal(preview.orderValue) - parseDecimal(preview.totalCharges);
    return `You get about ${formatRupees(proceeds)}`;
  }
  return `${isDelivery ? 'You need' : 'Margin'} ${formatRupees(preview.requiredMargin)}`;
}

/** Keeps the order's cost beside Confirm, since a small screen or the keyboard hides the card. */
export function CostLine({ ticket, preview, isCurrent }: CostLineProps) {
  if (!preview) return null;
  const color = isCurrent ? 'foreground' : 'foregroundStale';
  return (
    <CompactTextView>
      <Row wrap justify="space-between" style={{ columnGap: spacing.md }}>
        <Text numeric variant="caption" weight="semibold" color={color}>
          {describeAmount(ticket, preview)}
        </Text>
        <Text numeric variant="caption" color={color}>
          {`Charges ${formatRupees(preview.totalCharges)}`}
        </Text>
      </Row>
    </CompactTextView>
  );
}
