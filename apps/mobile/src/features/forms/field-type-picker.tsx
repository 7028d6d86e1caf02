import { formFieldSchema, type FormField } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Field } from '../../ui/inputs/field.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';
import { fieldTypes } from './field-types.ts';

interface FieldTypePickerProps {
  value: FormField['type'];
  onChange: (type: FormField['type']) => void;
}

export function FieldTypePicker({ value, onChange }: FieldTypePickerProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Field label="Answer type">
      <View role="radiogroup" aria-label="Answer type" style={styles.grid}>
        {formFieldSchema.shape.type.options.map((type) => {
          const isSelected = type === value;
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={[styles.tile, isLargeText && styles.halfWidthTile, isSelected && styles.selectedTile]}
            >
              <Icon glyph={fieldTypes[type].icon} color={isSelected ? 'onPrimary' : 'primary'} />
              <Text variant="secondaryStrong" color={isSelected ? 'onPrimary' : 'text'} isCentered>
                {fieldTypes[type].label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  halfWidthTile: { flexBasis: '40%' },
  selectedTile: { backgroundColor: colors.primary },
}));
