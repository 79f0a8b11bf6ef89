import type { ColorName } from '@/theme/themes';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface NoteProps {
  children: string;
  icon?: IconName;
  color?: ColorName;
}

/** One quiet line of help or status after a small icon. */
export function Note({ children, icon = 'lightbulb', color = 'highlight' }: NoteProps) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color="foregroundMuted">
        {children}
      </Text>
    </Row>
  );
}
