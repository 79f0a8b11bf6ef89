import { Text } from '@/components/common/Text';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { formatChange, formatInstrumentPrice } from '@/domain/numberFormat';
import { useQuote } from '@/hooks/useQuote';
import type { TextVariant } from '@/theme/typography';

import { getChangeColor } from './PriceColumn';

interface QuoteLineProps {
  instrument: Pick<InstrumentSummary, 'token' | 'tickSize'>;
  variant?: TextVariant;
}

/** The live price and its change as one text: "1,412.60 +18.40 (+1.32%)". */
export function QuoteLine({ instrument, variant = 'caption' }: QuoteLineProps) {
  const quote = useQuote(instrument.token);
  return (
    <Text numeric variant={variant} color={quote?.isStale ? 'foregroundStale' : 'foreground'}>
      {formatInstrumentPrice(quote?.ltp, instrument)}{' '}
      {quote && (
        <Text numeric variant="caption" color={getChangeColor(quote)}>
          {formatChange(quote.ltp, quote.close, instrument)}
        </Text>
      )}
    </Text>
  );
}
