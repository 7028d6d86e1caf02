import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useGuardedClose } from '../forms/use-leave-guard.ts';
import { useColors } from '../theme.ts';
import { useRegisterOverlay } from './overlay-stack.tsx';

interface PageModalProps {
  /** Called on Android's back button, iOS's swipe down and `useCloseOverlays`. The parent then stops rendering it. */
  onRequestClose: () => void;
  /** Asks the user before each `onRequestClose`. */
  hasUnsavedEdits?: boolean;
  /** Replaces iOS's page sheet, which a downward drag moves, for content that handles such drags itself. */
  isFullScreen?: boolean;
  /** This and `onDismiss` come from `useModalDismissal`. */
  isVisible?: boolean;
  onDismiss?: () => void;
  children: ReactNode;
}

/** A full page over the current screen, for a form or a picker that returns its result through props. */
export function PageModal({
  onRequestClose,
  hasUnsavedEdits = false,
  isFullScreen,
  isVisible = true,
  onDismiss,
  children,
}: PageModalProps): ReactElement {
  const colors = useColors();
  const requestClose = useGuardedClose(hasUnsavedEdits, onRequestClose);
  useRegisterOverlay(onRequestClose, hasUnsavedEdits);
  // A modal is a separate native window, with its own insets and, on Android, outside the app's gesture root.
  return (
    <Modal
      animationType="slide"
      presentationStyle={isFullScreen ? 'fullScreen' : 'pageSheet'}
      backdropColor={colors.background}
      visible={isVisible}
      onRequestClose={requestClose}
      onDismiss={onDismiss}
    >
      <SafeAreaProvider>
        <GestureHandlerRootView onAccessibilityEscape={requestClose}>{children}</GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}
