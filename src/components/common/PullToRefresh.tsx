import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from 'styled-components/native';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** A list's `refreshControl`. It spins only for a pull, never for a background refetch. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.elevatedBackground}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
