import { ScrollView } from 'react-native';

import { spacing, type ColorName } from '@/theme/themes';

import { Button } from './Button';
import { IconBadge, type IconName } from './Icon';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; loading?: boolean };
}

/** Fills the space of content that is empty or failed, and says what to do next. */
export function StateMessage({ icon, color, title, message, action }: StateMessageProps) {
  return (
    // Large text or the keyboard can leave less space than the message needs.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    >
      <IconBadge name={icon} color={color} size={84} />
      <Text role="heading" variant="heading" align="center" style={{ marginTop: spacing.sm }}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="foregroundMuted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={{ alignSelf: 'stretch', marginTop: spacing.lg }} />}
    </ScrollView>
  );
}

const CONTENT_STYLE = {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
  gap: spacing.sm,
  paddingVertical: spacing.xl,
  paddingHorizontal: spacing.lg,
} as const;
