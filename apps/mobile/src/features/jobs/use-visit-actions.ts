import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useAction } from '../../ui/use-action.ts';

export function useVisitActions(): Record<'startVisit' | 'completeVisit' | 'reopenVisit', (visitId: string) => void> {
  const { feedback } = useServices();
  const { mutate } = useAccount();
  const offerUndo = useOfferUndo();

  const start = useAction((visitId: string) => mutate('startVisit', { visitId }));
  const reopen = useAction((visitId: string) => mutate('reopenVisit', { visitId }));
  const complete = useAction(async (visitId: string) => {
    await mutate('completeVisit', { visitId });
    feedback.playSuccessHaptic();
    offerUndo({ message: 'Visit completed', undo: () => mutate('reopenVisit', { visitId }) });
  });
  return { startVisit: start.run, completeVisit: complete.run, reopenVisit: reopen.run };
}
