import { Canvas, LinearGradient, Path } from '@shopify/react-native-skia';
import { useTheme } from 'styled-components/native';

import { buildSparklinePaths } from '@/charting/sparkline';
import { type ColorName, tintColor } from '@/theme/themes';

const STROKE_WIDTH = 2;

interface SparklineProps {
  prices: number[];
  size: { width: number; height: number };
  color: ColorName;
}

export function Sparkline({ prices, size, color }: SparklineProps) {
  const lineColor = useTheme().colors[color];
  const paths = buildSparklinePaths(prices, size, STROKE_WIDTH);
  return (
    <Canvas style={size}>
      <Path path={paths.area}>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: size.height }}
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
  );
}
