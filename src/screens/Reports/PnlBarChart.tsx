import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Card, Divider } from '@/components/common/Card';
import { CompactTextView } from '@/components/common/CompactTextView';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { getPnlColor } from '@/components/portfolio/getPnlColor';
import { formatSignedRupees } from '@/domain/numberFormat';
import type { PnlBar } from '@/domain/portfolio/pnlBars';
import { spacing, tintColor } from '@/theme/themes';

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 22;

/** Bars around a zero line. A bar is too narrow for a thumb, so arrows step through them too. */
export function PnlBarChart({ bars }: { bars: PnlBar[] }) {
  const { colors } = useTheme();
  const tradedBars = bars.filter(({ netPnl }) => netPnl !== null);
  const [selectedLabel, setSelectedLabel] = useState(tradedBars.at(-1)?.label);
  const selectedIndex = tradedBars.findIndex(({ label }) => label === selectedLabel);
  const selectedPnl = tradedBars[selectedIndex]?.netPnl ?? 0;

  const amounts = bars.map(({ netPnl }) => netPnl ?? 0);
  const highest = Math.max(0, ...amounts);
  const scale = PLOT_HEIGHT / (highest - Math.min(0, ...amounts) || 1);
  const zeroOffset = highest * scale;

  function getStepProps(step: 1 | -1) {
    const bar = tradedBars[selectedIndex + step];
    return { disabled: !bar, onPress: () => setSelectedLabel(bar?.label) };
  }

  function getBarStyle(netPnl: number) {
    const height = Math.max(Math.abs(netPnl) * scale, MIN_BAR_HEIGHT);
    return {
      width: '70%',
      maxWidth: MAX_BAR_WIDTH,
      height,
      top: netPnl > 0 ? zeroOffset - height : zeroOffset,
      borderRadius: 2,
      backgroundColor: colors[getPnlColor(netPnl)],
    } as const;
  }

  return (
    <CompactTextView>
      <Card>
        <Row style={{ marginTop: -spacing.xs, marginRight: -spacing.md }}>
          <Column grow accessible aria-live="polite">
            <Text variant="caption" color="foregroundMuted">
              {selectedLabel}
            </Text>
            <Text numeric variant="body" weight="semibold" color={getPnlColor(selectedPnl)}>
              {formatSignedRupees(selectedPnl)}
            </Text>
          </Column>
          <IconButton icon="chevron-left" label="Earlier" {...getStepProps(-1)} />
          <IconButton icon="chevron-right" label="Later" {...getStepProps(1)} />
        </Row>
        <Row aria-hidden align="stretch" style={{ height: PLOT_HEIGHT + MIN_BAR_HEIGHT }}>
          <Divider style={{ position: 'absolute', top: zeroOffset, left: 0, right: 0 }} />
          {bars.map(({ label, netPnl }) => (
            <Pressable
              key={label}
              tabIndex={-1}
              disabled={netPnl === null}
              onPress={() => setSelectedLabel(label)}
              style={[
                { flex: 1, alignItems: 'center', borderRadius: 3 },
                label === selectedLabel && { backgroundColor: tintColor(colors.foregroundMuted) },
              ]}
            >
              {netPnl !== null && <View style={getBarStyle(netPnl)} />}
            </Pressable>
          ))}
        </Row>
        <Row justify="space-between" gap="sm">
          {[bars[0], bars.at(-1)].map((bar, index) => (
            <Text key={index} variant="caption" color="foregroundMuted">
              {bar?.label}
            </Text>
          ))}
        </Row>
      </Card>
    </CompactTextView>
  );
}
