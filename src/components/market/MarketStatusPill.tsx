import { useWindowDimensions } from 'react-native';

import { Pill } from '@/components/common/Pill';
import type { Segment } from '@/domain/instrument';
import { useConnection } from '@/hooks/useConnection';
import { useMarketState } from '@/hooks/useMarketState';

// Below this width at the default text size, the long label would not fit beside a title.
const MIN_LONG_LABEL_WIDTH = 370;

/** Shows whether `segment` is trading. The offline banner takes its place when offline. */
export function MarketStatusPill({ segment = 'EQ' }: { segment?: Segment }) {
  const { isLive, isOffline } = useConnection();
  const marketState = useMarketState({ segment });
  const { width, fontScale } = useWindowDimensions();
  const closedLabel = width / fontScale < MIN_LONG_LABEL_WIDTH ? 'CLOSED' : 'MARKET CLOSED';

  if (isOffline) return null;
  if (!isLive) return <Pill label="CONNECTING" color="foregroundMuted" />;
  if (marketState === 'open') return <Pill label="LIVE" color="gain" dot />;
  if (marketState === 'closed') return <Pill label={closedLabel} color="foregroundMuted" />;
  return <Pill label="NO PRICE FEED" color="warning" />;
}
