import { formatMoney, joinDetails, limits, type Expense, type Job, type LineItem } from '@trade-service/domain';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState, type ReactElement } from 'react';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { LinkRow } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useAction } from '../../ui/use-action.ts';
import { ItemModal } from '../documents/item-modal.tsx';
import { ItemRow } from '../documents/item-row.tsx';
import { locateLine, type EditedLine } from '../documents/locate-line.ts';
import { Totals } from '../documents/totals.tsx';
import { useGuardedUpdate } from '../documents/use-guarded-update.ts';
import { listJobExpenses } from './margin-queries.ts';
import { getReceiptOptions } from './receipt-options.ts';

/** A job's items with their costs. A line is edited, and a material added, without opening the job's editor. */
export function JobItemsSection({ job }: { job: Job }): ReactElement {
  const { id: jobId, items, taxMode } = job;
  const { mutate } = useAccount();
  const { gstRegistered } = useBusiness();
  const guardUpdate = useGuardedUpdate();
  const offerUndo = useOfferUndo();
  const expensesQuery = useLiveQuery(listJobExpenses, { jobId });
  const expenses = expensesQuery.status === 'success' ? expensesQuery.data : [];
  const isRecurring = job.scheduleType === 'recurring';

  const [editing, setEditing] = useState<EditedLine | null>(null);
  const editedIndex = editing ? locateLine(items, editing) : items.length;
  const otherItems = items.toSpliced(editedIndex, 1);

  const replaceItems = (baseItems: LineItem[], newItems: LineItem[]): Promise<void> =>
    guardUpdate(baseItems, (baseItemsHash) =>
      mutate('updateJob', { jobId, changes: { items: newItems }, baseItemsHash }),
    );
  async function saveItem(item: LineItem): Promise<void> {
    if (editedIndex === items.length) return mutate('addJobItem', { jobId, item });
    await replaceItems(items, items.toSpliced(editedIndex, 1, item));

    const expense = findReceipt(item, expenses);
    if (item.kind !== 'material' || expense === findReceipt(editing?.item ?? item, expenses)) return;
    await mutate('linkMaterial', {
      table: 'jobs',
      documentId: jobId,
      lineId: item.id,
      expenseId: expense?.id ?? null,
    });
  }
  const removeItem = useAction(async () => {
    await replaceItems(items, otherItems);
    setEditing(null);
    offerUndo({ message: 'Item removed', undo: () => replaceItems(otherItems, items) });
  });

  return (
    <Section title={isRecurring ? 'Items for each visit' : 'Items'}>
      <Card>
        {items.map((item, index) => (
          <ItemRow
            key={index}
            item={item}
            gstRegistered={gstRegistered}
            note={describeCost(item, expenses)}
            onPress={() => setEditing({ item })}
          />
        ))}
        {items.length < limits.lineCount && (
          <LinkRow
            label={isRecurring ? 'Add material to each visit' : 'Add material'}
            icon={CirclePlus}
            onPress={() => setEditing({ item: null })}
          />
        )}
        {items.length > 0 && (
          <CardBody>
            <Totals pricing={{ items, taxMode, gstRegistered }} />
          </CardBody>
        )}
      </Card>
      {editing && (
        <ItemModal
          parentBackupKey={`job ${jobId}`}
          item={editing.item}
          otherPricing={{ items: otherItems, taxMode, gstRegistered }}
          isNewMaterial={editing.item === null}
          receiptOptions={expenses.length > 0 ? getReceiptOptions(expenses) : undefined}
          onSave={saveItem}
          onRemove={removeItem.run}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}

function findReceipt({ expenseId }: LineItem, expenses: Expense[]): Expense | undefined {
  return expenses.find(({ id }) => id === expenseId);
}

function describeCost(item: LineItem, expenses: Expense[]): string | undefined {
  const { kind, qty, unitCostCents } = item;
  if (kind !== 'material') return undefined;
  const expense = findReceipt(item, expenses);
  const cost = unitCostCents !== undefined && `Cost ${formatMoney(unitCostCents)}${qty === 1 ? '' : ' each'}`;
  return joinDetails(cost, expense && `${expense.supplier} receipt`) || 'No cost entered';
}
