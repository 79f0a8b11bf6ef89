import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { CompactTextView } from '@/components/common/CompactTextView';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme/themes';

// A longer title would wrap beside two actions on a narrow phone.
const MAX_FULL_SIZE_TITLE_LENGTH = 13;

export interface ScreenHeaderProps {
  title: string;
  /** A string, or an element for a line that updates on its own. */
  subtitle?: ReactNode;
  /** `tab` is a large title with no way back; `modal` closes with a cross. */
  kind?: 'tab' | 'pushed' | 'modal';
  /** Sits just after the title, such as a status pill. */
  titleAccessory?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  kind = 'pushed',
  titleAccessory,
  actions,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const isTab = kind === 'tab';
  const pushedVariant = title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'subheading' : 'heading';
  return (
    <Bar style={{ paddingLeft: isTab ? spacing.lg : spacing.xs }}>
      {!isTab && (
        <IconButton
          icon={kind === 'modal' ? 'close' : 'arrow-back'}
          label={kind === 'modal' ? 'Close' : 'Back'}
          onPress={() => navigation.goBack()}
        />
      )}
      <Column grow>
        <Row wrap style={{ columnGap: spacing.sm }}>
          <Text role="heading" variant={isTab ? 'title' : pushedVariant} fit={!title.includes(' ')}>
            {title}
          </Text>
          {titleAccessory}
        </Row>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="foregroundMuted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      <Row>{actions}</Row>
    </Bar>
  );
}

const Bar = styled(CompactTextView)({
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.xs,
  minHeight: 60,
  paddingVertical: spacing.sm,
  paddingRight: spacing.xs,
});
