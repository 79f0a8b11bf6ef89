import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { type OrderDraft, parseDraft, serializeTerms } from '@/domain/orders/draft';
import { findFieldErrors } from '@/domain/orders/fieldChecks';
import { useQuote } from '@/hooks/useQuote';
import type { Schema } from '@/services/api/types';

import type { OrderTicketParams } from './ticketParams';

export interface TicketProps {
  instrument: Schema<'Instrument'>;
  initialDraft: OrderDraft;
}

export type Ticket = ReturnType<typeof useTicket>;

/** Returns a setter for the ticket's own route params. */
export function useTicketParamsSetter() {
  return useNavigation<{ setParams: (params: Partial<OrderTicketParams>) => void }>().setParams;
}

/** Holds the draft and checks it against the live price. */
export function useTicket({ instrument, initialDraft }: TicketProps) {
  const setParams = useTicketParamsSetter();
  const [draft, setDraft] = useState(initialDraft);
  const quote = useQuote(instrument.token);
  const terms = parseDraft(draft);
  const errors = findFieldErrors(terms, instrument, quote?.ltp);
  const firstError = Object.values(errors)[0];

  useEffect(() => setParams({ draft }), [draft, setParams]);

  return {
    instrument,
    quote,
    draft,
    setDraft,
    terms,
    errors,
    firstError,
    /** The order in the API's form, or null while a field has an error. */
    request: firstError ? null : { token: instrument.token, ...serializeTerms(terms) },
  };
}
