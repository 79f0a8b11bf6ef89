import { HeroCard } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { MarketStatusPill } from '@/components/market/MarketStatusPill';
import { getChangeColor, getLtpColor } from '@/components/market/PriceColumn';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { formatChange, formatInstrumentPrice } from '@/domain/numberFormat';
import { formatTimestamp } from '@/domain/time';
import { useIsExpired } from '@/hooks/useIsExpired';
import { useOwnershipLabels } from '@/hooks/useOwnershipLabels';
import { useQuote } from '@/hooks/useQuote';
import { getServerTime } from '@/services/realtime/serverTime';
import { spacing } from '@/theme/themes';

import { DayChart } from './DayChart';

// A longer price would push the status pill off its line on a narrow phone.
const MAX_DISPLAY_PRICE_LENGTH = 10;

export function PriceCard({ instrument }: { instrument: InstrumentSummary }) {
  const quote = useQuote(instrument.token);
  const hasExpired = useIsExpired(instrument);
  const ownershipLabel = useOwnershipLabels().get(instrument.token);
  const isIndex = instrument.instType === 'INDEX';
  const changeColor = getChangeColor(quote);
  const priceText = `${quote && !isIndex ? '₹' : ''}${formatInstrumentPrice(quote?.ltp, instrument)}`;
  return (
    <HeroCard>
      <Column>
        <Row wrap justify="space-between" style={{ columnGap: spacing.sm }}>
          <Text
            numeric
            fit
            testID="quote-price"
            variant={priceText.length > MAX_DISPLAY_PRICE_LENGTH ? 'title' : 'display'}
            color={getLtpColor(quote)}
          >
            {priceText}
          </Text>
          {hasExpired ? (
            <Pill label="EXPIRED" color="warning" />
          ) : (
            <MarketStatusPill segment={instrument.segment} />
          )}
        </Row>
        <Row wrap align="baseline" style={{ columnGap: spacing.sm, minHeight: 20 }}>
          {quote && (
            <Text numeric color={changeColor}>
              {formatChange(quote.ltp, quote.close, instrument)}
            </Text>
          )}
          <Text numeric variant="caption" color="foregroundMuted">
            {quote
              ? `${isIndex ? 'Updated' : 'Last trade'} ${formatTimestamp(quote.tradedAt, getServerTime())}`
              : 'No price yet'}
          </Text>
        </Row>
        {ownershipLabel && (
          <Row style={{ marginTop: spacing.xs }}>
            <Pill label={ownershipLabel} color="highlight" />
          </Row>
        )}
      </Column>
      <DayChart token={instrument.token} color={changeColor} />
    </HeroCard>
  );
}
