import { Divider, HeroCard } from '@/components/common/Card';
import { ValueRow } from '@/components/common/LabelledValue';
import { getPnlColor } from '@/components/portfolio/getPnlColor';
import { HeadlineAmount } from '@/components/portfolio/HeadlineAmount';
import { StatRow } from '@/components/portfolio/StatRow';
import { formatSignedRupees } from '@/domain/numberFormat';
import {
  calculatePositionPnl,
  isPositionOpen,
  sumPositionPnls,
} from '@/domain/portfolio/positions';
import type { Position } from '@/hooks/queries/positions';
import { useConnection } from '@/hooks/useConnection';
import { useQuotes } from '@/hooks/useQuote';

import { MAX_STREAMED_COUNT } from '../streamingLimits';
import { getPositionPrice } from './usePositionPnl';

export function PositionsSummary({ positions }: { positions: Position[] }) {
  const { isOffline } = useConnection();
  const openTokens = positions.filter(isPositionOpen).map(({ token }) => token);
  const quotes = useQuotes(openTokens.slice(0, MAX_STREAMED_COUNT));
  const totals = sumPositionPnls(
    positions.map((position) =>
      calculatePositionPnl(position, getPositionPrice(position, quotes[position.token])),
    ),
  );
  const netPnl = totals.overall - totals.charges;
  const todayNetPnl = totals.today - totals.charges;

  return (
    <HeroCard>
      <HeadlineAmount
        label="P&L after charges"
        value={formatSignedRupees(netPnl)}
        color={getPnlColor(netPnl, isOffline)}
      />
      <StatRow
        stats={[
          { label: 'Realised', value: formatSignedRupees(totals.realised) },
          { label: 'Unrealised', value: formatSignedRupees(totals.unrealised) },
          { label: 'Charges', value: formatSignedRupees(-totals.charges) },
        ]}
      />
      {positions.some(({ carryForward }) => carryForward) && (
        <>
          <Divider />
          <ValueRow
            label="Today's P&L"
            value={formatSignedRupees(todayNetPnl)}
            color={getPnlColor(todayNetPnl, isOffline)}
          />
        </>
      )}
    </HeroCard>
  );
}
