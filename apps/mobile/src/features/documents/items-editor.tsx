import { assertValidTotals, limits, type DocumentContent, type LineItem, type Pricing } from '@trade-service/domain';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState, type ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { SelectRow } from '../../ui/inputs/select-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { useAction } from '../../ui/use-action.ts';
import { taxModeOptions } from '../business/business-options.ts';
import { ItemModal } from './item-modal.tsx';
import { ItemRow } from './item-row.tsx';
import { locateLine, type EditedLine } from './locate-line.ts';

type PricedFields = Pick<DocumentContent, 'items' | 'taxMode'>;

interface ItemsEditorProps extends PricedFields {
  title?: string;
  onChange: (changes: Partial<PricedFields>) => void;
}

export function ItemsEditor({ title = 'Items', items, taxMode, onChange }: ItemsEditorProps): ReactElement {
  const { gstRegistered } = useBusiness();
  const pricing: Pricing = { items, taxMode, gstRegistered };
  const [editing, setEditing] = useState<EditedLine | null>(null);
  const editedIndex = editing ? locateLine(items, editing) : items.length;
  const otherItems = items.toSpliced(editedIndex, 1);

  const remove = useAction((remainingItems: LineItem[]) => {
    assertValidTotals({ ...pricing, items: remainingItems });
    onChange({ items: remainingItems });
    setEditing(null);
  });

  return (
    <>
      <Section title={title}>
        <Card>
          {items.map((item, index) => (
            <ItemRow
              key={index}
              item={item}
              gstRegistered={gstRegistered}
              onPress={() => setEditing({ item, index })}
            />
          ))}
          {items.length < limits.lineCount ? (
            <LinkRow
              label="Add item"
              icon={CirclePlus}
              onPress={() => setEditing({ item: null, index: items.length })}
            />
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
      {editing && (
        <ItemModal
          item={editing.item}
          otherPricing={{ ...pricing, items: otherItems }}
          onSave={(item) => onChange({ items: items.toSpliced(editedIndex, 1, item) })}
          onRemove={() => remove.run(otherItems)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
