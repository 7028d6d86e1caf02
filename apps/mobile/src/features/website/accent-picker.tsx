import { websiteAccentSchema, type WebsiteAccent } from '@trade-service/domain';
import { radii, sizes, spacing, websiteAccentColors } from '@trade-service/theme';
import { capitalize } from 'es-toolkit/string';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useConcurrentAction } from '../../ui/use-action.ts';
import { useEditWebsite } from './use-website.ts';

export function AccentPicker({ accent }: { accent: WebsiteAccent }): ReactElement {
  const styles = useStyles();
  const editWebsite = useEditWebsite();
  const chooseAccent = useConcurrentAction((option: WebsiteAccent) => editWebsite(() => ({ accent: option })));

  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {websiteAccentSchema.options.map((option) => {
        const { brand, highlight } = websiteAccentColors[option];
        const isSelected = option === accent;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={capitalize(option)}
            aria-checked={isSelected}
            onPress={() => chooseAccent(option)}
            style={[styles.target, isSelected && styles.selectedTarget]}
          >
            <View style={[styles.swatch, { backgroundColor: brand }]}>
              {isSelected ? (
                <Check color={highlight} size={20} />
              ) : (
                <View style={[styles.dot, { backgroundColor: highlight }]} />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.round,
  },
  selectedTarget: { borderColor: colors.text },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
  },
  dot: { width: spacing.md, height: spacing.md, borderRadius: radii.round },
}));
