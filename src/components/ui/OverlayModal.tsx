import type { PropsWithChildren, ReactElement } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface OverlayModalProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/** Fades in over the whole screen, system bars included. */
export function OverlayModal({ label, onClose, children }: OverlayModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
