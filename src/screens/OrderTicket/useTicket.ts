import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import {
  hasEditedFields,
  type OrderDraft,
  parseDraft,
  serializeTerms,
} from '@/domain/orders/draft';
import { findFieldErrors, hasCircuitError } from '@/domain/orders/fieldChecks';
import { useCircuitLimitPolling } from '@/hooks/queries/instruments';
import { useQuoteSubscription } from '@/hooks/useQuote';
import type { Schema } from '@/services/api/types';
import { useQuoteStore } from '@/stores/quotes';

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

/** Holds the draft and checks it against the live price. A tick renders only if an error changes. */
export function useTicket({ instrument, initialDraft }: TicketProps) {
  const setParams = useTicketParamsSetter();
  const [draftAtMount] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const { token } = instrument;
  useQuoteSubscription([token]);
  const terms = parseDraft(draft);
  const errors = useQuoteStore(
    useShallow(({ quotes }) => findFieldErrors(terms, instrument, quotes[token]?.ltp)),
  );
  const firstError = Object.values(errors)[0];
  useCircuitLimitPolling(token, hasCircuitError(terms, instrument));

  useEffect(() => setParams({ draft }), [draft, setParams]);

  return {
    instrument,
    getLastPrice: () => useQuoteStore.getState().quotes[token]?.ltp,
    draft,
    setDraft,
    isEdited: hasEditedFields(draft, draftAtMount),
    terms,
    errors,
    firstError,
    /** The order in the API's form, or null while a field has an error. */
    request: firstError ? null : { token, ...serializeTerms(terms) },
  };
}
