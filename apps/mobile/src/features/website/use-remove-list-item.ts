import type { Website } from '@trade-service/domain';
import { isEqual } from 'es-toolkit/predicate';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useEditWebsite } from './use-website.ts';

type RemoveListItem = <Field extends 'faqs' | 'photoFileIds'>(
  field: Field,
  item: Website[Field][number],
  message: string,
) => Promise<void>;

/** Returns a function that removes an item from a list of the draft, and offers to restore it at its index. */
export function useRemoveListItem(): RemoveListItem {
  const editWebsite = useEditWebsite();
  const offerUndo = useOfferUndo();

  return async (field, item, message) => {
    let removedIndex = -1;
    await editWebsite((website) => {
      removedIndex = website[field].findIndex((candidate) => isEqual(candidate, item));
      return { [field]: website[field].filter((_item, index) => index !== removedIndex) };
    });
    const restoreItem = (): Promise<void> =>
      editWebsite(({ [field]: items }) => ({
        [field]: [...items.slice(0, removedIndex), item, ...items.slice(removedIndex)],
      }));
    offerUndo({ message, undo: restoreItem });
  };
}
