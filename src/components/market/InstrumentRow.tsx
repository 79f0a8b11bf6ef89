import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ROW_STYLE } from '@/components/common/ListRow';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { getInstrumentSubtitle, getInstrumentTitle } from '@/domain/instrument';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/themes';

import { LivePrice } from './PriceColumn';

interface InstrumentLabelProps {
  instrument: InstrumentSummary;
  /** Follows the exchange and expiry on the second line. */
  detail?: string;
  /** Pills after the second line. */
  marks?: ReactNode;
}

export function InstrumentLabel({ instrument, detail, marks }: InstrumentLabelProps) {
  const title = getInstrumentTitle(instrument);
  const subtitle = getInstrumentSubtitle(instrument);
  // A contract's title wraps between its words, but a lone symbol would break inside one.
  const isOneWord = !title.includes(' ');
  const isLargeText = useIsLargeText();
  return (
    <Column grow>
      <Text variant="body" weight="semibold" fit={isOneWord}>
        {title}
      </Text>
      <Row wrap style={{ columnGap: 6, minHeight: 18 }}>
        <Text variant="caption" color="foregroundMuted" numberOfLines={isLargeText ? 3 : 1}>
          {detail ? `${subtitle} · ${detail}` : subtitle}
        </Text>
        {marks}
      </Row>
    </Column>
  );
}

interface InstrumentRowProps extends InstrumentLabelProps, Omit<TouchableProps, 'children'> {
  /** Replaces the live price; pass null for nothing. */
  trailing?: ReactNode;
  /** A full-width line under the name and price. */
  footer?: ReactNode;
}

/** An instrument with its live price. Without `onPress`, a press opens its quote. */
export function InstrumentRow({
  instrument,
  detail,
  marks,
  trailing = <LivePrice instrument={instrument} />,
  footer,
  style,
  ...props
}: InstrumentRowProps) {
  const navigation = useNavigation();
  const isStacked = useIsLargeText();
  return (
    <Touchable
      onPress={() => navigation.navigate('Quote', { token: instrument.token, instrument })}
      {...props}
      style={[ROW_STYLE, style]}
    >
      <Column grow style={{ gap: 6 }}>
        <Row style={{ columnGap: spacing.md }}>
          <InstrumentLabel instrument={instrument} detail={detail} marks={marks} />
          {!isStacked && trailing}
        </Row>
        {isStacked && trailing && <Row>{trailing}</Row>}
        {footer}
      </Column>
    </Touchable>
  );
}
