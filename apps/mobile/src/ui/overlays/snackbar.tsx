import { radii, spacing } from '@trade-service/theme';
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import { useIsFocused, usePathname } from 'expo-router';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../../services/services-context.ts';
import { TextButton } from '../buttons/text-button.tsx';
import { Text } from '../text.tsx';
import { createStyles } from '../theme.ts';
import { useAction } from '../use-action.ts';
import { useAnnouncement } from '../use-announcement.ts';
import { useIsLargeText } from '../use-is-large-text.ts';

const VISIBLE_DURATION_MS = 6000;
const VOICE_OVER_DURATION_MS = 20_000;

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
  useAnnouncement(offer && `${offer.message}. Undo is available.`);
  useEffect(() => {
    if (!offer) return;
    const controller = new AbortController();
    const { signal } = controller;
    getVisibleDurationMs()
      .then((durationMs) => delay(durationMs, { signal }))
      // `delay` rejects when the offer is replaced.
      .then(() => setOffer(null), noop);
    return () => controller.abort();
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

/** Reaching Undo takes longer with a screen reader. Android has a system setting for this timeout. */
async function getVisibleDurationMs(): Promise<number> {
  if (Platform.OS === 'android') return AccessibilityInfo.getRecommendedTimeoutMillis(VISIBLE_DURATION_MS);
  const isVoiceOverEnabled = Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled());
  return isVoiceOverEnabled ? VOICE_OVER_DURATION_MS : VISIBLE_DURATION_MS;
}

/** Returns the function that shows a message with Undo, or hides it when given null. */
export function useOfferUndo(): (offer: UndoOffer | null) => void {
  return useRequiredContext(SetOfferContext, 'SetOfferContext');
}

export function Snackbar({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const { offer } = useRequiredContext(OfferContext, 'OfferContext');
  const offerUndo = useOfferUndo();
  const undoChange = useAction(async () => {
    offerUndo(null);
    await offer?.undo();
  });
  if (!offer || !isFocused) return null;
  const { followUp } = offer;

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.anchor, { bottom: bottomInset + spacing.md }]}
    >
      <Animated.View
        entering={FadeInDown}
        role="alert"
        aria-live="polite"
        style={[styles.snackbar, isLargeText && styles.wrappingSnackbar]}
      >
        <Text
          variant={followUp ? 'secondary' : 'body'}
          color="onInverse"
          numberOfLines={3}
          style={isLargeText ? styles.fullWidthMessage : styles.message}
        >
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
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  anchor: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
  },
  wrappingSnackbar: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingTop: spacing.sm },
  message: { flex: 1 },
  fullWidthMessage: { width: '100%' },
}));
