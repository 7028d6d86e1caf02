import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface PageModalProps {
  /** Called on Android's back button and on iOS's swipe down. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A full page over the current screen, for a form or a picker that returns its result through props. */
export function PageModal({ onRequestClose, children }: PageModalProps): ReactElement {
  return (
    <Modal animationType="slide" presentationStyle="pageSheet" onRequestClose={onRequestClose}>
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </Modal>
  );
}
