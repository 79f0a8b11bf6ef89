import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area that dims while it is pressed or disabled. */
export function Touchable({ role = 'button', disabled, style, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [pressed && { opacity: 0.7 }, disabled && { opacity: 0.4 }, style]}
    />
  );
}
