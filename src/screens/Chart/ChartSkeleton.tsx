import { View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { Row } from '@/components/common/Stack';
import { spacing } from '@/theme/themes';

const BAR_COUNT = 16;

export function ChartSkeleton() {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label="Loading"
      grow
      justify="space-between"
      style={{ padding: spacing.xl, overflow: 'hidden' }}
    >
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <View key={index} style={{ top: 45 * Math.cos(index * 0.6) + 4 * (BAR_COUNT / 2 - index) }}>
          <Skeleton width={9} height={40 + 14 * (index % 3)} />
        </View>
      ))}
    </Row>
  );
}
