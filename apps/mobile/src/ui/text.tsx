import { typography, type ColorName, type TextVariant } from '@trade-service/theme';
import { mapValues } from 'es-toolkit/object';
import { Children, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fontFamilies } from './fonts.ts';
import { preventDateTimeWrap } from './prevent-wrap.ts';
import { useColors } from './theme.ts';

export const MAX_FONT_SCALE = 2;
/** Titles scale less, as the platforms' own do, so that a word still fits on a line. */
const MAX_TITLE_FONT_SCALE = 1.5;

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
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const isTitle = typography[variant].fontSize >= typography.title.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? preventDateTimeWrap(child) : child))}
    </NativeText>
  );
}

export const textStyles = StyleSheet.create(
  mapValues(typography, ({ weight, ...metrics }) => ({ ...metrics, fontFamily: fontFamilies[weight] })),
);

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
