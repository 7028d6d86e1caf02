import { radii, sizes, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../text.tsx';
import { createStyles } from '../theme.ts';
import { Touchable } from '../touchable.tsx';
import { useIsLargeText } from '../use-is-large-text.ts';
import type { ChoiceProps } from './choice.ts';

const SEGMENT_INSET = 3;

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isLargeText && styles.wrappingTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isLargeText ? styles.fittedTarget : styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="secondaryStrong" color={isSelected ? 'text' : 'textSecondary'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.surfaceMuted },
  wrappingTrack: { flexWrap: 'wrap' },
  target: { minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  equalTarget: { flex: 1 },
  fittedTarget: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - SEGMENT_INSET,
  },
  selectedSegment: { backgroundColor: colors.surfaceSelected, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.12)' },
}));
