import {
  describeLine,
  getExtraLine,
  toVisitReference,
  type ExtraItem,
  type Invoice,
  type LineItem,
  type Pricing,
  type Visit,
} from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { round } from 'es-toolkit/math';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { useAction, useConcurrentAction } from '../../ui/use-action.ts';
import { ItemModal } from '../documents/item-modal.tsx';
import { ItemRow } from '../documents/item-row.tsx';
import type { EditedLine } from '../documents/locate-line.ts';
import { QuantityButtons } from '../documents/quantity-buttons.tsx';
import { listJobExpenses } from '../margins/margin-queries.ts';
import { getReceiptOptions } from '../margins/receipt-options.ts';
import { PriceBookSection } from '../price-book/suggestions.tsx';
import { describeIssuedExtraItem } from './extra-item-wording.ts';

interface ExtraItemListProps {
  visit: Visit;
  extraItems: ExtraItem[];
  invoices: Invoice[];
  /** Every line of the visit, the extra ones included. */
  pricing: Pricing;
}

/** Lists and edits a visit's extra items. Each change is saved at once. */
export function ExtraItemList({ visit, extraItems, invoices, pricing }: ExtraItemListProps): ReactElement {
  const { taxMode, gstRegistered } = pricing;
  const { mutate, createId } = useAccount();
  const expensesQuery = useLiveQuery(listJobExpenses, { jobId: visit.jobId });
  const expenses = expensesQuery.status === 'success' ? expensesQuery.data : [];
  const [editing, setEditing] = useState<EditedLine | null>(null);

  const saveItem = (item: LineItem): Promise<void> =>
    mutate('saveExtraItem', { visit: toVisitReference(visit), item, taxMode });
  const addSavedItem = useConcurrentAction((item: LineItem) => saveItem({ ...item, id: createId() }));
  const changeQuantity = useConcurrentAction((item: LineItem, difference: number) => {
    const qty = round(item.qty + difference, 3);
    return qty > 0 ? saveItem({ ...item, qty }) : mutate('deleteExtraItem', { extraItemId: item.id });
  });
  const removeEditedItem = useAction(async () => {
    if (editing?.item) await mutate('deleteExtraItem', { extraItemId: editing.item.id });
    setEditing(null);
  });

  function renderRow(extraItem: ExtraItem): ReactElement {
    const item = getExtraLine(extraItem, pricing);
    const invoice = invoices.find(({ id }) => id === extraItem.invoiceId);
    if (invoice && invoice.status !== 'draft') {
      const note = describeIssuedExtraItem(extraItem, invoice);
      return <ItemRow key={item.id} item={item} gstRegistered={gstRegistered} note={note} />;
    }
    return (
      <View key={item.id} style={styles.row}>
        <View style={styles.item}>
          <Row
            title={item.description}
            subtitle={describeLine(item, gstRegistered)}
            lineCount={2}
            trailing={null}
            onPress={() => setEditing({ item })}
          />
        </View>
        <QuantityButtons description={item.description} onChange={(difference) => changeQuantity(item, difference)} />
      </View>
    );
  }

  return (
    <>
      <Card>
        {extraItems.map(renderRow)}
        <LinkRow label="Add item" icon={CirclePlus} onPress={() => setEditing({ item: null })} />
      </Card>
      <PriceBookSection pricing={pricing} onPick={addSavedItem} />
      {editing && (
        <ItemModal
          parentBackupKey={`visit ${visit.id}`}
          item={editing.item}
          otherPricing={{ ...pricing, items: pricing.items.filter(({ id }) => id !== editing.item?.id) }}
          newItemValues={{ kind: 'material' }}
          shouldSaveNewItem
          receiptOptions={expenses.length > 0 ? getReceiptOptions(expenses) : undefined}
          onSave={saveItem}
          onRemove={removeEditedItem.run}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  item: { flex: 1 },
});
