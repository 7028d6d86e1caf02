import { radii, spacing } from '@trade-service/theme';
import { useIsFocused, usePathname } from 'expo-router';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useRequiredContext } from '../../services/services-context.ts';
import { TextButton } from '../buttons/text-button.tsx';
import { Text } from '../text.tsx';
import { createStyles } from '../theme.ts';
import { useAction } from '../use-action.ts';

const VISIBLE_DURATION_MS = 6000;

interface UndoOffer {
  message: string;
  undo: () => Promise<void>;
  /** A next step to offer beside Undo. */
  followUp?: { label: string; onPress: () => void };
  /** Keeps the offer through one navigation, for a screen that closes after its change. */
  isForNextScreen?: boolean;
}

const OfferContext = createContext<{ offer: UndoOffer | null } | null>(null);
const SetOfferContext = createContext<((offer: UndoOffer | null) => void) | null>(null);

/** Holds the current offer, until it times out or the user moves to another screen. */
export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [offer, setOffer] = useState<UndoOffer | null>(null);
  useEffect(() => {
    if (!offer) return;
    const timer = setTimeout(() => setOffer(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [offer]);

  const pathname = usePathname();
  useEffect(
    () => () => setOffer((current) => (current?.isForNextScreen ? { ...current, isForNextScreen: false } : null)),
    [pathname],
  );

  return (
    <SetOfferContext value={setOffer}>
      <OfferContext value={{ offer }}>{children}</OfferContext>
    </SetOfferContext>
  );
}

/** Returns the function that shows a message with Undo, or hides it when given null. */
export function useOfferUndo(): (offer: UndoOffer | null) => void {
  return useRequiredContext(SetOfferContext, 'SetOfferContext');
}

export function Snackbar({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { offer } = useRequiredContext(OfferContext, 'OfferContext');
  const offerUndo = useOfferUndo();
  const undoChange = useAction(async () => {
    offerUndo(null);
    await offer?.undo();
  });
  if (!offer || !isFocused) return null;
  const { followUp } = offer;

  return (
    <Animated.View
      entering={FadeInDown}
      role="alert"
      aria-live="polite"
      style={[styles.snackbar, { bottom: bottomInset + spacing.md }]}
    >
      <Text variant={followUp ? 'secondary' : 'body'} color="onInverse" numberOfLines={2} style={styles.message}>
        {offer.message}
      </Text>
      {followUp && (
        <TextButton
          label={followUp.label}
          color="onInverse"
          onPress={() => {
            offerUndo(null);
            followUp.onPress();
          }}
        />
      )}
      <TextButton label="Undo" color="accent" onPress={undoChange.run} />
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1 },
}));
