import { useQuery } from '@tanstack/react-query';

import { parseDecimal } from '@/domain/decimal';
import type { HoldingPrices } from '@/domain/portfolio/holdings';
import { api } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/query/queryClient';

export type Holding = Schema<'Holding'>;

export const HOLDINGS_KEY = ['holdings'];

// The totals need every page. A page holds no prices, so an unchanged one costs only a 304.
async function fetchAllHoldings(): Promise<Holding[]> {
  const holdings: Holding[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get('/holdings', { query: { cursor } });
    holdings.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return holdings;
}

async function fetchHoldingPrices(): Promise<HoldingPrices> {
  const { items } = await api.get('/holdings/prices');
  return Object.fromEntries(
    items.map(({ token, ltp, close }) => [
      token,
      { ltp: parseDecimal(ltp), close: close === null ? null : parseDecimal(close) },
    ]),
  );
}

export function useHoldings() {
  return useQuery({ queryKey: HOLDINGS_KEY, queryFn: fetchAllHoldings });
}

export function getCachedHoldings(): Holding[] | undefined {
  return queryClient.getQueryData(HOLDINGS_KEY);
}

/** A snapshot of every holding's price, for those that do not stream. */
export function useHoldingPrices({ refetchInterval }: { refetchInterval?: number } = {}) {
  return useQuery({
    queryKey: [...HOLDINGS_KEY, 'prices'],
    queryFn: fetchHoldingPrices,
    refetchInterval,
  });
}
