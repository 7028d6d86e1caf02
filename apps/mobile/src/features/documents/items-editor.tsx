import {
  assertValidTotals,
  getDeductionLines,
  limits,
  type Deduction,
  type DocumentContent,
  type LineItem,
  type Pricing,
} from '@trade-service/domain';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { memo, useState, type ReactElement } from 'react';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { SelectRow } from '../../ui/inputs/select-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { useAction } from '../../ui/use-action.ts';
import { taxModeOptions } from '../business/business-options.ts';
import { PriceBookSection } from '../price-book/suggestions.tsx';
import { ItemModal } from './item-modal.tsx';
import { ItemRow } from './item-row.tsx';
import { locateLine, type EditedLine } from './locate-line.ts';
import { ReorderCard } from './reorder-card.tsx';

type PricedFields = Pick<DocumentContent, 'items' | 'taxMode'>;

interface ItemsEditorProps extends PricedFields {
  /** Names the document in the item modal's edit backup. */
  backupKey: string;
  title?: string;
  /** The description that the first item starts with. */
  firstDescription?: string;
  /** Shown below the items, and not editable. */
  deductions?: Deduction[];
  onChange: (changes: Partial<PricedFields>) => void;
}

export function ItemsEditor({
  backupKey,
  title = 'Items',
  firstDescription = '',
  items,
  taxMode,
  deductions,
  onChange,
}: ItemsEditorProps): ReactElement {
  const { createId } = useAccount();
  const { gstRegistered } = useBusiness();
  const pricing: Pricing = { items, taxMode, gstRegistered };
  const [editing, setEditing] = useState<EditedLine | null>(null);
  const editedIndex = editing ? locateLine(items, editing) : items.length;
  const otherItems = items.toSpliced(editedIndex, 1);

  const [isReordering, setIsReordering] = useState(false);
  const canAddItem = items.length < limits.lineCount;

  function replaceItems(newItems: LineItem[]): void {
    assertValidTotals({ ...pricing, items: newItems });
    onChange({ items: newItems });
    setEditing(null);
  }
  const removeItem = useAction(replaceItems);

  if (isReordering) {
    return (
      <Section title={title} trailing={<TextButton label="Done" onPress={() => setIsReordering(false)} />}>
        <ReorderCard
          items={items}
          getTitle={({ description }) => description}
          onChange={(reorderedItems) => onChange({ items: reorderedItems })}
        />
      </Section>
    );
  }

  return (
    <>
      <Section
        title={title}
        trailing={items.length > 1 && <TextButton label="Reorder" onPress={() => setIsReordering(true)} />}
      >
        <Card>
          {items.map((item, index) => (
            <EditableItemRow key={index} item={item} gstRegistered={gstRegistered} onEdit={setEditing} />
          ))}
          {getDeductionLines({ ...pricing, deductions }).map((line, index) => (
            <ItemRow key={`deduction-${index}`} item={line} gstRegistered={gstRegistered} />
          ))}
          {canAddItem ? (
            <LinkRow label="Add item" icon={CirclePlus} onPress={() => setEditing({ item: null })} />
          ) : (
            <Row title="That's the limit of 500 items" titleColor="textSecondary" />
          )}
          {gstRegistered && (
            <SelectRow
              label="Prices"
              options={taxModeOptions}
              value={taxMode}
              onChange={(chosenMode) => onChange({ taxMode: chosenMode })}
            />
          )}
        </Card>
      </Section>
      {canAddItem && (
        <PriceBookSection pricing={pricing} onPick={(item) => replaceItems([...items, { ...item, id: createId() }])} />
      )}
      {editing && (
        <ItemModal
          parentBackupKey={backupKey}
          item={editing.item}
          otherPricing={{ ...pricing, items: otherItems }}
          newItemValues={{ description: items.length === 0 ? firstDescription : '' }}
          onSave={(item) => onChange({ items: items.toSpliced(editedIndex, 1, item) })}
          onRemove={() => removeItem.run(otherItems)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

interface EditableItemRowProps {
  item: LineItem;
  gstRegistered: boolean;
  onEdit: (line: EditedLine) => void;
}

// Memoised, because the editor renders on each keystroke in any of its fields and can have 500 lines.
const EditableItemRow = memo(function EditableItemRow({ item, gstRegistered, onEdit }: EditableItemRowProps) {
  return <ItemRow item={item} gstRegistered={gstRegistered} onPress={() => onEdit({ item })} />;
});
