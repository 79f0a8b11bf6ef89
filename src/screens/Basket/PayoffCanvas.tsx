import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  Path,
  rect,
  vec,
} from '@shopify/react-native-skia';

import { getPriceRange, type Payoff } from '@/domain/orders/payoff';
import { type Theme, tintColor } from '@/theme/themes';

const VERTICAL_PADDING = 8;

interface PayoffCanvasProps {
  payoff: Payoff;
  /** The price that the read-out above the picture describes, and its profit. */
  marker?: { price: number; profit: number };
  width: number;
  height: number;
  colors: Theme['colors'];
}

/** The profit line at expiry: green above zero and red below. */
export function PayoffCanvas({ payoff, marker, width, height, colors }: PayoffCanvasProps) {
  const { low, high } = getPriceRange(payoff);
  const profits = payoff.points.map(({ profit }) => profit);
  // At least a rupee either way, so that a flat line still has a scale.
  const top = Math.max(1, ...profits);
  const bottom = Math.min(-1, ...profits);
  const getX = (price: number) => ((price - low) / (high - low)) * width;
  const getY = (profit: number) =>
    VERTICAL_PADDING + ((top - profit) / (top - bottom)) * (height - 2 * VERTICAL_PADDING);

  const zeroY = getY(0);
  const line = `M${payoff.points.map(({ price, profit }) => `${getX(price)} ${getY(profit)}`).join('L')}`;
  const area = `${line}L${width} ${zeroY}L0 ${zeroY}Z`;
  const halves = [
    { color: colors.gain, clip: rect(0, 0, width, zeroY) },
    { color: colors.loss, clip: rect(0, zeroY, width, height - zeroY) },
  ];

  return (
    <Canvas style={{ flex: 1 }}>
      <Line p1={vec(0, zeroY)} p2={vec(width, zeroY)} color={colors.outline} strokeWidth={1} />
      {halves.map(({ color, clip }) => (
        <Group key={color} clip={clip}>
          <Path path={area} color={tintColor(color, 0.18)} />
          <Path path={line} color={color} style="stroke" strokeWidth={2} strokeJoin="round" />
        </Group>
      ))}
      {payoff.breakEvens.map((price) => (
        <Circle key={price} cx={getX(price)} cy={zeroY} r={4} color={colors.highlight} />
      ))}
      {marker && (
        <Group color={colors.brand}>
          <Line
            p1={vec(getX(marker.price), 0)}
            p2={vec(getX(marker.price), height)}
            strokeWidth={1}
          >
            <DashPathEffect intervals={[4, 4]} />
          </Line>
          <Circle cx={getX(marker.price)} cy={getY(marker.profit)} r={4.5} />
        </Group>
      )}
    </Canvas>
  );
}
