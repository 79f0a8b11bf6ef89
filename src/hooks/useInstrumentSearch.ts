import { useMemo } from 'react';

import type { Segment } from '@/domain/instrument';
import { MIN_QUERY_LENGTH, searchIndex } from '@/domain/instrumentSearch';

import { useSearchIndex, useServerSearch } from './queries/instruments';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 200;

/** Answers from the cached master at once, and from the server when typing pauses. */
export function useInstrumentSearch(input: string, segment: Segment | undefined) {
  const text = input.trim().toLowerCase();
  const isActive = text.length >= MIN_QUERY_LENGTH;
  const settledText = useDebouncedValue(text, DEBOUNCE_DELAY_MS);

  const index = useSearchIndex();
  const localResults = useMemo(
    () => (index ? searchIndex(index, text, segment) : []),
    [index, text, segment],
  );
  const serverQuery = useServerSearch(isActive && settledText === text ? text : undefined, segment);
  const results = serverQuery.data?.length ? serverQuery.data : localResults;
  return { isActive, results, serverQuery };
}
