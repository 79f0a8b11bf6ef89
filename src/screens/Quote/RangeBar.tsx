import { View } from 'react-native';
import styled from 'styled-components/native';

import type { Quote } from '@/domain/quote';
import type { ColorName } from '@/theme/themes';

const MARKER_SIZE = 10;

/** The day's range, filled from the open to the last price. */
export function RangeBar({ quote, color }: { quote: Quote | undefined; color: ColorName }) {
  const { open, high, low } = quote ?? {};
  if (!quote || !open || !high || !low) return <Track />;
  const getPercent = (price: number) => (high === low ? 50 : ((price - low) / (high - low)) * 100);
  const [openPercent, ltpPercent] = [getPercent(open), getPercent(quote.ltp)];
  return (
    <View style={{ justifyContent: 'center' }}>
      <Track />
      <Fill
        $color={color}
        style={{
          left: `${Math.min(openPercent, ltpPercent)}%`,
          width: `${Math.abs(ltpPercent - openPercent)}%`,
        }}
      />
      <Marker $color={color} style={{ left: `${ltpPercent}%` }} />
    </View>
  );
}

const Track = styled.View(({ theme }) => ({
  height: 4,
  borderRadius: 2,
  backgroundColor: theme.colors.outline,
}));

const Fill = styled(Track)<{ $color: ColorName }>(({ theme, $color }) => ({
  position: 'absolute',
  backgroundColor: theme.colors[$color],
}));

const Marker = styled(Fill)({
  width: MARKER_SIZE,
  height: MARKER_SIZE,
  marginLeft: -MARKER_SIZE / 2,
  borderRadius: MARKER_SIZE / 2,
});
