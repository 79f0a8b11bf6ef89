import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { Sheet } from '@/components/common/Sheet';
import { Row } from '@/components/common/Stack';
import { QuoteLine } from '@/components/market/QuoteLine';
import { StatGrid } from '@/components/market/StatGrid';
import { TradeButtons } from '@/components/market/TradeButtons';
import { getInstrumentSubtitle, getInstrumentTitle, type OptionType } from '@/domain/instrument';
import { formatCompactQuantity, formatQuantity } from '@/domain/numberFormat';
import { formatGreek, formatVolatility } from '@/domain/options/analysis';
import type { ChainOption, ExpiryChain } from '@/hooks/queries/optionChain';
import { useQuote } from '@/hooks/useQuote';
import { useSettings } from '@/stores/settings';

import { useOptionAnalysis } from './useOptionAnalysis';

export interface OptionSelection {
  option: ChainOption;
  optionType: OptionType;
  strike: string;
}

interface OptionSheetProps {
  chain: ExpiryChain;
  selection: OptionSelection;
  onClose: () => void;
}

export function OptionSheet({ chain, selection, onClose }: OptionSheetProps) {
  const { option, optionType, strike } = selection;
  const { token } = option;
  const navigation = useNavigation();
  const { hintsOn } = useSettings();
  const quote = useQuote(token);
  const analysis = useOptionAnalysis(chain, {
    optionType,
    strike,
    price: quote?.ltp ?? option.ltp,
  });
  const instrument = { ...chain.sampleOption, token, strike, optType: optionType };

  // A sheet is a modal window, which would stay above the next screen.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Sheet
      visible
      title={getInstrumentTitle(instrument)}
      subtitle={`${getInstrumentSubtitle(instrument)} · Lot of ${formatQuantity(instrument.lotSize)}`}
      onClose={onClose}
      footer={<TradeButtons instrument={instrument} />}
    >
      <QuoteLine instrument={instrument} variant="subheading" />
      <StatGrid
        rows={[
          [
            ['IV', formatVolatility(analysis?.impliedVolatility)],
            ['Delta', formatGreek(analysis, 'delta')],
            ['Theta', formatGreek(analysis, 'theta')],
          ],
          [
            ['Open interest', formatCompactQuantity(quote?.oi ?? option.oi)],
            ['Gamma', formatGreek(analysis, 'gamma')],
            ['Vega', formatGreek(analysis, 'vega')],
          ],
        ]}
      />
      {hintsOn && (
        <Note>
          {`Delta is how much the price moves when ${instrument.symbol} rises ₹1. Theta is how much it loses in a day.`}
        </Note>
      )}
      <Row gap="md">
        <Button
          label="Depth"
          icon="table-rows"
          variant="secondary"
          size="small"
          grow
          onPress={() => navigation.navigate('Quote', { token, instrument })}
        />
        <Button
          label="Chart"
          icon="candlestick-chart"
          variant="secondary"
          size="small"
          grow
          onPress={() => navigation.navigate('Chart', { token })}
        />
      </Row>
    </Sheet>
  );
}
