import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'styled-components/native';

import { HeroCard } from '@/components/common/Card';
import { Stat, ValueRow } from '@/components/common/LabelledValue';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Skeleton } from '@/components/common/Skeleton';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { toFloat, toScaled } from '@/domain/decimal';
import { formatInstrumentPrice, formatRupees, formatSignedRupees } from '@/domain/numberFormat';
import {
  calculatePayoff,
  calculateProfit,
  getPriceRange,
  type PayoffLeg,
} from '@/domain/orders/payoff';
import { getSign } from '@/domain/orders/terms';
import type { Quote } from '@/domain/quote';
import { formatShortDate } from '@/domain/time';
import type { BasketLeg } from '@/hooks/queries/baskets';
import { useInstrument } from '@/hooks/queries/instruments';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useQuote, useQuotes } from '@/hooks/useQuote';

import { PayoffCanvas } from './PayoffCanvas';

const PICTURE_HEIGHT = 150;

type Instrument = BasketLeg['instrument'];

/** Returns null while a leg that has neither a price nor a trigger waits for its quote. */
function buildPayoffLegs(legs: BasketLeg[], quotes: Record<string, Quote>): PayoffLeg[] | null {
  const payoffLegs: PayoffLeg[] = [];
  for (const { instrument, side, qty, price, trigger } of legs) {
    const { optType, strike, priceMultiplier, token } = instrument;
    const premium = price ?? trigger ?? quotes[token]?.ltp;
    if (premium === undefined || !optType || !strike) return null;
    const signedSize = getSign(side) * qty * toFloat(priceMultiplier);
    payoffLegs.push({ optType, strike: toFloat(strike), premium: toFloat(premium), signedSize });
  }
  return payoffLegs;
}

function formatExtreme(amount: number): string {
  return amount === Infinity ? 'Unlimited' : formatRupees(toScaled(amount));
}

function PayoffDetails({ legs, instrument }: { legs: PayoffLeg[]; instrument: Instrument }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchedFraction, setTouchedFraction] = useState<number>();
  const underlyingToken = useInstrument(instrument.token).data?.underlyingToken ?? undefined;
  const underlyingQuote = useQuote(underlyingToken);
  const spot = underlyingQuote && toFloat(underlyingQuote.ltp);
  const payoff = calculatePayoff(legs, spot);
  const { low, high } = getPriceRange(payoff);
  const price = touchedFraction === undefined ? spot : low + touchedFraction * (high - low);
  const marker = price === undefined ? undefined : { price, profit: calculateProfit(legs, price) };
  const formatLevel = (level: number) => formatInstrumentPrice(toScaled(level), instrument);

  const axisLevels = useIsLargeText() ? [low, high] : [low, (low + high) / 2, high];

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-8, 8])
    .onUpdate(({ x }) => setTouchedFraction(Math.min(Math.max(x / width, 0), 1)))
    .onFinalize(() => setTouchedFraction(undefined));

  return (
    <>
      {marker && (
        <ValueRow
          label={`If ${instrument.symbol} ends at ${formatLevel(marker.price)}`}
          value={formatSignedRupees(toScaled(marker.profit), 0)}
          color={marker.profit < 0 ? 'loss' : 'gain'}
        />
      )}
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label="Profit and loss at expiry, by price"
          style={{ height: PICTURE_HEIGHT }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <PayoffCanvas {...{ payoff, marker, width, colors }} height={PICTURE_HEIGHT} />
        </View>
      </GestureDetector>
      <Row aria-hidden justify="space-between">
        {axisLevels.map((level) => (
          <Text key={level} numeric variant="caption" color="foregroundMuted">
            {formatLevel(level)}
          </Text>
        ))}
      </Row>
      <Row gap="sm" align="flex-start" wrap>
        <Stat
          label="Max profit"
          value={formatExtreme(payoff.maxProfit)}
          color={payoff.maxProfit < 0 ? 'loss' : 'gain'}
        />
        <Stat label="Max loss" value={formatExtreme(payoff.maxLoss)} color="loss" />
        <Stat
          label="Break-even"
          align="right"
          value={payoff.breakEvens.map(formatLevel).join('\n') || 'None'}
        />
      </Row>
    </>
  );
}

function OptionPayoff({ legs, instrument }: { legs: BasketLeg[]; instrument: Instrument }) {
  const payoffLegs = buildPayoffLegs(legs, useQuotes(legs.map(({ token }) => token)));
  return (
    <HeroCard>
      <SectionLabel>{`Payoff on ${formatShortDate(instrument.expiry ?? 0)}, before charges`}</SectionLabel>
      {payoffLegs ? (
        <PayoffDetails legs={payoffLegs} instrument={instrument} />
      ) : (
        <Skeleton height={PICTURE_HEIGHT} />
      )}
    </HeroCard>
  );
}

/** Shows only for options on one underlying and one expiry, which settle at one price. */
export function PayoffCard({ legs }: { legs: BasketLeg[] }) {
  const first = legs[0]?.instrument;
  const isOneSeries = legs.every(
    ({ instrument: { instType, symbol, segment, expiry } }) =>
      instType === 'OPT' &&
      symbol === first?.symbol &&
      segment === first.segment &&
      expiry === first.expiry,
  );
  return first && isOneSeries ? <OptionPayoff legs={legs} instrument={first} /> : null;
}
