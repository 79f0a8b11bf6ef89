import { z } from 'zod';

import { type InstrumentSummary, instrumentSummarySchema } from '@/domain/instrumentSummary';

import { createClientStore } from './createClientStore';
import { pushToast } from './toasts';

const MAX_RECENT_COUNT = 10;

const { useStore, updateData } = createClientStore<InstrumentSummary[]>({
  name: 'recentInstruments',
  version: 1,
  schema: z.array(instrumentSummarySchema),
  initialData: [],
});

/** The instruments last chosen in a search, newest first. */
export function useRecentInstruments(): InstrumentSummary[] {
  return useStore((state) => state.data);
}

/** `keepIndex` leaves a listed instrument where it is, for a list that stays on screen. */
export function recordRecentInstrument(instrument: InstrumentSummary, { keepIndex = false } = {}) {
  return updateData((recents) => {
    const others = recents.filter(({ token }) => token !== instrument.token);
    if (keepIndex && others.length < recents.length) return recents;
    return [instrumentSummarySchema.parse(instrument), ...others].slice(0, MAX_RECENT_COUNT);
  });
}

export function clearRecentInstrumentsWithUndo() {
  const recents = useStore.getState().data;
  pushToast({
    message: 'Cleared recent searches',
    action: { label: 'Undo', onPress: () => void updateData(() => recents) },
  });
  return updateData(() => []);
}
