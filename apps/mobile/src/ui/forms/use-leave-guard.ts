import { usePreventRemove } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAction } from '../use-action.ts';

/**
 * While `hasUnsavedEdits`, holds back swipe, Android back and header navigation until `canLeave` resolves true.
 * Returns a function that navigates without asking, for use after a save.
 */
export function useLeaveGuard(
  hasUnsavedEdits: boolean,
  canLeave: () => Promise<boolean>,
): (navigate: () => void) => void {
  // Navigation waits for the render in which the guard is off.
  const [pendingNavigation, setPendingNavigation] = useState<{ navigate: () => void } | null>(null);
  const disablePrevention = usePreventRemove(hasUnsavedEdits && !pendingNavigation, ({ repeat }) => {
    void canLeave().then((isAllowed) => isAllowed && setPendingNavigation({ navigate: repeat }));
  });
  const runPendingNavigation = useEffectEvent(() => {
    disablePrevention();
    pendingNavigation?.navigate();
  });
  useEffect(() => {
    if (pendingNavigation) runPendingNavigation();
  }, [pendingNavigation]);

  return (navigate) => setPendingNavigation({ navigate });
}

/** Returns a handler that calls `close`, and asks first while `hasUnsavedEdits`. */
export function useGuardedClose(hasUnsavedEdits: boolean, close: () => void): () => void {
  const confirmDiscard = useConfirmDiscard();
  return useAction(async () => {
    if (!hasUnsavedEdits || (await confirmDiscard())) close();
  }).run;
}

export function useConfirmDiscard(question = 'Discard your changes?'): () => Promise<boolean> {
  const { feedback } = useServices();
  return useCallback(
    () =>
      feedback.confirm({
        title: question,
        message: "They haven't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }),
    [feedback, question],
  );
}
