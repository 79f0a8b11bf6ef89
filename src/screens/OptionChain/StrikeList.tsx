import { FlashList, type ViewToken } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { CompactTextView } from '@/components/common/CompactTextView';
import { ListCell } from '@/components/common/ListCell';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { Text } from '@/components/common/Text';
import { parseDecimal } from '@/domain/decimal';
import { formatInstrumentPrice } from '@/domain/numberFormat';
import type { ChainRow, ExpiryChain } from '@/hooks/queries/optionChain';
import { useQuote, useQuoteSubscription } from '@/hooks/useQuote';
import { useQuoteStore } from '@/stores/quotes';
import { radii, spacing } from '@/theme/themes';

import type { OptionSelection } from './OptionSheet';
import { ROW_HEIGHT, StrikeHeader, StrikeRow } from './StrikeRow';

// The height of the header, the expiries and the summary together.
const SURROUNDING_HEIGHT = 230;

type ListItem = ChainRow | 'spot';

interface StrikeListProps {
  chain: ExpiryChain;
  showsGreeks: boolean;
  onSelect: (selection: OptionSelection) => void;
  onRefresh: () => Promise<unknown>;
}

export function StrikeList({ chain, showsGreeks, onSelect, onRefresh }: StrikeListProps) {
  const { rows } = chain;
  const { height, fontScale } = useWindowDimensions();
  const [visibleTokens, setVisibleTokens] = useState<string[]>([]);
  useQuoteSubscription(visibleTokens);

  // The list renders when the spot price crosses a strike, and not on each of its ticks.
  const strikes = useMemo(() => rows.map(({ strike }) => parseDecimal(strike)), [rows]);
  const spotIndex = useQuoteStore(({ quotes }) => {
    const spotPrice = quotes[chain.underlying.token]?.ltp ?? chain.spotPrice;
    if (spotPrice === null) return undefined;
    const scaledSpotPrice = parseDecimal(spotPrice);
    return strikes.filter((strike) => strike < scaledSpotPrice).length;
  });
  const items = useMemo<ListItem[]>(
    () =>
      spotIndex === undefined
        ? rows
        : [...rows.slice(0, spotIndex), 'spot', ...rows.slice(spotIndex)],
    [rows, spotIndex],
  );
  const visibleRowCount = (height / fontScale - SURROUNDING_HEIGHT) / ROW_HEIGHT;
  const [initialIndex] = useState(() =>
    Math.max(0, (spotIndex ?? 0) - Math.max(1, Math.floor(visibleRowCount / 2))),
  );
  const maximumOi = Math.max(...rows.flatMap(({ call, put }) => [call?.oi ?? 0, put?.oi ?? 0]));

  const streamVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ListItem>[] }) => {
      const options = viewableItems.flatMap(({ item }) =>
        item === 'spot' ? [] : [item.call, item.put],
      );
      setVisibleTokens(options.flatMap((option) => option?.token ?? []));
    },
    [],
  );

  return (
    <Table>
      <StrikeHeader showsGreeks={showsGreeks} />
      <FlashList
        CellRendererComponent={ListCell}
        data={items}
        initialScrollIndex={initialIndex}
        keyExtractor={(item) => (item === 'spot' ? item : item.strike)}
        getItemType={(item) => (item === 'spot' ? item : 'strike')}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        onViewableItemsChanged={streamVisibleRows}
        renderItem={({ item, index }) =>
          item === 'spot' ? (
            <SpotLine chain={chain} />
          ) : (
            <StrikeRow
              chain={chain}
              row={item}
              inTheMoneyType={spotIndex === undefined ? undefined : index < spotIndex ? 'CE' : 'PE'}
              maximumOi={maximumOi}
              showsGreeks={showsGreeks}
              onSelect={onSelect}
            />
          )
        }
      />
    </Table>
  );
}

function SpotLine({ chain }: { chain: ExpiryChain }) {
  const quote = useQuote(chain.underlying.token);
  const priceText = formatInstrumentPrice(quote?.ltp ?? chain.spotPrice, chain.underlying);
  return (
    <SpotFrame accessible role="group" aria-label={`Spot price ${priceText}`}>
      <SpotRule />
      <SpotTag $isStale={quote?.isStale ?? true}>
        <Text variant="micro" color="brandContrast" numeric>
          {priceText}
        </Text>
      </SpotTag>
      <SpotRule />
    </SpotFrame>
  );
}

const Table = styled(CompactTextView)(({ theme }) => ({
  flex: 1,
  marginHorizontal: -spacing.lg,
  backgroundColor: theme.colors.cardBackground,
}));

const SpotFrame = styled.View({ flexDirection: 'row', alignItems: 'center', paddingVertical: 2 });

const SpotRule = styled.View(({ theme }) => ({
  flex: 1,
  height: 1,
  backgroundColor: theme.colors.brand,
}));

const SpotTag = styled.View<{ $isStale: boolean }>(({ theme, $isStale }) => ({
  paddingVertical: 2,
  paddingHorizontal: spacing.sm,
  borderRadius: radii.chip,
  backgroundColor: theme.colors[$isStale ? 'foregroundStale' : 'brand'],
}));
