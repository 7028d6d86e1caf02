import { sizes, spacing } from '@trade-service/theme';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { fontFamilies } from '../../ui/fonts.ts';
import { Icon } from '../../ui/icon.tsx';
import { FieldError } from '../../ui/inputs/field.tsx';
import { MAX_FONT_SCALE, Text } from '../../ui/text.tsx';
import { createStyles, useColors } from '../../ui/theme.ts';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';

export interface ReceiptFieldRowProps {
  label: string;
  /** Marks the value as read from the receipt. */
  isSuggested: boolean;
  error: string | undefined;
}

/** A card row with a label on the left, a control on the right, and any error below. */
export function ReceiptFieldRow({
  label,
  isSuggested,
  error,
  children,
}: ReceiptFieldRowProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View>
      <View style={[styles.row, isLargeText && styles.wrappingRow]}>
        <Text color={error === undefined ? 'textSecondary' : 'danger'}>{label}</Text>
        {isSuggested && (
          <View accessible role="img" aria-label={`${label} was read from the receipt`}>
            <Icon glyph={ScanText} color="primary" size={16} />
          </View>
        )}
        {children}
      </View>
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

export function ReceiptTextRow({
  label,
  isSuggested,
  error,
  ...inputProps
}: ReceiptFieldRowProps & TextInputProps & { ref: Ref<ComponentRef<typeof TextInput>> }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <ReceiptFieldRow label={label} isSuggested={isSuggested} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => KeyboardController.setFocusTo('next')}
        style={[styles.input, isLargeText && styles.fullWidthInput, inputProps.value !== '' && styles.filledInput]}
        {...inputProps}
      />
    </ReceiptFieldRow>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  wrappingRow: { flexWrap: 'wrap', rowGap: 0, paddingVertical: spacing.xs },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies[400],
    fontSize: 16,
    textAlign: 'right',
  },
  fullWidthInput: { minWidth: '100%' },
  filledInput: { fontFamily: fontFamilies[600] },
}));
