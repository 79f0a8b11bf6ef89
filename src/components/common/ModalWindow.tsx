import { createContext, type ReactNode, useContext } from 'react';
import { Modal } from 'react-native';

import { ToastHost } from './ToastHost';

const IsInsideWindowContext = createContext(false);

export interface ModalWindowProps {
  label: string;
  /** Called for Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A native modal, unless it is already inside one. Wrap sheets that replace each other in it:
 * iOS can refuse to present a modal while another is being dismissed.
 */
export function ModalWindow({ label, onClose, children }: ModalWindowProps) {
  if (useContext(IsInsideWindowContext)) return children;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <IsInsideWindowContext value={true}>{children}</IsInsideWindowContext>
      <ToastHost />
    </Modal>
  );
}
