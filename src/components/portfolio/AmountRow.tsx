import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ROW_STYLE } from '@/components/common/ListRow';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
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

/** A list row with a title and an amount, and captions below each. Large text stacks them all. */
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
  const isStacked = useIsLargeText();
  const Line = isStacked ? StackedLine : SplitLine;
  const content = (
    <>
      {!isStacked && leading}
      <Column grow style={{ gap: 2 }}>
        <Line
          start={
            <Row wrap style={{ columnGap: spacing.sm }}>
              <Text variant="body" weight="semibold" fit={!/[ -]/.test(title)}>
                {title}
              </Text>
              {badges}
            </Row>
          }
          end={
            <Text
              fit
              numeric
              variant={isStacked ? 'label' : 'body'}
              weight="semibold"
              color={amountColor}
            >
              {amount}
            </Text>
          }
        />
        {details.map(([start, end], index) => (
          <Line
            key={index}
            start={<Caption text={start} />}
            end={typeof end === 'string' ? <Caption numeric text={end} /> : end}
          />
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

interface LineProps {
  start: ReactNode;
  end: ReactNode;
}

function SplitLine({ start, end }: LineProps) {
  return (
    <Row gap="sm" align="flex-start">
      <Column grow>{start}</Column>
      <Column style={{ maxWidth: '60%' }}>{end}</Column>
    </Row>
  );
}

function StackedLine({ start, end }: LineProps) {
  return (
    <Column>
      {start}
      <Row>{end}</Row>
    </Column>
  );
}

function Caption({ text, numeric }: { text: string; numeric?: boolean }) {
  if (text === '') return null;
  return (
    <Text numeric={numeric} variant="caption" color="foregroundMuted">
      {text}
    </Text>
  );
}
