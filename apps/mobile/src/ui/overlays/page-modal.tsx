import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useColors } from '../theme.ts';

interface PageModalProps {
  /** Called on Android's back button and on iOS's swipe down. */
  onRequestClose: () => void;
  /** Replaces iOS's page sheet, which a downward drag moves, for content that handles such drags itself. */
  isFullScreen?: boolean;
  children: ReactNode;
}

/** A full page over the current screen, for a form or a picker that returns its result through props. */
export function PageModal({ onRequestClose, isFullScreen, children }: PageModalProps): ReactElement {
  const colors = useColors();
  // A modal is a separate native window, with its own insets and, on Android, outside the app's gesture root.
  return (
    <Modal
      animationType="slide"
      presentationStyle={isFullScreen ? 'fullScreen' : 'pageSheet'}
      backdropColor={colors.background}
      onRequestClose={onRequestClose}
    >
      <SafeAreaProvider>
        <GestureHandlerRootView onAccessibilityEscape={onRequestClose}>{children}</GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}
