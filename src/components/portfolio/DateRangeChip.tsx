import { useState } from 'react';

import { Chip } from '@/components/common/Chip';
import { DateRangeSheet } from '@/components/common/DateRangeSheet';
import { getRecentRange } from '@/domain/dateRange';
import { type DateRange, formatDateRange, getIstDate } from '@/domain/time';
import { MAX_REPORT_DAY_COUNT } from '@/hooks/queries/reports';
import { getServerTime } from '@/services/realtime/serverTime';

export function getLast30Days(): DateRange {
  return getRecentRange(getIstDate(getServerTime()), 30);
}

interface DateRangeChipProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeChip({ range, onChange }: DateRangeChipProps) {
  const [isPicking, setIsPicking] = useState(false);
  const label = formatDateRange(range);
  return (
    <>
      <Chip
        icon="calendar-month"
        label={label}
        aria-label={`Change dates: ${label}`}
        style={{ alignSelf: 'flex-start' }}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateRangeSheet
          value={range}
          maxDayCount={MAX_REPORT_DAY_COUNT}
          onApply={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
