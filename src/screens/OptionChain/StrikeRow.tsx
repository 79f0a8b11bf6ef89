import { memo } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { Column } from '@/components/common/Stack';
import { Text, type TextProps } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { getPricePlaces, toFloat, type DecimalValue } from '@/domain/decimal';
import type { OptionType } from '@/domain/instrument';
import { formatCompactQuantity, formatDecimal, formatInstrumentPrice } from '@/domain/numberFormat';
import { formatGreek, formatVolatility } from '@/domain/options/analysis';
import type { ChainOption, ChainRow, ExpiryChain } from '@/hooks/queries/optionChain';
import { useConnection } from '@/hooks/useConnection';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useQuoteStore } from '@/stores/quotes';
import { spacing, tintColor } from '@/theme/themes';

import type { OptionSelection } from './OptionSheet';
import { useOptionAnalysis } from './useOptionAnalysis';

export const ROW_HEIGHT = 48;
const STRIKE_WIDTH = '20%';
const TYPE_NAMES = { CE: 'Call', PE: 'Put' };

interface StrikeRowProps {
  chain: ExpiryChain;
  row: ChainRow;
  inTheMoneyType: OptionType | undefined;
  /** The open interest that fills a bar. */
  maximumOi: number;
  showsGreeks: boolean;
  onSelect: (selection: OptionSelection) => void;
}

function CellText(props: TextProps) {
  return <Text numeric fit {...props} />;
}

function formatStrike(strike: string): string {
  return formatDecimal(strike, Number.isInteger(toFloat(strike)) ? 0 : getPricePlaces(strike));
}

export function StrikeHeader({ showsGreeks }: { showsGreeks: boolean }) {
  const isStacked = useIsLargeText();
  const renderLabel = (label: string) => (
    <CellText variant="caption" color="foregroundMuted" align="center">
      {label}
    </CellText>
  );
  const renderSide = (optionType: OptionType) => (
    <View
      style={[
        getSideStyle(optionType),
        { minHeight: 32 },
        isStacked && getStackedSideStyle(optionType),
      ]}
    >
      {renderLabel(showsGreeks ? 'IV · Delta' : `${TYPE_NAMES[optionType]} OI`)}
      {renderLabel(`${TYPE_NAMES[optionType]} LTP`)}
    </View>
  );
  return (
    <RowFrame>
      {renderSide('CE')}
      <View style={{ width: STRIKE_WIDTH }}>{renderLabel('Strike')}</View>
      {renderSide('PE')}
    </RowFrame>
  );
}

export const StrikeRow = memo(function StrikeRow(props: StrikeRowProps) {
  const { call, put, strike } = props.row;
  const emptySide = <View style={getSideStyle('CE')} />;
  return (
    <RowFrame>
      {call ? <OptionCell {...props} option={call} optionType="CE" /> : emptySide}
      <CellText weight="semibold" align="center" style={{ width: STRIKE_WIDTH }}>
        {formatStrike(strike)}
      </CellText>
      {put ? <OptionCell {...props} option={put} optionType="PE" /> : emptySide}
    </RowFrame>
  );
});

function OptionCell({
  chain,
  row: { strike },
  option,
  optionType,
  inTheMoneyType,
  maximumOi,
  showsGreeks,
  onSelect,
}: StrikeRowProps & { option: ChainOption; optionType: OptionType }) {
  // The list subscribes to the rows in view. Rows mounted beyond its edges only read.
  const quote = useQuoteStore(({ quotes }) => quotes[option.token]);
  const { isOffline } = useConnection();
  const isStacked = useIsLargeText();
  const price = quote?.ltp ?? option.ltp;
  const oi = quote?.oi ?? option.oi;
  const priceText = formatInstrumentPrice(price, chain.sampleOption);
  const oiText = formatCompactQuantity(oi);

  return (
    <SideButton
      aria-label={`${formatStrike(strike)} ${TYPE_NAMES[optionType]}, price ${priceText}, open interest ${oiText}`}
      onPress={() => onSelect({ option, optionType, strike })}
      $isInTheMoney={optionType === inTheMoneyType}
      style={[getSideStyle(optionType), isStacked && getStackedSideStyle(optionType)]}
    >
      <Column
        align={optionType === 'CE' ? 'flex-start' : 'flex-end'}
        style={isStacked ? { alignSelf: 'stretch' } : { flex: 1 }}
      >
        {showsGreeks ? (
          <GreekValues chain={chain} optionType={optionType} strike={strike} price={price} />
        ) : (
          <>
            <CellText variant="caption" color="foregroundMuted">
              {oiText}
            </CellText>
            <OiBar
              $optionType={optionType}
              style={{ width: `${Math.min(1, oi / maximumOi || 0) * 90}%` }}
            />
          </>
        )}
      </Column>
      <CellText
        weight="semibold"
        color={isOffline || quote?.isStale ? 'foregroundStale' : 'foreground'}
      >
        {priceText}
      </CellText>
    </SideButton>
  );
}

interface GreekValuesProps {
  chain: ExpiryChain;
  optionType: OptionType;
  strike: string;
  price: DecimalValue | null;
}

function GreekValues({ chain, ...option }: GreekValuesProps) {
  const analysis = useOptionAnalysis(chain, option);
  return (
    <>
      <CellText variant="caption">{formatVolatility(analysis?.impliedVolatility)}</CellText>
      <CellText variant="caption" color="foregroundMuted">
        {formatGreek(analysis, 'delta')}
      </CellText>
    </>
  );
}

/** The put side mirrors the call side, so that both prices sit beside the strike. */
function getSideStyle(optionType: OptionType) {
  return {
    width: '40%',
    flexDirection: optionType === 'CE' ? 'row' : 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: ROW_HEIGHT - 1,
    paddingHorizontal: spacing.sm,
  } as const;
}

/** With large text the price goes above the other figures. */
function getStackedSideStyle(optionType: OptionType) {
  return {
    flexDirection: 'column-reverse',
    alignItems: optionType === 'CE' ? 'flex-start' : 'flex-end',
    gap: 0,
    paddingVertical: spacing.xs,
  } as const;
}

const RowFrame = styled.View(({ theme }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  borderBottomWidth: 1,
  borderColor: theme.colors.divider,
}));

const SideButton = styled(Touchable)<{ $isInTheMoney: boolean }>(({ theme, $isInTheMoney }) => ({
  backgroundColor: tintColor(theme.colors.highlight, $isInTheMoney ? 0.08 : 0),
}));

const OiBar = styled.View<{ $optionType: OptionType }>(({ theme, $optionType }) => ({
  height: 3,
  marginTop: 3,
  borderRadius: 2,
  backgroundColor: theme.colors[$optionType === 'CE' ? 'loss' : 'gain'],
}));
