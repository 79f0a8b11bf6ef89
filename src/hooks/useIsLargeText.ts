import { useWindowDimensions } from 'react-native';

// A ten-letter symbol beside a price and its change needs this width at the default text size.
const MIN_TWO_COLUMN_WIDTH = 280;

/** Returns true when the phone's text size leaves no room for a label and a figure side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
