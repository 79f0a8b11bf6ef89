import { createContext } from 'react';
import { View, type ViewProps } from 'react-native';

export const IsCompactTextContext = createContext(false);

/**
 * A view whose text grows only to MAX_COMPACT_FONT_SCALE. It is for bars that never scroll away
 * and for tables, which at 200% would leave no room for the screen's content.
 */
export function CompactTextView(props: Omit<ViewProps, 'testID'>) {
  return (
    <IsCompactTextContext value={true}>
      <View testID="compact-text" {...props} />
    </IsCompactTextContext>
  );
}
