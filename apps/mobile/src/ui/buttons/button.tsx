import { radii, sizes, spacing, type ColorName } from '@trade-service/theme';
import { use, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from '../icon.tsx';
import { Text } from '../text.tsx';
import { useColors } from '../theme.ts';
import { Touchable } from '../touchable.tsx';
import { GrowButtonsContext } from './button-row.tsx';

const variants = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'secondaryButton', foreground: 'text' },
  accent: { background: 'accent', foreground: 'onAccent' },
  onBrand: { background: 'brandSurfaceRaised', foreground: 'onBrand' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconGlyph;
  isBusy?: boolean;
  /** Takes the free width of its row. */
  shouldGrow?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, isBusy, shouldGrow }: ButtonProps): ReactElement {
  const colors = useColors();
  const isGrowing = use(GrowButtonsContext) || shouldGrow;
  const { background, foreground } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, isGrowing && styles.growing]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon glyph={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  growing: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
