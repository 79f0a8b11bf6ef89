import { Stat } from '@/components/common/LabelledValue';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { formatInstrumentPrice } from '@/domain/numberFormat';
import { useQuote } from '@/hooks/useQuote';

/** The only part of a card that renders on a tick. */
export function LastPriceStat({ instrument }: { instrument: InstrumentSummary }) {
  const quote = useQuote(instrument.token);
  return (
    <Stat
      label="LTP"
      align="right"
      value={formatInstrumentPrice(quote?.ltp, instrument)}
      color={quote?.isStale ? 'foregroundStale' : undefined}
    />
  );
}
