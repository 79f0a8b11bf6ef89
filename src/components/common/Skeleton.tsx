import { View, type DimensionValue } from 'react-native';
import { useTheme } from 'styled-components/native';

import { radii } from '@/theme/themes';

import { ROW_STYLE } from './ListRow';
import { RowGroup } from './RowGroup';
import { Column } from './Stack';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** A still placeholder: a shimmer would cost frames on the phones that wait longest. */
export function Skeleton({ width = '100%', height = 14 }: SkeletonProps) {
  const { colors } = useTheme();
  const borderRadius = Math.min(height / 2, radii.card);
  return <View style={{ width, height, borderRadius, backgroundColor: colors.divider }} />;
}

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={[ROW_STYLE, { height: 61 }]}>
            <Column grow gap="sm">
              <Skeleton width={index % 2 ? '50%' : '65%'} />
              <Skeleton width="30%" height={10} />
            </Column>
            <Column gap="sm" align="flex-end">
              <Skeleton width={68} />
              <Skeleton width={92} height={10} />
            </Column>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
