import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. A row's layout event can arrive after the list has
 * shrunk, and FlashList throws for an index that no longer exists, so such an event is dropped.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const mountedOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    mountedOnLayout.current = onLayout;
    return () => {
      mountedOnLayout.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => mountedOnLayout.current?.(event)} />;
}
