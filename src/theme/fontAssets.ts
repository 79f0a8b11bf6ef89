import { fontFamilies } from './typography';

/** The subsets that `npm run generate:fonts` writes, by font family. */
export const fontAssets = {
  [fontFamilies.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.icons]: require('../../assets/fonts/Icons.ttf'),
};
