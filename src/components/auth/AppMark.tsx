import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { DIAGONAL_GRADIENT } from '@/components/common/Card';
import { CANDLE_MARK } from '@/theme/candleMark';
import { tintColor } from '@/theme/themes';

/** Three rising candles in a gradient ring. */
export function AppMark({ size }: { size: number }) {
  const { colors } = useTheme();
  const ringWidth = size * 0.08;
  const innerSize = size - 2 * ringWidth;
  return (
    <LinearGradient
      {...DIAGONAL_GRADIENT}
      colors={[tintColor(colors.highlight, 0.55), tintColor(colors.brand, 0.55)]}
      style={{ width: size, height: size, padding: ringWidth, borderRadius: size * 0.3 }}
    >
      <View
        style={{ flex: 1, borderRadius: size * 0.23, backgroundColor: colors.elevatedBackground }}
      >
        {CANDLE_MARK.map(({ x, y, width, height, radius, color }, index) => (
          <View
            key={index}
            style={{
              position: 'absolute',
              left: x * innerSize,
              top: y * innerSize,
              width: width * innerSize,
              height: height * innerSize,
              borderRadius: radius * innerSize,
              backgroundColor: colors[color],
            }}
          />
        ))}
      </View>
    </LinearGradient>
  );
}
