import { Pill } from '@/components/common/Pill';
import type { Segment } from '@/domain/instrument';
import { useConnection } from '@/hooks/useConnection';
import { useMarketState } from '@/hooks/useMarketState';

/** Shows whether `segment` is trading. The offline banner takes its place when offline. */
export function MarketStatusPill({ segment = 'EQ' }: { segment?: Segment }) {
  const { isLive, isOffline } = useConnection();
  const marketState = useMarketState({ segment });

  if (isOffline) return null;
  if (!isLive) return <Pill label="CONNECTING" color="foregroundMuted" />;
  if (marketState === 'open') return <Pill label="LIVE" color="gain" dot />;
  if (marketState === 'closed') return <Pill label="MARKET CLOSED" color="foregroundMuted" />;
  return <Pill label="NO PRICE FEED" color="warning" />;
}
