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
import { useQuote } from '@/hooks/useQuote';
import { getServerTime } from '@/services/realtime/serverTime';
import { spacing } from '@/theme/themes';

import { DayChart } from './DayChart';

export function PriceCard({ instrument }: { instrument: InstrumentSummary }) {
  const quote = useQuote(instrument.token);
  const hasExpired = useIsExpired(instrument);
  const isIndex = instrument.instType === 'INDEX';
  const changeColor = getChangeColor(quote);
  return (
    <HeroCard>
      <Column>
        <Row wrap justify="space-between" style={{ columnGap: spacing.sm }}>
          <Text numeric fit testID="quote-price" variant="display" color={getLtpColor(quote)}>
            {`${quote && !isIndex ? '₹' : ''}${formatInstrumentPrice(quote?.ltp, instrument)}`}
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
      </Column>
      <DayChart token={instrument.token} color={changeColor} />
    </HeroCard>
  );
}
