import { useQueryClient } from '@tanstack/react-query';

import { FUNDS_KEY, LEDGER_KEY, TRANSFERS_KEY } from './queries/funds';
import { HOLDINGS_KEY } from './queries/holdings';
import { POSITIONS_KEY } from './queries/positions';
import { useClientEvent } from './useClientEvent';

const PREVIEWS_KEY = ['preview'];

/** Refetches what the bank or a day job has changed. Mount it once while signed in. */
export function useAccountSync(): void {
  const queryClient = useQueryClient();
  function invalidateQueries(...queryKeys: string[][]) {
    for (const queryKey of queryKeys) void queryClient.invalidateQueries({ queryKey });
  }
  useClientEvent('transfer', () =>
    invalidateQueries(FUNDS_KEY, LEDGER_KEY, TRANSFERS_KEY, PREVIEWS_KEY),
  );
  useClientEvent('portfolio', () =>
    invalidateQueries(FUNDS_KEY, LEDGER_KEY, POSITIONS_KEY, HOLDINGS_KEY, PREVIEWS_KEY),
  );
}
