import { z } from 'zod';

import { chartLayoutSchema, DEFAULT_CHART_LAYOUT, type ChartLayout } from '@/charting/layout';

import { createClientStore } from './createClientStore';

// Contracts expire every week, so the layouts changed longest ago are dropped.
const MAX_LAYOUT_COUNT = 500;

const layoutStore = createClientStore({
  name: 'chartLayouts',
  version: 1,
  schema: z.array(chartLayoutSchema.extend({ token: z.string() })),
  initialData: [],
});

function findLayout(layouts: (ChartLayout & { token: string })[], token: string): ChartLayout {
  return layouts.find((layout) => layout.token === token) ?? DEFAULT_CHART_LAYOUT;
}

/** Returns undefined until the saved layouts have been read. */
export function useChartLayout(token: string): ChartLayout | undefined {
  return layoutStore.useStore(({ data, isLoaded }) =>
    isLoaded ? findLayout(data, token) : undefined,
  );
}

export function changeChartLayout(token: string, changes: Partial<ChartLayout>): void {
  void layoutStore.updateData((layouts) =>
    [
      { ...findLayout(layouts, token), ...changes, token },
      ...layouts.filter((layout) => layout.token !== token),
    ].slice(0, MAX_LAYOUT_COUNT),
  );
}
