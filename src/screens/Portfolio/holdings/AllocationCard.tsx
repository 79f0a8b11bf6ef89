import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Card } from '@/components/common/Card';
import { Dot } from '@/components/common/Pill';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { type HoldingPrices, listAllocation } from '@/domain/portfolio/holdings';
import type { Holding } from '@/hooks/queries/holdings';
import { spacing } from '@/theme/themes';

const SHARE_COLORS = ['brand', 'highlight', 'foreground', 'foregroundStale'] as const;

interface AllocationCardProps {
  holdings: Holding[];
  prices: HoldingPrices;
}

export function AllocationCard({ holdings, prices }: AllocationCardProps) {
  const { colors } = useTheme();
  const shares = listAllocation(holdings, prices, SHARE_COLORS.length).map((share, index) => ({
    ...share,
    color: SHARE_COLORS[index] ?? 'foregroundStale',
    caption: `${share.label} ${Math.round(share.fraction * 100)}%`,
  }));

  return (
    <Card
      accessible
      role="group"
      aria-label={`Allocation: ${shares.map(({ caption }) => caption).join(', ')}`}
    >
      <Row style={{ gap: 2, borderRadius: 4, overflow: 'hidden' }}>
        {shares.map(({ color, fraction }) => (
          <View key={color} style={{ flex: fraction, height: 8, backgroundColor: colors[color] }} />
        ))}
      </Row>
      <Row wrap style={{ columnGap: spacing.md, rowGap: spacing.xs }}>
        {shares.map(({ color, caption }) => (
          <Row key={color} gap="xs">
            <Dot $color={color} />
            <Text variant="caption" color="foregroundMuted">
              {caption}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
