import { typography, type ColorName, type TextVariant } from '@trade-service/theme';
import { mapValues } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fontFamilies } from './fonts.ts';
import { useColors } from './theme.ts';

export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses tabular numerals, for amounts and times. */
  isNumeric?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isNumeric,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

export const textStyles = StyleSheet.create(
  mapValues(typography, ({ weight, ...metrics }) => ({ ...metrics, fontFamily: fontFamilies[weight] })),
);

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
