import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { spacing } from '@/theme/themes';

import { ModalWindow, type ModalWindowProps } from './ModalWindow';

interface OverlayProps extends ModalWindowProps {
  position: 'center' | 'flex-end';
}

/** The dimmed backdrop of a sheet or a dialog. A press on it calls `onClose`. */
export function Overlay({ label, position, onClose, children }: OverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ModalWindow label={label} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={{
          flex: 1,
          justifyContent: position,
          paddingTop: insets.top + spacing.xl,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.scrim,
        }}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}
