import { useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { type DecimalValue, parseDecimal } from '@/domain/decimal';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { formatChange, formatInstrumentPrice, MISSING_VALUE } from '@/domain/numberFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useQuote } from '@/hooks/useQuote';
import { type ColorName, spacing } from '@/theme/themes';

const FLASH_OPACITY = 0.24;
const FLASH_DURATION_MS = 450;

interface Price {
  ltp: DecimalValue;
  close: DecimalValue | null;
  isStale?: boolean;
}

export function getLtpColor(price: Price | undefined): ColorName {
  return price && !price.isStale ? 'foreground' : 'foregroundStale';
}

export function getChangeColor(price: Price | undefined): ColorName {
  if (!price || price.isStale) return 'foregroundStale';
  const change = parseDecimal(price.ltp) - parseDecimal(price.close ?? price.ltp);
  if (change === 0) return 'foregroundMuted';
  return change > 0 ? 'gain' : 'loss';
}

interface PriceColumnProps {
  instrument: Pick<InstrumentSummary, 'tickSize'>;
  price: Price | undefined;
}

/** The last price above its change at the end of a row, or beside it with large text. */
export function PriceColumn({ instrument, price }: PriceColumnProps) {
  const figures = (
    <>
      <Text numeric variant="body" weight="semibold" color={getLtpColor(price)}>
        {formatInstrumentPrice(price?.ltp, instrument)}
      </Text>
      <Text numeric variant="caption" color={getChangeColor(price)}>
        {price ? formatChange(price.ltp, price.close, instrument) : MISSING_VALUE}
      </Text>
    </>
  );
  return useIsLargeText() ? (
    <Row wrap align="baseline" style={{ flexShrink: 1, columnGap: spacing.md }}>
      {figures}
    </Row>
  ) : (
    <Column align="flex-end">{figures}</Column>
  );
}

/** The only part of a row that renders on a tick. */
export function LivePrice({ instrument }: { instrument: InstrumentSummary }) {
  const quote = useQuote(instrument.token);
  return (
    <Column style={{ flexShrink: 1 }}>
      {/* The key resets the flash when a recycled row gets another instrument. */}
      <TickFlash key={instrument.token} ltp={quote?.isStale ? undefined : quote?.ltp} />
      <PriceColumn instrument={instrument} price={quote} />
    </Column>
  );
}

/** Reanimated skips the fade under reduced motion, so nothing flashes then. */
function TickFlash({ ltp }: { ltp: number | undefined }) {
  const { colors } = useTheme();
  const previousLtp = useRef(ltp);
  const opacity = useSharedValue(0);
  const isRise = useSharedValue(true);

  useEffect(() => {
    const previous = previousLtp.current;
    previousLtp.current = ltp;
    if (previous === undefined || ltp === undefined || ltp === previous) return;
    isRise.set(ltp > previous);
    opacity.set(
      withSequence(
        withTiming(FLASH_OPACITY, { duration: 0 }),
        withTiming(0, { duration: FLASH_DURATION_MS }),
      ),
    );
  }, [ltp, isRise, opacity]);

  const { gain, loss } = colors;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    backgroundColor: isRise.get() ? gain : loss,
  }));
  return <Animated.View testID="tick-flash" style={[FLASH_STYLE, animatedStyle]} />;
}

const FLASH_STYLE = {
  position: 'absolute',
  top: -2,
  bottom: -2,
  left: -6,
  right: -6,
  borderRadius: 6,
} as const;
