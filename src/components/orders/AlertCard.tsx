import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { type ColorName, spacing, tintColor } from '@/theme/themes';

interface AlertCardProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
  /** Buttons, in a row under the text. */
  children?: ReactNode;
}

/** A condition that needs the client's attention and stays until it ends. */
export function AlertCard({ icon, color, title, message, children }: AlertCardProps) {
  return (
    <Frame $color={color}>
      <Row accessible role="alert" gap="md" align="flex-start">
        <Icon name={icon} color={color} size={22} />
        <Column grow gap="xs">
          <Text variant="body" weight="semibold">
            {title}
          </Text>
          <Text color="foregroundMuted">{message}</Text>
        </Column>
      </Row>
      {children && <Row gap="sm">{children}</Row>}
    </Frame>
  );
}

const Frame = styled(Card)<{ $color: ColorName }>(({ theme, $color }) => ({
  gap: spacing.md,
  borderColor: tintColor(theme.colors[$color], 0.55),
}));
