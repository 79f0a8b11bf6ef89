import styled from 'styled-components/native';

import { sizes, type ColorName } from '@/theme/themes';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, color, size, ...props }: IconButtonProps) {
  return (
    <Target aria-label={label} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Target>
  );
}

const Target = styled(Touchable)({
  width: sizes.touchTarget,
  height: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
});
