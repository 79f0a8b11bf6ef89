import { useState } from 'react';

import { DateRangeSheet } from '@/components/common/DateRangeSheet';
import type { DateRange } from '@/domain/time';

/** Returns the sheet for the screen to render, and its opener, also as an empty state's action. */
export function useDateRangeSheet(
  value: DateRange | undefined,
  onApply: (range: DateRange) => void,
  maxDayCount?: number,
) {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);
  return {
    openSheet,
    emptyStateAction: { label: 'Choose other dates', onPress: openSheet },
    sheet: isOpen && (
      <DateRangeSheet {...{ value, onApply, maxDayCount }} onClose={() => setIsOpen(false)} />
    ),
  };
}
