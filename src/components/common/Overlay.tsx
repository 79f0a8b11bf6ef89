import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { spacing } from '@/theme/themes';

import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  /** Called for a press on the scrim and for Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** The dimmed modal window behind a sheet or a dialog. */
export function Overlay({ label, position, onClose, children }: OverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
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
      <ToastHost />
    </Modal>
  );
}
