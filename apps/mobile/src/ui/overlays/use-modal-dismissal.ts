import { useRef, useState } from 'react';
import { Platform } from 'react-native';

interface ModalDismissal {
  /** Closes the modal, and then calls `afterClose`. */
  closeModal: (afterClose?: () => void) => void;
  /** For the `PageModal`. */
  modalProps: { isVisible: boolean; onDismiss: () => void; onRequestClose: () => void };
}

/** Delays `onClose` until a `PageModal` has left the screen, because iOS presents no sheet before then. */
export function useModalDismissal(onClose: () => void): ModalDismissal {
  const [isVisible, setIsVisible] = useState(true);
  const afterCloseRef = useRef<() => void>(undefined);

  function finishClosing(): void {
    onClose();
    afterCloseRef.current?.();
  }

  function closeModal(afterClose?: () => void): void {
    afterCloseRef.current = afterClose;
    // Only iOS calls `onDismiss`.
    if (Platform.OS === 'ios') setIsVisible(false);
    else finishClosing();
  }

  return { closeModal, modalProps: { isVisible, onDismiss: finishClosing, onRequestClose: () => closeModal() } };
}
