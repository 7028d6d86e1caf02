import { BottomSheet, BottomSheetView, type BottomSheetMethods } from '@expo/ui/community/bottom-sheet';
import { spacing } from '@trade-service/theme';
import { createContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useRequiredContext } from '../../services/services-context.ts';
import { Text } from '../text.tsx';
import { createStyles } from '../theme.ts';
import { useRegisterOverlay } from './overlay-stack.tsx';

type CloseSheet = (afterClose?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet | null>(null);

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called once the sheet has closed. The parent then stops rendering it. */
  onClose: () => void;
  children: ReactNode;
}

/** The platform's bottom sheet, for short choices. It opens when it is rendered. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetMethods>(null);
  const afterCloseRef = useRef<() => void>(undefined);
  useEffect(() => Keyboard.dismiss(), []);
  useRegisterOverlay(() => sheetRef.current?.close());

  // iOS refuses to present another screen or dialog until the sheet has finished closing.
  const closeSheet: CloseSheet = (afterClose) => {
    afterCloseRef.current = afterClose;
    sheetRef.current?.close();
  };
  const finishClosing = (): void => {
    onClose();
    afterCloseRef.current?.();
  };

  return (
    <BottomSheet ref={sheetRef} enablePanDownToClose onClose={finishClosing} backgroundStyle={styles.background}>
      <BottomSheetView>
        <ScrollView
          style={{ maxHeight: height * 0.85 }}
          contentContainerStyle={styles.content}
          alwaysBounceVertical={false}
          nestedScrollEnabled
        >
          <View style={styles.heading}>
            <Text variant="title" role="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
          </View>
          <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
        </ScrollView>
      </BottomSheetView>
    </BottomSheet>
  );
}

/** Returns the function that closes the enclosing sheet, and then calls `afterClose`. */
export function useCloseSheet(): CloseSheet {
  return useRequiredContext(CloseSheetContext, 'CloseSheetContext');
}

const useStyles = createStyles((colors) => ({
  background: { backgroundColor: colors.sheetBackground },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs },
}));
