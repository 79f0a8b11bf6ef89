import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';

import { getPeriodStart } from '@/charting/periods';
import { CachedDataNote } from '@/components/common/QueryState';
import { RetryNote } from '@/components/common/RetryNote';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useCandles } from '@/hooks/useCandles';
import type { ColorName } from '@/theme/themes';

const CHART_HEIGHT = 72;

// A static import would evaluate Skia at every start-up.
const Sparkline = lazy(async () => ({ default: (await import('./Sparkline')).Sparkline }));

/** The latest session's price line. */
export function DayChart({ token, color }: { token: string; color: ColorName }) {
  const [width, setWidth] = useState(0);
  const { query, candles } = useCandles(token, '5m');

  const lastTime = candles[candles.length - 1]?.time ?? 0;
  const dayStart = getPeriodStart(lastTime, 'day');
  const dayCandles = candles.filter(({ time }) => time >= dayStart);

  function renderContent() {
    if (query.isPending) return <Skeleton height={CHART_HEIGHT} />;
    if (!query.data) return <RetryNote message="The day’s chart did not load." query={query} />;
    if (!dayCandles[0]) {
      return (
        <Text variant="caption" color="foregroundMuted" align="center">
          No trades to chart yet.
        </Text>
      );
    }
    const prices = [dayCandles[0].open, ...dayCandles.map(({ close }) => close)];
    return (
      <View
        accessible
        role="img"
        aria-label="The day’s price chart"
        style={{ height: CHART_HEIGHT }}
      >
        <Suspense>
          <Sparkline prices={prices} size={{ width, height: CHART_HEIGHT }} color={color} />
        </Suspense>
      </View>
    );
  }

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ minHeight: CHART_HEIGHT, justifyContent: 'center' }}
    >
      {width > 0 && renderContent()}
      {query.isError && <CachedDataNote query={query} />}
    </View>
  );
}
