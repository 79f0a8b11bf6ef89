import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ROW_STYLE } from '@/components/common/ListRow';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { type ColorName, spacing } from '@/theme/themes';

interface AmountRowProps {
  title: string;
  /** Pills that follow the title. */
  badges?: ReactNode;
  leading?: ReactNode;
  amount: string;
  amountColor?: ColorName;
  /** Each line is a caption under the title, and a caption or a pill under the amount. */
  details: readonly (readonly [string, string | ReactElement])[];
  onPress?: () => void;
  testID?: string;
}

/** A list row with a title and an amount, and captions below each. */
export function AmountRow({
  title,
  badges,
  leading,
  amount,
  amountColor,
  details,
  onPress,
  testID,
}: AmountRowProps) {
  const content = (
    <>
      {leading}
      <Column grow style={{ gap: 2 }}>
        <Row gap="sm" align="flex-start">
          <Row grow wrap style={{ columnGap: spacing.sm }}>
            <Text variant="body" weight="semibold">
              {title}
            </Text>
            {badges}
          </Row>
          <Text numeric variant="body" weight="semibold" color={amountColor} style={END_STYLE}>
            {amount}
          </Text>
        </Row>
        {details.map(([start, end], index) => (
          <Row key={index} gap="sm" align="flex-start">
            <Text variant="caption" color="foregroundMuted" style={{ flex: 1 }}>
              {start}
            </Text>
            {typeof end === 'string' ? (
              <Text numeric variant="caption" color="foregroundMuted" style={END_STYLE}>
                {end}
              </Text>
            ) : (
              end
            )}
          </Row>
        ))}
      </Column>
    </>
  );
  const frameProps = { testID, style: ROW_STYLE, children: content };
  return onPress ? (
    <Touchable {...frameProps} onPress={onPress} />
  ) : (
    <View {...frameProps} accessible />
  );
}

const END_STYLE = { flexShrink: 0, maxWidth: '60%', textAlign: 'right' } as const;
