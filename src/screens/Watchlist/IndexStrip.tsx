import { useNavigation } from '@react-navigation/native';

import { HeroCard } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { getChangeColor, getLtpColor } from '@/components/market/PriceColumn';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import {
  formatInstrumentPrice,
  formatSignedPercent,
  getChangePercent,
} from '@/domain/numberFormat';
import { useHeadlineIndices } from '@/hooks/queries/instruments';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useQuote } from '@/hooks/useQuote';
import { spacing } from '@/theme/themes';

const STRIP_HEIGHT = 60;

export function IndexStrip() {
  const { data: indices, isPending } = useHeadlineIndices();
  const isStacked = useIsLargeText();
  const Stack = isStacked ? Column : Row;
  if (isPending) return <Skeleton height={STRIP_HEIGHT} />;
  if (!indices?.length) return null;
  return (
    <Stack gap="sm" align="stretch">
      {indices.map((index) => (
        <IndexCard key={index.token} index={index} isStacked={isStacked} />
      ))}
    </Stack>
  );
}

function IndexCard({ index, isStacked }: { index: InstrumentSummary; isStacked: boolean }) {
  const navigation = useNavigation();
  const quote = useQuote(index.token);
  const changePercent = quote ? getChangePercent(quote.ltp, quote.close) : null;
  return (
    <Touchable
      onPress={() => navigation.navigate('Quote', { token: index.token, instrument: index })}
      style={isStacked ? undefined : { flex: 1 }}
    >
      <HeroCard style={{ flexGrow: 1, gap: 0, paddingVertical: 10, paddingHorizontal: spacing.md }}>
        <Text variant="caption" color="foregroundMuted" numberOfLines={1}>
          {index.name}
        </Text>
        <Row wrap justify="space-between" style={{ columnGap: spacing.xs }}>
          <Text numeric variant="body" weight="semibold" color={getLtpColor(quote)}>
            {formatInstrumentPrice(quote?.ltp, index)}
          </Text>
          {changePercent !== null && (
            <Text numeric variant="caption" color={getChangeColor(quote)}>
              {formatSignedPercent(changePercent)}
            </Text>
          )}
        </Row>
      </HeroCard>
    </Touchable>
  );
}
