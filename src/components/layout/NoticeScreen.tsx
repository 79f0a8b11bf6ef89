import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/common/Stack';
import { spacing } from '@/theme/themes';

import { Background } from './Screen';

/** A whole screen outside the navigator, with its actions fixed at the bottom. */
export function NoticeScreen({ children, actions }: { children: ReactNode; actions: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <Background style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          gap: spacing.lg,
          padding: spacing.lg,
        }}
      >
        {children}
      </ScrollView>
      <Column gap="xs" style={{ padding: spacing.lg, paddingTop: spacing.sm }}>
        {actions}
      </Column>
    </Background>
  );
}
