import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ROW_STYLE } from '@/components/common/ListRow';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { getInstrumentSubtitle, getInstrumentTitle } from '@/domain/instrument';
import type { InstrumentSummary } from '@/domain/instrumentSummary';

import { LivePrice } from './PriceColumn';

interface InstrumentLabelProps {
  instrument: InstrumentSummary;
  /** Follows the exchange and expiry on the second line. */
  detail?: string;
  /** Pills after the second line. */
  marks?: ReactNode;
}

export function InstrumentLabel({ instrument, detail, marks }: InstrumentLabelProps) {
  const subtitle = getInstrumentSubtitle(instrument);
  return (
    <Column grow>
      <Text variant="body" weight="semibold">
        {getInstrumentTitle(instrument)}
      </Text>
      <Row wrap style={{ columnGap: 6, minHeight: 18 }}>
        <Text variant="caption" color="foregroundMuted" numberOfLines={1}>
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
  return (
    <Touchable
      onPress={() => navigation.navigate('Quote', { token: instrument.token, instrument })}
      {...props}
      style={[ROW_STYLE, footer !== undefined && { flexWrap: 'wrap', rowGap: 6 }, style]}
    >
      <InstrumentLabel instrument={instrument} detail={detail} marks={marks} />
      {trailing}
      {footer && <Column style={{ width: '100%' }}>{footer}</Column>}
    </Touchable>
  );
}
