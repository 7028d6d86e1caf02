import { radii, sizes, type ColorName } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from '../icon.tsx';
import { useColors } from '../theme.ts';
import { Touchable } from '../touchable.tsx';

const variants = {
  plain: { background: null, foreground: 'primary' },
  surface: { background: 'surface', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  onBrand: { background: 'brandSurfaceRaised', foreground: 'onBrand' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface IconButtonProps {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  variant?: keyof typeof variants;
}

export function IconButton({ label, icon, onPress, variant = 'plain' }: IconButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon glyph={icon} color={foreground} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
  },
});
