import { spacing } from '@trade-service/theme';
import Diff from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
      placeholder="Enter a number"
      value={text}
      onChangeText={onChangeText}
      trailing={
        <View style={styles.signButton}>
          <IconButton label={`Change the sign of ${fieldProps.label}`} icon={Diff} onPress={toggleSign} />
        </View>
      }
    />
  );
}

// The negative margin cancels the field's padding, which the button's touch target already provides.
const styles = StyleSheet.create({ signButton: { marginRight: -spacing.md } });
