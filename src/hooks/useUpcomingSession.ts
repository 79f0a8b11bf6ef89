import type { Segment } from '@/domain/instrument';
import { toEpochMs } from '@/domain/time';
import { getServerTime } from '@/services/realtime/serverTime';

import { useCalendar } from './queries/calendar';

/** Returns the segment's session that is open now or opens next, once the calendar has loaded. */
export function useUpcomingSession(segment: Segment) {
  return useCalendar().data?.sessions.find(
    (session) => session.segment === segment && toEpochMs(session.closesAt) > getServerTime(),
  );
}
