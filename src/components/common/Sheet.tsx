import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { radii, spacing } from '@/theme/themes';

import { CompactTextView } from './CompactTextView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Column, Row } from './Stack';
import { Text } from './Text';

const ENTERING_ANIMATION = FadeInDown.duration(220);

interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Pass false for a tall sheet whose content brings its own list. */
  scroll?: boolean;
}

export function Sheet({
  visible,
  title,
  subtitle,
  onClose,
  children,
  footer,
  scroll = true,
}: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  const contentStyle = { gap: spacing.md, paddingHorizontal: spacing.lg };
  return (
    <Overlay label={title} position="flex-end" onClose={onClose}>
      <Animated.View
        entering={ENTERING_ANIMATION}
        style={{
          flexShrink: 1,
          flexGrow: scroll ? 0 : 1,
          gap: spacing.md,
          paddingTop: spacing.md,
          paddingBottom: insets.bottom + spacing.lg,
          borderTopLeftRadius: radii.hero,
          borderTopRightRadius: radii.hero,
          backgroundColor: colors.cardBackground,
        }}
      >
        <Row style={{ paddingLeft: spacing.lg, paddingRight: spacing.xs }}>
          <CompactTextView style={{ flex: 1 }}>
            <Text role="heading" variant="subheading">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="foregroundMuted">
                {subtitle}
              </Text>
            )}
          </CompactTextView>
          <IconButton icon="close" label="Close" color="foregroundMuted" onPress={onClose} />
        </Row>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
            {children}
          </ScrollView>
        ) : (
          <Column grow style={contentStyle}>
            {children}
          </Column>
        )}
        {footer && <Column style={contentStyle}>{footer}</Column>}
      </Animated.View>
    </Overlay>
  );
}
