import { Banner } from '@/components/common/Banner';
import { SEGMENT_LABELS } from '@/domain/instrument';
import { SEGMENTS } from '@/domain/quote';
import { formatTimestamp } from '@/domain/time';
import { useConnection } from '@/hooks/useConnection';
import { getServerTime } from '@/services/realtime/serverTime';
import { useConnectionStore } from '@/stores/connection';

/** Says that the app is offline, or that an exchange has stopped sending prices. */
export function ConnectionBanner() {
  const { isLive, isOffline, lastConfirmedAt } = useConnection();
  const downSegmentLabels = useConnectionStore(({ marketStates }) =>
    SEGMENTS.filter((segment) => marketStates[segment] === 'feedDown')
      .map((segment) => SEGMENT_LABELS[segment])
      .join(', '),
  );

  if (isOffline) {
    const message =
      lastConfirmedAt === null
        ? 'You are offline'
        : `You are offline. Prices as of ${formatTimestamp(lastConfirmedAt, getServerTime())}`;
    return <Banner tone="error" message={message} />;
  }
  if (!isLive || !downSegmentLabels) return null;
  return (
    <Banner
      tone="warning"
      icon="warning-amber"
      message={`${downSegmentLabels} prices are not updating. Limit orders and cancels still work.`}
    />
  );
}
