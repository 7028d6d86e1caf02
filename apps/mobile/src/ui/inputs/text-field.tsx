import { radii, sizes, spacing } from '@trade-service/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { fontFamilies } from '../fonts.ts';
import { Icon } from '../icon.tsx';
import { MAX_FONT_SCALE, Text } from '../text.tsx';
import { createStyles, useColors } from '../theme.ts';
import { Field, type FieldProps } from './field.tsx';

/** The keyboard, capitalisation and autofill hint for each kind of text. */
const inputKinds = {
  sentence: { autoCapitalize: 'sentences' },
  paragraph: { autoCapitalize: 'sentences', multiline: true },
  article: { autoCapitalize: 'sentences', multiline: true },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  name: { autoCapitalize: 'words', autoCorrect: false },
  address: {
    autoCapitalize: 'words',
    autoCorrect: false,
    autoComplete: 'street-address',
    placeholder: 'Street, suburb and postcode',
  },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  digits: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  reading: { inputMode: 'decimal' },
  money: { inputMode: 'decimal', selectTextOnFocus: true, placeholder: '0.00' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'autoComplete'> {
  kind: keyof typeof inputKinds;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** Makes the return key submit. Without it, the key moves to the next field. */
  onSubmit?: () => void;
  /** A button at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hint,
  error,
  kind,
  onBlur,
  onSubmit,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = 'multiline' in inputKinds[kind];
  const returnKeyProps: TextInputProps = {
    enterKeyHint: onSubmit ? 'done' : 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => (onSubmit ? onSubmit() : KeyboardController.setFocusTo('next')),
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focusedBox, error !== undefined && styles.invalidBox]}>
        {kind === 'money' && <Text color="textSecondary">$</Text>}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          {...getSelectionColors(colors.primary)}
          style={[styles.input, isMultiline && styles.paragraphInput, kind === 'article' && styles.articleInput]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputKinds[kind]}
          {...(!isMultiline && returnKeyProps)}
          {...inputProps}
        />
        {error !== undefined && <Icon glyph={CircleAlert} color="danger" />}
        {trailing}
      </View>
    </Field>
  );
}

// iOS derives a translucent highlight from `selectionColor`. Android paints it as given, which would hide the text.
function getSelectionColors(color: string): TextInputProps {
  if (Platform.OS !== 'android') return { selectionColor: color };
  return { selectionColor: `${color}4D`, cursorColor: color, selectionHandleColor: color };
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies[400],
    fontSize: 16,
  },
  articleInput: { minHeight: 220 },
  paragraphInput: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
