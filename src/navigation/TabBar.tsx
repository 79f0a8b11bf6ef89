import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import styled from 'styled-components/native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Dot } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useUnreadCount } from '@/hooks/queries/notifications';
import { spacing, tintColor } from '@/theme/themes';

import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Watchlist: 'bookmark',
  Markets: 'insights',
  Orders: 'receipt-long',
  Portfolio: 'business-center',
  Account: 'account-circle',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const hasUnreadMessages = useUnreadCount() > 0;
  return (
    <Bar role="tablist" style={{ paddingBottom: Math.max(insets.bottom, spacing.sm) }}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'foregroundMuted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            style={{ flex: 1, alignItems: 'center', gap: 2, paddingTop: 6 }}
          >
            <Capsule $isSelected={isSelected}>
              <Icon name={TAB_ICONS[name as keyof TabRoutes]} size={22} color={color} />
              {name === 'Account' && hasUnreadMessages && (
                <Dot $color="highlight" style={{ position: 'absolute', top: 3, right: 10 }} />
              )}
            </Capsule>
            <Text
              variant="caption"
              color={color}
              weight={isSelected ? 'semibold' : 'regular'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={{ fontSize: 11 }}
            >
              {name}
            </Text>
            <Marker $isSelected={isSelected} />
          </Touchable>
        );
      })}
    </Bar>
  );
}

const Bar = styled.View(({ theme }) => ({
  flexDirection: 'row',
  borderTopWidth: 1,
  borderColor: theme.colors.outline,
  backgroundColor: theme.colors.elevatedBackground,
}));

const Capsule = styled.View<{ $isSelected: boolean }>(({ theme, $isSelected }) => ({
  paddingVertical: spacing.xs,
  paddingHorizontal: 15,
  borderRadius: 15,
  backgroundColor: tintColor(theme.colors.brand, $isSelected ? undefined : 0),
}));

const Marker = styled.View<{ $isSelected: boolean }>(({ theme, $isSelected }) => ({
  width: 4,
  height: 4,
  borderRadius: 2,
  opacity: $isSelected ? 1 : 0,
  backgroundColor: theme.colors.highlight,
}));
