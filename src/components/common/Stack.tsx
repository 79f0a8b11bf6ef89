import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '@/theme/themes';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, grow, wrap, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ align = 'center', style, ...props }: StackProps) {
  return <Column {...props} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
