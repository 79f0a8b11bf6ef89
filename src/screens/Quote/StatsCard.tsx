import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Stack';
import { type StatEntry, StatGrid } from '@/components/market/StatGrid';
import { type DecimalValue, parseDecimal, toFloat } from '@/domain/decimal';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import {
  formatCompactQuantity,
  formatInstrumentPrice,
  formatQuantity,
  MISSING_VALUE,
} from '@/domain/numberFormat';
import { formatDate } from '@/domain/time';
import { type Instrument, useCircuitLimitPolling } from '@/hooks/queries/instruments';
import { useQuote } from '@/hooks/useQuote';
import { spacing } from '@/theme/themes';

import { RangeBar } from './RangeBar';

interface StatsCardProps {
  instrument: InstrumentSummary;
  limits: Pick<Instrument, 'circuitLow' | 'circuitHigh'> | undefined;
}

function isOutsideLimits(price: number, limits: StatsCardProps['limits']): boolean {
  return (
    price < parseDecimal(limits?.circuitLow ?? price) ||
    price > parseDecimal(limits?.circuitHigh ?? price)
  );
}

export function StatsCard({ instrument, limits }: StatsCardProps) {
  const quote = useQuote(instrument.token);
  useCircuitLimitPolling(
    instrument.token,
    quote !== undefined && isOutsideLimits(quote.ltp, limits),
  );
  const color = quote?.isStale ? 'foregroundStale' : 'foreground';
  const formatPrice = (price: DecimalValue | null | undefined) =>
    formatInstrumentPrice(price, instrument);
  const formatSize = (size: number | null | undefined) =>
    typeof size === 'number' ? formatCompactQuantity(size) : MISSING_VALUE;

  const openAndClose: StatEntry[] = [
    ['Open', formatPrice(quote?.open)],
    ['Prev. close', formatPrice(quote?.close)],
  ];
  const rows: StatEntry[][] =
    instrument.instType === 'INDEX'
      ? [openAndClose]
      : [
          [...openAndClose, ['Volume', formatSize(quote?.volume)]],
          [
            ['Lower circuit', formatPrice(limits?.circuitLow)],
            ['Upper circuit', formatPrice(limits?.circuitHigh)],
            [
              'Lot · tick',
              `${formatQuantity(instrument.lotSize)} · ${formatPrice(instrument.tickSize)}`,
            ],
          ],
        ];
  if (instrument.expiry) {
    rows.push([
      ['Open interest', formatSize(quote?.oi)],
      ['Expiry', formatDate(instrument.expiry)],
      ['Contract size', formatQuantity(instrument.lotSize * toFloat(instrument.priceMultiplier))],
    ]);
  }

  return (
    <Card style={{ gap: spacing.md }}>
      <Column gap="sm">
        <StatGrid
          color={color}
          rows={[
            [
              ['Low', formatPrice(quote?.low)],
              ['High', formatPrice(quote?.high)],
            ],
          ]}
        />
        <RangeBar quote={quote} color={quote?.isStale ? 'foregroundStale' : 'brand'} />
      </Column>
      <StatGrid rows={rows} color={color} />
    </Card>
  );
}
