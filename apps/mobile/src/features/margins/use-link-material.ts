import type { StoredLine } from '@trade-service/domain';
import { useAccount } from '../../sync/account-context.ts';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useAction } from '../../ui/use-action.ts';

/** Returns a function that links a material to an expense, or unlinks it if `expenseId` is null. */
export function useLinkMaterial(): (line: StoredLine, expenseId: string | null) => void {
  const { mutate } = useAccount();
  const offerUndo = useOfferUndo();
  return useAction(async ({ item, reference }: StoredLine, expenseId: string | null) => {
    const line = { ...reference, lineId: item.id, description: item.description };
    await mutate('linkMaterial', { ...line, expenseId });
    if (expenseId === null) return;
    offerUndo({
      message: 'Linked. It now counts once.',
      undo: () => mutate('linkMaterial', { ...line, expenseId: null }),
    });
  }).run;
}
