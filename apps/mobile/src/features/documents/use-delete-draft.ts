import Trash from 'lucide-react-native/icons/trash';
import { useServices } from '../../services/services-context.ts';
import type { Action } from '../../ui/buttons/quick-actions.tsx';
import { goBack } from '../../ui/layout/headers.tsx';
import { useAction } from '../../ui/use-action.ts';

/** Returns the menu action that deletes the draft being edited, and leaves the editor. */
export function useDeleteDraft(leaveEditor: (navigate: () => void) => void, deleteDraft: () => Promise<void>): Action {
  const { feedback } = useServices();
  const { run } = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: 'Delete this draft?',
      message: "This can't be undone.",
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first stops the autosave, which would otherwise write to the deleted record.
    leaveEditor(goBack);
    await deleteDraft();
  });
  return { label: 'Delete draft', icon: Trash, isDestructive: true, onPress: run };
}
