import { Canvas, LinearGradient, Path } from '@shopify/react-native-skia';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { buildSparklinePaths } from '@/charting/sparkline';
import { CachedDataNote } from '@/components/common/QueryState';
import { RetryNote } from '@/components/common/RetryNote';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { getIstDate, IST_OFFSET_MS, toEpochMs } from '@/domain/time';
import { useCandles } from '@/hooks/useCandles';
import { type ColorName, tintColor } from '@/theme/themes';

const CHART_HEIGHT = 72;
const STROKE_WIDTH = 2;

/** The latest session's price line. */
export function DayChart({ token, color }: { token: string; color: ColorName }) {
  const lineColor = useTheme().colors[color];
  const [width, setWidth] = useState(0);
  const { query, candles } = useCandles(token, '5m');

  const lastTime = candles[candles.length - 1]?.time ?? 0;
  const dayStart = toEpochMs(getIstDate(lastTime)) - IST_OFFSET_MS;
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
    const paths = buildSparklinePaths(prices, { width, height: CHART_HEIGHT }, STROKE_WIDTH);
    return (
      <View accessible role="img" aria-label="The day’s price chart">
        <Canvas style={{ width, height: CHART_HEIGHT }}>
          <Path path={paths.area}>
            <LinearGradient
              start={{ x: 0, y: 0 }}
              end={{ x: 0, y: CHART_HEIGHT }}
              colors={[tintColor(lineColor, 0.28), tintColor(lineColor, 0)]}
            />
          </Path>
          <Path
            path={paths.line}
            color={lineColor}
            style="stroke"
            strokeWidth={STROKE_WIDTH}
            strokeJoin="round"
          />
        </Canvas>
      </View>
    );
  }

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ minHeight: CHART_HEIGHT, justifyContent: 'center' }}
    >
      {width > 0 && renderContent()}
      <CachedDataNote query={query} />
    </View>
  );
}
