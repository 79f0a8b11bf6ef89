import { useFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { fontAssets } from '@/theme/fontAssets';
import { fontFamilies } from '@/theme/typography';

import { CHART_FONT_SIZE, createChartFonts, type ChartFonts } from './paintFrame';

/** Returns null while they load. Call it above the chart, which is remounted for each interval. */
export function useChartFonts(): ChartFonts | null {
  const regular = useFont(fontAssets[fontFamilies.regular], CHART_FONT_SIZE);
  const semibold = useFont(fontAssets[fontFamilies.semibold], CHART_FONT_SIZE);
  return useMemo(
    () => regular && semibold && createChartFonts(regular, semibold),
    [regular, semibold],
  );
}
