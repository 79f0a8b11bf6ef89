import { useEffect, useId } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { create } from 'zustand';

import { dismissToast, useToastStore } from '@/stores/toasts';
import { radii, sizes, spacing, type ColorName } from '@/theme/themes';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const VISIBLE_MS = 4000;
const ENTERING_ANIMATION = FadeInUp.duration(220);
const TONES = {
  info: { color: 'brand', icon: 'info-outline' },
  success: { color: 'gain', icon: 'check-circle' },
  warning: { color: 'warning', icon: 'warning-amber' },
  error: { color: 'loss', icon: 'error-outline' },
} as const;

// A modal is a window above the app's, so each has a host and only the newest one draws.
const useHostIds = create<string[]>(() => []);

function useIsTopHost(): boolean {
  const hostId = useId();
  useEffect(() => {
    useHostIds.setState((ids) => [...ids, hostId], true);
    return () => useHostIds.setState((ids) => ids.filter((id) => id !== hostId), true);
  }, [hostId]);
  return useHostIds((ids) => ids.at(-1) === hostId);
}

export function ToastHost() {
  const isTopHost = useIsTopHost();
  const toast = useToastStore((state) => (isTopHost ? state.toast : null));
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { color, icon } = TONES[toast.tone ?? 'info'];
  const { action } = toast;
  return (
    <Animated.View
      key={toast.id}
      entering={ENTERING_ANIMATION}
      // The header's buttons lie under the toast and must stay usable.
      pointerEvents="box-none"
      style={{
        position: 'absolute',
        top: insets.top + spacing.sm,
        left: insets.left + spacing.lg,
        right: insets.right + spacing.lg,
      }}
    >
      <Frame pointerEvents="box-none" role="alert" testID="toast" $color={color}>
        <Row grow gap="md" style={{ paddingVertical: spacing.md, pointerEvents: 'none' }}>
          <Icon name={icon} size={20} color={color} />
          <Text weight="semibold">{toast.message}</Text>
        </Row>
        {action && (
          <Button
            variant="text"
            size="small"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </Frame>
    </Animated.View>
  );
}

const Frame = styled.View<{ $color: ColorName }>(({ theme, $color }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  minHeight: sizes.control,
  paddingLeft: spacing.lg,
  paddingRight: spacing.sm,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: theme.colors[$color],
  backgroundColor: theme.colors.cardBackground,
}));
