import { View } from 'react-native';
import styled from 'styled-components/native';

import { Card } from '@/components/common/Card';
import { Stat, ValueRow } from '@/components/common/LabelledValue';
import { Column, Row } from '@/components/common/Stack';
import { type DecimalValue, parseDecimal, toFloat } from '@/domain/decimal';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import {
  formatCompactQuantity,
  formatInstrumentPrice,
  formatQuantity,
  MISSING_VALUE,
} from '@/domain/numberFormat';
import type { Quote } from '@/domain/quote';
import { formatDate } from '@/domain/time';
import { type Instrument, useCircuitLimitPolling } from '@/hooks/queries/instruments';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useQuote } from '@/hooks/useQuote';
import { type ColorName, spacing } from '@/theme/themes';

const MARKER_SIZE = 10;

interface StatsCardProps {
  instrument: InstrumentSummary;
  limits: Pick<Instrument, 'circuitLow' | 'circuitHigh'> | undefined;
}

type StatEntry = [label: string, value: string];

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
        <StatRow
          color={color}
          entries={[
            ['Low', formatPrice(quote?.low)],
            ['High', formatPrice(quote?.high)],
          ]}
        />
        <RangeBar quote={quote} color={quote?.isStale ? 'foregroundStale' : 'brand'} />
      </Column>
      {rows.map((entries, index) => (
        <StatRow key={index} entries={entries} color={color} />
      ))}
    </Card>
  );
}

function StatRow({ entries, color }: { entries: StatEntry[]; color: ColorName }) {
  if (useIsLargeText()) {
    return entries.map(([label, value]) => (
      <ValueRow key={label} label={label} value={value} color={color} />
    ));
  }
  return (
    <Row gap="xs" align="flex-start">
      {entries.map(([label, value], index) => (
        <Column grow key={label}>
          <Stat
            label={label}
            value={value}
            color={color}
            align={index === entries.length - 1 ? 'right' : 'left'}
          />
        </Column>
      ))}
    </Row>
  );
}

/** The day's range, filled from the open to the last price. */
function RangeBar({ quote, color }: { quote: Quote | undefined; color: ColorName }) {
  const { open, high, low } = quote ?? {};
  if (!quote || !open || !high || !low) return <Track />;
  const getPercent = (price: number) => (high === low ? 50 : ((price - low) / (high - low)) * 100);
  const [openPercent, ltpPercent] = [getPercent(open), getPercent(quote.ltp)];
  return (
    <View style={{ justifyContent: 'center' }}>
      <Track />
      <Fill
        $color={color}
        style={{
          left: `${Math.min(openPercent, ltpPercent)}%`,
          width: `${Math.abs(ltpPercent - openPercent)}%`,
        }}
      />
      <Marker $color={color} style={{ left: `${ltpPercent}%` }} />
    </View>
  );
}

const Track = styled.View(({ theme }) => ({
  height: 4,
  borderRadius: 2,
  backgroundColor: theme.colors.outline,
}));

const Fill = styled(Track)<{ $color: ColorName }>(({ theme, $color }) => ({
  position: 'absolute',
  backgroundColor: theme.colors[$color],
}));

const Marker = styled(Fill)({
  width: MARKER_SIZE,
  height: MARKER_SIZE,
  marginLeft: -MARKER_SIZE / 2,
  borderRadius: MARKER_SIZE / 2,
});
