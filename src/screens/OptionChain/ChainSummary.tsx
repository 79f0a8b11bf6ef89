import { CompactTextView } from '@/components/common/CompactTextView';
import { Stat } from '@/components/common/LabelledValue';
import { toFloat } from '@/domain/decimal';
import { formatDecimal, MISSING_VALUE } from '@/domain/numberFormat';
import { analyseOption, formatVolatility } from '@/domain/options/analysis';
import { countDaysBetween } from '@/domain/time';
import type { ChainRow, ExpiryChain } from '@/hooks/queries/optionChain';
import { getServerTime } from '@/services/realtime/serverTime';
import { spacing } from '@/theme/themes';

/** Returns the mean IV of the call and the put at the strike nearest to the forward price. */
function getAtmVolatility(chain: ExpiryChain, now: number): number | undefined {
  const getDistance = (row: ChainRow) =>
    Math.abs(toFloat(row.strike) - toFloat(chain.forwardPrice ?? 0));
  const [row] = [...chain.rows].sort((first, second) => getDistance(first) - getDistance(second));
  if (!row) return undefined;
  const volatilities = [
    analyseOption(
      chain,
      { optionType: 'CE', strike: row.strike, price: row.call?.ltp ?? null },
      now,
    ),
    analyseOption(
      chain,
      { optionType: 'PE', strike: row.strike, price: row.put?.ltp ?? null },
      now,
    ),
  ].flatMap((analysis) => analysis?.impliedVolatility ?? []);
  if (volatilities.length === 0) return undefined;
  return volatilities.reduce((sum, volatility) => sum + volatility) / volatilities.length;
}

function describeExpiry({ expiresAt }: ExpiryChain, now: number): string {
  if (now >= Date.parse(expiresAt)) return 'Expired';
  const dayCount = countDaysBetween(now, expiresAt);
  return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
}

export function ChainSummary({ chain }: { chain: ExpiryChain }) {
  const now = getServerTime();
  const { putCallRatio } = chain;
  return (
    <CompactTextView style={{ flexDirection: 'row', gap: spacing.sm }}>
      <Stat
        label="Put/call ratio"
        value={putCallRatio ? formatDecimal(putCallRatio) : MISSING_VALUE}
      />
      <Stat label="ATM IV" value={formatVolatility(getAtmVolatility(chain, now))} align="center" />
      <Stat label="Expires" value={describeExpiry(chain, now)} align="right" />
    </CompactTextView>
  );
}
