const darkColors = {
  screenBackground: '#04141B',
  cardBackground: '#0B2530',
  elevatedBackground: '#103742',
  divider: '#1C3A44',
  outline: '#284854',
  foreground: '#F4FBFF',
  foregroundMuted: '#9BB3BD',
  foregroundStale: '#8CA1AB',
  brand: '#00CFEA',
  brandContrast: '#001215',
  highlight: '#E7C77A',
  gain: '#34D399',
  loss: '#F87171',
  warning: '#FBBF24',
  chartViolet: '#B9A2FF',
  chartPink: '#F9A8D4',
  chartBlue: '#7DB4FF',
  offlineBanner: '#B91C1C',
  warningBanner: '#92400E',
  bannerForeground: '#FFFFFF',
  scrim: '#000000A6',
};

export type ColorName = keyof typeof darkColors;

const lightColors: Record<ColorName, string> = {
  ...darkColors,
  screenBackground: '#F2F8FA',
  cardBackground: '#FFFFFF',
  elevatedBackground: '#E6F0F3',
  divider: '#D3E1E6',
  outline: '#B7CBD2',
  foreground: '#04141B',
  foregroundMuted: '#48616B',
  foregroundStale: '#576B74',
  brand: '#00707F',
  brandContrast: '#FFFFFF',
  highlight: '#7A5C12',
  gain: '#036F50',
  loss: '#C02626',
  warning: '#8A5A00',
  chartViolet: '#6D28D9',
  chartPink: '#B0185E',
  chartBlue: '#1D4ED8',
  scrim: '#04141B80',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { card: 12, hero: 16, chip: 20 };
export const sizes = { control: 52, touchTarget: 44 };

export type SpacingName = keyof typeof spacing;

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Record<ColorName, string>;
}

export const themes: Record<Theme['scheme'], Theme> = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
};

/** Returns the `#RRGGBB` colour at `opacity` (0 to 1). The default is the tint behind a pill. */
export function tintColor(color: string, opacity = 0.13): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
