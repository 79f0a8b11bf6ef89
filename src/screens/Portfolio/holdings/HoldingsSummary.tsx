import { useMemo } from 'react';

import { HeroCard } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { type HoldingPrices, sortHoldings, valueHoldings } from '@/domain/portfolio/holdings';
import type { Holding } from '@/hooks/queries/holdings';
import { useConnection } from '@/hooks/useConnection';
import { useQuotes } from '@/hooks/useQuote';

import { MAX_STREAMED_COUNT } from '../streamingLimits';
import { ValuationFigures } from './ValuationFigures';

interface HoldingsSummaryProps {
  holdings: Holding[];
  prices: HoldingPrices;
}

/** Totals over every holding: the largest at their streamed prices, the rest at the snapshot's. */
export function HoldingsSummary({ holdings, prices }: HoldingsSummaryProps) {
  const { isOffline } = useConnection();
  const largestTokens = useMemo(
    () =>
      sortHoldings(holdings, prices, 'current')
        .slice(0, MAX_STREAMED_COUNT)
        .map(({ token }) => token),
    [holdings, prices],
  );
  const quotes = useQuotes(largestTokens);

  return (
    <HeroCard>
      <ValuationFigures
        valuation={valueHoldings(holdings, { ...prices, ...quotes })}
        isStale={isOffline}
      />
      {holdings.length > MAX_STREAMED_COUNT && (
        <Note icon="data-saver-on" color="foregroundMuted">
          {`Your ${MAX_STREAMED_COUNT} largest holdings count live, the rest every 30 seconds.`}
        </Note>
      )}
    </HeroCard>
  );
}
