import { z } from 'zod';

import { SEGMENTS } from '@/domain/quote';
import { defineRecord } from '@/services/storage/records';

import { useConnectionStore } from './connection';
import { clearQuotes, restoreQuotes, useQuoteStore } from './quotes';
import { getClientId, onClientChange } from './session';

const integer = z.number().int().safe();

const savedQuotesRecord = defineRecord({
  name: 'quotes',
  version: 1,
  isCache: true,
  schema: z.object({
    lastConfirmedAt: integer,
    quotes: z.array(
      z.object({
        token: z.string(),
        segment: z.enum(SEGMENTS),
        ltp: integer,
        open: integer.nullable(),
        high: integer.nullable(),
        low: integer.nullable(),
        close: integer.nullable(),
        volume: integer,
        oi: integer.nullable(),
        tradedAt: integer,
      }),
    ),
  }),
});

/** Saves the last prices, so that a cold start shows them before, or without, a connection. */
export function saveQuotes(): void {
  const clientId = getClientId();
  const { lastConfirmedAt } = useConnectionStore.getState();
  if (!clientId || lastConfirmedAt === null) return;
  const quotes = Object.values(useQuoteStore.getState().quotes);
  void savedQuotesRecord.write(clientId, { lastConfirmedAt, quotes });
}

async function loadQuotes(clientId: string): Promise<void> {
  const saved = await savedQuotesRecord.read(clientId);
  if (!saved || clientId !== getClientId()) return;
  restoreQuotes(saved.quotes);
  useConnectionStore.setState(({ lastConfirmedAt }) => ({
    lastConfirmedAt: lastConfirmedAt ?? saved.lastConfirmedAt,
  }));
}

/** Restores a client's quotes at sign-in and erases them at sign-out. Returns a stop function. */
export function startQuotePersistence(): () => void {
  let previousClientId: string | null = null;
  return onClientChange((clientId) => {
    if (previousClientId) void savedQuotesRecord.remove(previousClientId);
    previousClientId = clientId;
    clearQuotes();
    useConnectionStore.setState(useConnectionStore.getInitialState());
    if (clientId) void loadQuotes(clientId);
  });
}
