import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { Icon } from '../icon.tsx';
import { Card } from '../lists/card.tsx';
import { Row, ValueRow } from '../lists/row.tsx';
import { Sheet, useCloseSheet } from '../overlays/sheet.tsx';
import type { ChoiceProps } from './choice.ts';

/** A card row that shows the chosen option, and opens a sheet of the others. */
export function SelectRow<Value>(props: ChoiceProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <ValueRow label={props.label} value={selectedOption?.label ?? 'Choose'} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={props.label} onClose={() => setIsOpen(false)}>
          <OptionList {...props} />
        </Sheet>
      )}
    </>
  );
}

function OptionList<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <Card>
      {options.map((option) => (
        <Row
          key={String(option.value)}
          title={option.label}
          lineCount={2}
          trailing={option.value === value ? <Icon glyph={Check} color="primary" /> : null}
          onPress={() => closeSheet(() => onChange(option.value))}
        />
      ))}
    </Card>
  );
}
