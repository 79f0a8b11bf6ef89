import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing, type ColorName } from '@/theme/themes';

import { Icon, IconBadge, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon; `loss` also colours the title, unless `titleColor` is given. */
  color?: ColorName;
  titleColor?: ColorName;
  value?: string;
  /** Replaces the chevron of a pressable row; pass null for nothing. */
  trailing?: ReactNode;
}

export const ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  minHeight: 56,
  paddingVertical: 10,
  paddingHorizontal: spacing.lg,
};

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  titleColor = color === 'loss' ? 'loss' : 'foreground',
  value,
  trailing,
  ...props
}: ListRowProps) {
  // Large text needs the row's width, so the icon is dropped and the value moves under the title.
  const isLargeText = useIsLargeText();
  const hasChevron = props.onPress && trailing === undefined;
  // The mark of a switch, radio or checkbox is narrow enough to stay beside the title.
  const isTrailingBelow = isLargeText && Boolean(trailing) && props['aria-checked'] === undefined;
  const content = (
    <>
      {icon && !isLargeText && <IconBadge name={icon} color={color} />}
      <Column grow>
        <Text variant="body" weight="semibold" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="foregroundMuted">
            {subtitle}
          </Text>
        )}
        {isLargeText && value !== undefined && <Text color="foregroundMuted">{value}</Text>}
        {isTrailingBelow && <Row style={{ marginTop: spacing.xs }}>{trailing}</Row>}
      </Column>
      {!isLargeText && value !== undefined && (
        <Text color="foregroundMuted" align="right" style={{ maxWidth: '50%' }}>
          {value}
        </Text>
      )}
      {hasChevron && <Icon name="chevron-right" size={20} color="foregroundMuted" />}
      {!isTrailingBelow && trailing}
    </>
  );
  if (!props.onPress) return <View style={ROW_STYLE}>{content}</View>;
  return (
    <Touchable {...props} style={ROW_STYLE}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives a thumb more to aim at than the track alone. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Track $isOn={value}>
          <Thumb $isOn={value} />
        </Track>
      }
    />
  );
}

const Track = styled.View<{ $isOn: boolean }>(({ theme, $isOn }) => ({
  width: 46,
  padding: 3,
  borderRadius: 14,
  alignItems: $isOn ? 'flex-end' : 'flex-start',
  backgroundColor: $isOn ? theme.colors.brand : theme.colors.outline,
}));

const Thumb = styled.View<{ $isOn: boolean }>(({ theme, $isOn }) => ({
  width: 22,
  height: 22,
  borderRadius: 11,
  backgroundColor: $isOn ? theme.colors.brandContrast : theme.colors.foregroundMuted,
}));
