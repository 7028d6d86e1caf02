import type { StoredLine } from '@trade-service/domain';
import { useAccount } from '../../sync/account-context.ts';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useAction } from '../../ui/use-action.ts';

/** Returns a function that links a material to an expense, or unlinks it if `expenseId` is null. */
export function useLinkMaterial(): (line: StoredLine, expenseId: string | null) => void {
  const { mutate } = useAccount();
  const offerUndo = useOfferUndo();
  return useAction(async ({ reference }: StoredLine, expenseId: string | null) => {
    await mutate('linkMaterial', { ...reference, expenseId });
    if (expenseId === null) return;
    offerUndo({
      message: 'Linked. It now counts once.',
      undo: () => mutate('linkMaterial', { ...reference, expenseId: null }),
    });
  }).run;
}
