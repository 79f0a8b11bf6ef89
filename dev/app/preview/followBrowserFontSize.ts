import { Dimensions } from 'react-native';

import {
  getMaxFontScale,
  MAX_BUTTON_FONT_SCALE,
  MAX_COMPACT_FONT_SCALE,
  textVariants,
} from '@/theme/typography';

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** The browser drops `maxFontSizeMultiplier`, so the components that lower it are listed here. */
const MAX_SCALE_BY_ANCESTOR = {
  'button[aria-busy]': MAX_BUTTON_FONT_SCALE,
  '[data-testid="compact-text"]': MAX_COMPACT_FONT_SCALE,
};

function createTextRules(fontScale: number): string[] {
  return Object.values(textVariants).flatMap(({ fontSize, lineHeight }) => {
    const selector = `[style*="font-size: ${fontSize}px"][style*="font-family: Inter"]`;
    const limits = { '': getMaxFontScale(fontSize), ...MAX_SCALE_BY_ANCESTOR };
    return Object.entries(limits).map(([ancestor, maxScale]) => {
      const scale = Math.min(fontScale, maxScale, getMaxFontScale(fontSize));
      return `${ancestor} ${selector} {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight * scale}px !important;
        min-width: 0;
      }`;
    });
  });
}

/**
 * Makes the browser's font size setting act as a phone's text size does. react-native-web ignores
 * the setting and always reports a `fontScale` of 1. Call it before the first render.
 */
export function followBrowserFontSize(): void {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const fontScale = rootFontSize / DEFAULT_BROWSER_FONT_SIZE;
  if (fontScale === 1) return;

  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const style = document.createElement('style');
  style.textContent = createTextRules(fontScale).join('\n');
  document.head.append(style);
}
