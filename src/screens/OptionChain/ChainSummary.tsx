import { CompactTextView } from '@/components/common/CompactTextView';
import { Stat } from '@/components/common/LabelledValue';
import { toFloat } from '@/domain/decimal';
import type { OptionType } from '@/domain/instrument';
import { formatDecimal, MISSING_VALUE } from '@/domain/numberFormat';
import { formatVolatility } from '@/domain/options/analysis';
import { countDaysBetween } from '@/domain/time';
import type { ChainRow, ExpiryChain } from '@/hooks/queries/optionChain';
import { useQuote } from '@/hooks/useQuote';
import { getServerTime } from '@/services/realtime/serverTime';
import { spacing } from '@/theme/themes';

import { useOptionAnalysis } from './useOptionAnalysis';

function findAtmRow({ rows, forwardPrice }: ExpiryChain): ChainRow | undefined {
  const getDistance = (row: ChainRow) => Math.abs(toFloat(row.strike) - toFloat(forwardPrice ?? 0));
  return [...rows].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

function useLiveVolatility(chain: ExpiryChain, row: ChainRow | undefined, optionType: OptionType) {
  const option = optionType === 'CE' ? row?.call : row?.put;
  const price = useQuote(option?.token)?.ltp ?? option?.ltp ?? null;
  const strike = row?.strike ?? '0';
  return useOptionAnalysis(chain, { optionType, strike, price })?.impliedVolatility;
}

/** Returns the mean IV of the call and the put at the strike nearest to the forward price. */
function useAtmVolatility(chain: ExpiryChain): number | undefined {
  const row = findAtmRow(chain);
  const callVolatility = useLiveVolatility(chain, row, 'CE');
  const putVolatility = useLiveVolatility(chain, row, 'PE');
  if (callVolatility === undefined || putVolatility === undefined) {
    return callVolatility ?? putVolatility;
  }
  return (callVolatility + putVolatility) / 2;
}

function describeExpiry({ expiresAt }: ExpiryChain, now: number): string {
  if (now >= Date.parse(expiresAt)) return 'Expired';
  const dayCount = countDaysBetween(now, expiresAt);
  return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
}

export function ChainSummary({ chain }: { chain: ExpiryChain }) {
  const now = getServerTime();
  const atmVolatility = useAtmVolatility(chain);
  const { putCallRatio } = chain;
  return (
    <CompactTextView style={{ flexDirection: 'row', gap: spacing.sm }}>
      <Stat
        label="Put/call ratio"
        value={putCallRatio ? formatDecimal(putCallRatio) : MISSING_VALUE}
      />
      <Stat label="ATM IV" value={formatVolatility(atmVolatility)} align="center" />
      <Stat label="Expires" value={describeExpiry(chain, now)} align="right" />
    </CompactTextView>
  );
}
