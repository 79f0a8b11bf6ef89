import { Chip } from '@/components/common/Chip';
import { getRecentRange } from '@/domain/dateRange';
import { type DateRange, formatDateRange, getIstDate } from '@/domain/time';
import { getServerTime } from '@/services/realtime/serverTime';

export function getLast30Days(): DateRange {
  return getRecentRange(getIstDate(getServerTime()), 30);
}

export function DateRangeChip({ range, onPress }: { range: DateRange; onPress: () => void }) {
  const label = formatDateRange(range);
  return (
    <Chip
      icon="calendar-month"
      label={label}
      aria-label={`Change dates: ${label}`}
      style={{ alignSelf: 'flex-start' }}
      onPress={onPress}
    />
  );
}
