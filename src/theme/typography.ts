export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  icons: 'Icons',
};

export type FontWeight = 'regular' | 'semibold';

export const textVariants = {
  display: { fontSize: 34, lineHeight: 42, weight: 'semibold' },
  title: { fontSize: 26, lineHeight: 34, weight: 'semibold' },
  heading: { fontSize: 21, lineHeight: 28, weight: 'semibold' },
  subheading: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  micro: { fontSize: 10, lineHeight: 14, weight: 'semibold' },
} satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;

/** Buttons share a row, so a label at 200% would not fit a narrow screen. */
export const MAX_BUTTON_FONT_SCALE = 1.3;

/** The limit inside a `CompactTextView`. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** Text that is already large grows less with the phone's setting, so that figures stay whole. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= textVariants.display.fontSize) return 1;
  return fontSize >= textVariants.heading.fontSize ? 1.3 : 2;
}
