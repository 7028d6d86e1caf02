import { expenseFieldsSchema, type Expense } from '@trade-service/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import type { Confirmation } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import { goBack } from '../../ui/layout/headers.tsx';
import { MoreMenu } from '../../ui/overlays/action-sheet.tsx';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useCreationBlock } from '../subscription/subscription-context.ts';

const deleteConfirmation: Confirmation = {
  title: 'Delete this expense?',
  message: "This can't be undone.",
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

export function ExpenseMenu({ expense }: { expense: Expense }): ReactElement {
  const { feedback } = useServices();
  const { mutate } = useAccount();
  const offerUndo = useOfferUndo();
  // Undo creates the expense again, which a lapsed subscription would refuse.
  const canUndo = useCreationBlock() === null;

  const deleteExpense = useAction(async () => {
    if (!canUndo && !(await feedback.confirm(deleteConfirmation))) return;
    await mutate('deleteExpense', { expenseId: expense.id });
    // The same id, so that the materials that were linked to it are linked again.
    const restoreExpense = (): Promise<void> =>
      mutate('createExpense', { ...expenseFieldsSchema.parse(expense), expenseId: expense.id, isRestored: true });
    if (canUndo) offerUndo({ message: 'Expense deleted', isForNextScreen: true, undo: restoreExpense });
    goBack();
  });

  return (
    <MoreMenu
      title={expense.supplier}
      actions={[{ label: 'Delete expense', icon: Trash, isDestructive: true, onPress: deleteExpense.run }]}
    />
  );
}
