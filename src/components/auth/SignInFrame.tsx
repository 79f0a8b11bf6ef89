import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { Card, DIAGONAL_GRADIENT } from '@/components/common/Card';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii, sizes, spacing } from '@/theme/themes';

import { AppMark } from './AppMark';

const SHORT_WINDOW_HEIGHT = 700;
// Room for an error line and the main button between the focused field and the keyboard.
const KEYBOARD_CLEARANCE = sizes.control + 2 * spacing.xxl;

interface SignInFrameProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** The backdrop, logo and card that every step of sign-in shares. */
export function SignInFrame({ title, description, children }: SignInFrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <LinearGradient
      {...DIAGONAL_GRADIENT}
      colors={[colors.screenBackground, colors.cardBackground, colors.screenBackground]}
      style={{ flex: 1, paddingTop: insets.top }}
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          gap: spacing.lg,
          padding: spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        }}
      >
        <Column align="center" style={{ marginBottom: isShort ? 0 : spacing.md }}>
          <AppMark size={isShort ? 56 : 88} />
          <Text variant={isShort ? 'title' : 'display'} style={{ marginTop: spacing.md }}>
            Sauda
          </Text>
          {!isLargeText && (
            <Text color="foregroundMuted" align="center">
              Shares, F&O, currency and commodities
            </Text>
          )}
        </Column>
        <StepCard>
          <Column gap="xs">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="foregroundMuted">{description}</Text>
          </Column>
          {children}
        </StepCard>
        <Text variant="caption" color="foregroundMuted" align="center">
          Member of NSE, BSE and MCX
        </Text>
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}

const StepCard = styled(Card)({ gap: spacing.lg, borderRadius: radii.hero });
