import Diff from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import type { FieldProps } from '../../ui/inputs/field.tsx';
import { TextField } from '../../ui/inputs/text-field.tsx';

interface NumberAnswerProps extends FieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** A number field with a sign button, because the iOS decimal keypad has no minus key. */
export function NumberAnswer({ text, onChangeText, ...fieldProps }: NumberAnswerProps): ReactElement {
  const toggleSign = (): void => onChangeText(text.startsWith('-') ? text.slice(1) : `-${text}`);
  return (
    <TextField
      {...fieldProps}
      kind="reading"
      value={text}
      onChangeText={onChangeText}
      trailing={<IconButton label={`Change the sign of ${fieldProps.label}`} icon={Diff} onPress={toggleSign} />}
    />
  );
}
