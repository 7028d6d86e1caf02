import type { LineReference } from '@trade-service/domain';
import { useAccount } from '../../sync/account-context.ts';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useAction } from '../../ui/use-action.ts';

/** Returns a function that links materials to an expense, or unlinks them if `expenseId` is null. */
export function useLinkMaterial(): (references: LineReference[], expenseId: string | null) => void {
  const { mutate } = useAccount();
  const offerUndo = useOfferUndo();

  async function saveLinks(references: LineReference[], expenseId: string | null): Promise<void> {
    for (const reference of references) await mutate('linkMaterial', { ...reference, expenseId });
  }

  return useAction(async (references: LineReference[], expenseId: string | null) => {
    await saveLinks(references, expenseId);
    if (expenseId === null) return;
    offerUndo({ message: 'Linked. It now counts once.', undo: () => saveLinks(references, null) });
  }).run;
}
