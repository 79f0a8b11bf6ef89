import { useWindowDimensions } from 'react-native';

import type { ColorName } from '@/theme/themes';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

// The icon grows with the text, to stay level with its first line.
const ICON_SIZE = 16;
const MAX_ICON_SCALE = 1.75;

interface NoteProps {
  children: string;
  icon?: IconName;
  color?: ColorName;
}

/** One quiet line of help or status after a small icon. */
export function Note({ children, icon = 'lightbulb', color = 'highlight' }: NoteProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={ICON_SIZE * Math.min(fontScale, MAX_ICON_SCALE)} color={color} />
      <Text variant="caption" color="foregroundMuted">
        {children}
      </Text>
    </Row>
  );
}
