import { radii, sizes, spacing } from '@trade-service/theme';
import { useEffect, useEffectEvent, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Text } from '../text.tsx';
import { createStyles } from '../theme.ts';
import { Touchable } from '../touchable.tsx';
import type { ChoiceProps } from './choice.ts';

/** One choice among pills that scroll sideways to the screen's edges. The selected one scrolls into view. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const centerXByLabelRef = useRef(new Map<string, number>());
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function centerSelectedChip({ animated }: { animated: boolean }): void {
    const centerX = selectedLabel === undefined ? undefined : centerXByLabelRef.current.get(selectedLabel);
    if (centerX !== undefined) scrollViewRef.current?.scrollTo({ x: Math.max(0, centerX - windowWidth / 2), animated });
  }
  const animateToSelectedChip = useEffectEvent(() => centerSelectedChip({ animated: true }));
  useEffect(() => animateToSelectedChip(), [selectedLabel, windowWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) => {
              centerXByLabelRef.current.set(option.label, layout.x + layout.width / 2);
              if (isSelected) centerSelectedChip({ animated: false });
            }}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="secondaryStrong" color={isSelected ? 'background' : 'textSecondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text },
}));
