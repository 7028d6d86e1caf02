import { joinDetails, MAX_FORM_FIELD_COUNT, type FormField } from '@trade-service/domain';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState, type ReactElement } from 'react';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { FieldError } from '../../ui/inputs/field.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { ReorderCard } from '../documents/reorder-card.tsx';
import { FieldModal } from './field-modal.tsx';
import { fieldTypes } from './field-types.ts';

interface FieldListEditorProps {
  fields: FormField[];
  error: string | undefined;
  onChange: (fields: FormField[]) => void;
}

export function FieldListEditor({ fields, error, onChange }: FieldListEditorProps): ReactElement {
  const [isReordering, setIsReordering] = useState(false);
  // An index past the last field adds one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  if (isReordering) {
    return (
      <Section title="Fields" trailing={<TextButton label="Done" onPress={() => setIsReordering(false)} />}>
        <ReorderCard items={fields} getTitle={({ label }) => label} onChange={onChange} />
      </Section>
    );
  }

  return (
    <Section
      title="Fields"
      trailing={fields.length > 1 && <TextButton label="Reorder" onPress={() => setIsReordering(true)} />}
    >
      <Card>
        {fields.map(({ id, type, label, isRequired }, index) => (
          <Row
            key={id}
            leading={<IconTile icon={fieldTypes[type].icon} />}
            title={label}
            subtitle={joinDetails(fieldTypes[type].label, isRequired && 'Required')}
            lineCount={2}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {fields.length < MAX_FORM_FIELD_COUNT ? (
          <LinkRow label="Add field" icon={CirclePlus} onPress={() => setEditedIndex(fields.length)} />
        ) : (
          <Row
            title={`A form can have up to ${MAX_FORM_FIELD_COUNT} fields.`}
            titleColor="textSecondary"
            lineCount={0}
          />
        )}
      </Card>
      {error !== undefined && <FieldError message={error} />}
      {editedIndex !== null && (
        <FieldModal
          field={fields[editedIndex] ?? null}
          onSave={(field) => onChange(fields.toSpliced(editedIndex, 1, field))}
          onRemove={() => onChange(fields.toSpliced(editedIndex, 1))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
