import { radii, sizes, spacing } from '@trade-service/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Field, FieldError, type FieldProps } from '../../ui/inputs/field.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

const yesNoOptions = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface CheckboxAnswerProps extends FieldProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxAnswer({ label, hint, error, isChecked, onChange }: CheckboxAnswerProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)} style={styles.checkboxRow}>
      <View style={[styles.box, isChecked && styles.selected]}>
        {isChecked && <Icon glyph={Check} color="onPrimary" />}
      </View>
      <View style={styles.texts}>
        <Text variant="secondaryStrong">{label}</Text>
        {error !== undefined && <FieldError message={error} />}
        {error === undefined && hint !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface YesNoAnswerProps extends FieldProps {
  value: boolean | null;
  /** Tapping the chosen option again clears it. */
  onChange: (value: boolean | null) => void;
}

export function YesNoAnswer({ value, onChange, ...fieldProps }: YesNoAnswerProps): ReactElement {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.options}>
        {yesNoOptions.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : option.value)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  // The negative margins extend the touch target to the edges of the card.
  checkboxRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    borderRadius: radii.badge,
  },
  texts: { flex: 1 },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
