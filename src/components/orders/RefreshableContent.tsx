import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { PullToRefresh } from '@/components/common/PullToRefresh';
import { spacing } from '@/theme/themes';

interface RefreshableContentProps {
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** Takes the place of a list that has no rows, so that its warnings scroll and a pull refreshes. */
export function RefreshableContent({ onRefresh, children }: RefreshableContentProps) {
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, gap: spacing.md }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </ScrollView>
  );
}
