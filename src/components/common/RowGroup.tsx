import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import { radii } from '@/theme/themes';

interface GroupedItemProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a card, so that the rows of a virtualised list read as a single card. */
export function GroupedItem({ isFirst, isLast, style, ...props }: GroupedItemProps) {
  const { colors } = useTheme();
  const topRadius = isFirst ? radii.card : 0;
  const bottomRadius = isLast ? radii.card : 0;
  return (
    <View
      {...props}
      style={[
        {
          overflow: 'hidden',
          backgroundColor: colors.cardBackground,
          borderColor: colors.divider,
          borderWidth: 1,
          borderTopWidth: isFirst ? 1 : 0,
          borderTopLeftRadius: topRadius,
          borderTopRightRadius: topRadius,
          borderBottomLeftRadius: bottomRadius,
          borderBottomRightRadius: bottomRadius,
        },
        style,
      ]}
    />
  );
}

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedItem>
      ))}
    </View>
  );
}
