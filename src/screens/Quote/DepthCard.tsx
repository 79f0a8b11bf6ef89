import { useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Card } from '@/components/common/Card';
import { CompactTextView } from '@/components/common/CompactTextView';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Column, Row } from '@/components/common/Stack';
import { Text, type TextProps } from '@/components/common/Text';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import {
  formatCompactQuantity,
  formatCount,
  formatInstrumentPrice,
  MISSING_VALUE,
} from '@/domain/numberFormat';
import type { DepthLevel } from '@/domain/quote';
import { useConnection } from '@/hooks/useConnection';
import { useIsExpired } from '@/hooks/useIsExpired';
import { useMarketState } from '@/hooks/useMarketState';
import { useDepth, useQuote } from '@/hooks/useQuote';
import { type ColorName, spacing, tintColor } from '@/theme/themes';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography';

const LEVEL_INDICES = [0, 1, 2, 3, 4];
// A side needs these widths at the default text size. Where two do not fit, the sides stack.
const PRICE_CHARACTER_WIDTH = 7;
const ORDERS_AND_QTY_WIDTH = 74;

export function DepthCard({ instrument }: { instrument: InstrumentSummary }) {
  const depth = useDepth(instrument.token);
  const { bids = [], asks = [] } = depth ?? {};
  const { isOffline } = useConnection();
  const isClosed = useMarketState(instrument) === 'closed';
  const hasExpired = useIsExpired(instrument);
  const quote = useQuote(instrument.token);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const priceLength = formatInstrumentPrice(quote?.ltp, instrument).length;
  const minWidth = (priceLength * PRICE_CHARACTER_WIDTH + ORDERS_AND_QTY_WIDTH) * fontScale;
  const maxQty = Math.max(1, ...[...bids, ...asks].map(({ qty }) => qty));
  const sideProps = { instrument, maxQty, minWidth, isStale: quote?.isStale ?? true };

  /** Returns nothing while depth is on its way, so that the blank table keeps its height. */
  function getEmptyMessage(): string | undefined {
    if (bids.length + asks.length > 0) return undefined;
    if (hasExpired) return 'An expired contract has no bids or offers.';
    if (isOffline) return 'Bids and offers show again when you reconnect.';
    if (isClosed) return 'Bids and offers show when the market opens.';
    return depth && 'No bids or offers right now.';
  }
  const emptyMessage = getEmptyMessage();

  return (
    <Card style={{ paddingHorizontal: 10 }}>
      <Column gap="sm" style={{ paddingHorizontal: spacing.xs }}>
        <SectionLabel>Market depth</SectionLabel>
        {emptyMessage && <Text color="foregroundMuted">{emptyMessage}</Text>}
      </Column>
      {!emptyMessage && (
        <Row wrap gap="xs" align="flex-start">
          <DepthSide {...sideProps} side="Bid" levels={bids} />
          <DepthSide {...sideProps} side="Offer" levels={asks} />
        </Row>
      )}
    </Card>
  );
}

interface DepthSideProps {
  instrument: InstrumentSummary;
  side: 'Bid' | 'Offer';
  levels: DepthLevel[];
  maxQty: number;
  minWidth: number;
  isStale: boolean;
}

function DepthSide({ instrument, side, levels, maxQty, minWidth, isStale }: DepthSideProps) {
  const { colors } = useTheme();
  const liveColor = side === 'Bid' ? 'gain' : 'loss';
  const color = isStale ? 'foregroundStale' : liveColor;
  const totalQty = levels.reduce((total, level) => total + level.qty, 0);
  return (
    <CompactTextView style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth, gap: 2 }}>
      <DepthRow cells={[side, 'Orders', 'Qty']} priceColor="foregroundMuted" isMuted />
      {LEVEL_INDICES.map((index) => {
        const level = levels[index];
        if (!level) return <DepthRow key={index} cells={EMPTY_CELLS} isMuted />;
        const price = formatInstrumentPrice(level.price, instrument);
        const qty = formatCompactQuantity(level.qty);
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${side} ${price}, quantity ${qty}, ${formatCount(level.orders, 'order')}`}
          >
            <View
              style={{
                position: 'absolute',
                top: 0,
                bottom: 0,
                [side === 'Bid' ? 'right' : 'left']: 0,
                width: `${(level.qty / maxQty) * 100}%`,
                borderRadius: 4,
                backgroundColor: tintColor(colors[color]),
              }}
            />
            <DepthRow
              cells={[price, String(level.orders), qty]}
              priceColor={color}
              isMuted={isStale}
            />
          </View>
        );
      })}
      <DepthRow
        cells={['Total', '', totalQty > 0 ? formatCompactQuantity(totalQty) : MISSING_VALUE]}
        isMuted={isStale}
      />
    </CompactTextView>
  );
}

type DepthCells = [price: string, orders: string, qty: string];

const EMPTY_CELLS: DepthCells = [MISSING_VALUE, MISSING_VALUE, MISSING_VALUE];

interface DepthRowProps {
  cells: DepthCells;
  priceColor?: ColorName;
  isMuted: boolean;
}

function DepthRow({ cells, priceColor = 'foregroundMuted', isMuted }: DepthRowProps) {
  const [price, orders, qty] = cells;
  return (
    <Row style={{ minHeight: 22, paddingHorizontal: spacing.xs }}>
      <Cell color={priceColor} style={{ flexGrow: 1, flexShrink: 0 }}>
        {price}
      </Cell>
      <Cell color="foregroundMuted">{orders}</Cell>
      <Cell
        align="right"
        color={isMuted ? 'foregroundMuted' : 'foreground'}
        style={{ minWidth: '35%', flexShrink: 0, paddingLeft: spacing.xs }}
      >
        {qty}
      </Cell>
    </Row>
  );
}

function Cell(props: TextProps) {
  return <Text numeric fit variant="caption" {...props} />;
}
