import { pull } from 'es-toolkit/array';
import {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useRequiredContext } from '../../services/services-context.ts';
import { useConfirmDiscard } from '../forms/use-leave-guard.ts';

interface Overlay {
  hasUnsavedEdits: () => boolean;
  /** Resolves once the overlay has unmounted. */
  close: () => Promise<void>;
}

const OverlayStackContext = createContext<Overlay[] | null>(null);

/** Holds the open sheets and modals, in the order in which they opened. */
export function OverlayStackProvider({ children }: PropsWithChildren): ReactElement {
  const [overlays] = useState<Overlay[]>([]);
  return <OverlayStackContext value={overlays}>{children}</OverlayStackContext>;
}

/** Keeps the calling sheet or modal on the stack while it is mounted. `close` must lead to its unmounting. */
export function useRegisterOverlay(close: () => void, hasUnsavedEdits = false): void {
  const overlays = useRequiredContext(OverlayStackContext, 'OverlayStackContext');
  const startClosing = useEffectEvent(close);
  const checkUnsavedEdits = useEffectEvent(() => hasUnsavedEdits);

  useEffect(() => {
    const unmountListeners: (() => void)[] = [];
    const overlay: Overlay = {
      hasUnsavedEdits: () => checkUnsavedEdits(),
      close: () =>
        new Promise((resolve) => {
          unmountListeners.push(resolve);
          startClosing();
        }),
    };
    overlays.push(overlay);
    return () => {
      pull(overlays, [overlay]);
      for (const listener of unmountListeners) listener();
    };
  }, [overlays]);
}

/**
 * Returns a function that closes every sheet and modal, since a route opens beneath them. If one has unsaved edits, it
 * first asks `question`, and resolves false with nothing closed if the user keeps editing.
 */
export function useCloseOverlays(question: string): () => Promise<boolean> {
  const overlays = useRequiredContext(OverlayStackContext, 'OverlayStackContext');
  const confirmDiscard = useConfirmDiscard(question);

  return useCallback(async () => {
    if (overlays.some((overlay) => overlay.hasUnsavedEdits()) && !(await confirmDiscard())) return false;
    // From the top down, because iOS presents each one from the one below.
    while (overlays.length > 0) await overlays.at(-1)?.close();
    return true;
  }, [overlays, confirmDiscard]);
}
