import { useState } from 'react';
import { View } from 'react-native';

import { defineDecimal } from '@/charting/indicators/parameters';
import {
  CHART_TYPE_LABELS,
  CHART_TYPES,
  getKagiReversalPercent,
  type ChartLayout,
  type ChartType,
} from '@/charting/layout';
import { Button } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { changeChartLayout } from '@/stores/chartLayouts';
import { spacing } from '@/theme/themes';

import { ParameterSheet } from './ParameterSheet';

const TYPE_DETAILS: Record<ChartType, { icon: IconName; description: string }> = {
  candle: { icon: 'candlestick-chart', description: 'Open, high, low and close' },
  hollowCandle: {
    icon: 'check-box-outline-blank',
    description: 'Hollow when it closes above its open',
  },
  heikinAshi: { icon: 'waterfall-chart', description: 'Averaged candles that show the trend' },
  bar: { icon: 'align-vertical-center', description: 'Open on the left, close on the right' },
  coloredBar: { icon: 'palette', description: 'Coloured against the previous close' },
  volume: { icon: 'bar-chart', description: 'Wider where more was traded' },
  line: { icon: 'show-chart', description: 'Closing prices only' },
  mountain: { icon: 'area-chart', description: 'Closing prices, shaded below' },
  aagi: { icon: 'stairs', description: 'Turns only when the price reverses' },
};

interface ChartTypeSheetProps {
  token: string;
  layout: ChartLayout;
  onClose: () => void;
}

export function ChartTypeSheet({ token, layout, onClose }: ChartTypeSheetProps) {
  const [isEditingReversal, setIsEditingReversal] = useState(false);
  const { interval, kagiReversalPercents } = layout;
  const reversalPercent = getKagiReversalPercent(layout);

  function saveChanges(changes: Partial<ChartLayout>) {
    changeChartLayout(token, changes);
    onClose();
  }

  if (isEditingReversal) {
    const defaultPercent = getKagiReversalPercent({ ...layout, kagiReversalPercents: {} });
    return (
      <ParameterSheet
        title="Kagi reversal"
        description={`How far the price must turn to start a new line on the ${interval} chart.`}
        parameters={{ percent: defineDecimal(defaultPercent, 'Reversal (%)', 0.01, 50) }}
        values={{ percent: reversalPercent }}
        onSave={({ percent }) =>
          saveChanges({ kagiReversalPercents: { ...kagiReversalPercents, [interval]: percent } })
        }
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      visible
      title="Chart type"
      onClose={onClose}
      footer={
        layout.chartType === 'aagi' && (
          <Button
            label={`Reversal: ${reversalPercent}%`}
            icon="tune"
            variant="secondary"
            size="small"
            onPress={() => setIsEditingReversal(true)}
          />
        )
      }
    >
      <View role="radiogroup" aria-label="Chart type" style={{ marginHorizontal: -spacing.lg }}>
        {CHART_TYPES.map((chartType) => {
          const isSelected = chartType === layout.chartType;
          return (
            <ListRow
              key={chartType}
              role="radio"
              aria-checked={isSelected}
              title={CHART_TYPE_LABELS[chartType]}
              subtitle={TYPE_DETAILS[chartType].description}
              icon={TYPE_DETAILS[chartType].icon}
              color={isSelected ? 'brand' : 'foregroundMuted'}
              trailing={isSelected ? <Icon name="check" color="brand" /> : null}
              onPress={() => saveChanges({ chartType })}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
