import { useEffect, useState } from 'react';

import { Banner } from '@/components/common/Banner';
import type { Segment } from '@/domain/instrument';
import { isIntradayProduct } from '@/domain/orders/terms';
import { isPositionOpen } from '@/domain/portfolio/positions';
import { getSquareOffNotice } from '@/domain/portfolio/squareOffNotice';
import { SECOND_MS } from '@/domain/time';
import { useCalendar } from '@/hooks/queries/calendar';
import { usePositions } from '@/hooks/queries/positions';
import { getServerTime } from '@/services/realtime/serverTime';

const CHECK_INTERVAL_MS = 2 * SECOND_MS;

/** Warns a client who holds an intraday position that the broker is about to close it. */
export function SquareOffBanner() {
  const segments = (usePositions().data ?? [])
    .filter((position) => isPositionOpen(position) && isIntradayProduct(position.product))
    .map((position) => position.instrument.segment);
  return segments.length > 0 ? <Countdown segments={segments} /> : null;
}

function Countdown({ segments }: { segments: Segment[] }) {
  const sessions = useCalendar().data?.sessions ?? [];
  const [now, setNow] = useState(getServerTime);

  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const notice = getSquareOffNotice(sessions, segments, now);
  return notice === null ? null : <Banner tone="warning" message={notice} />;
}
