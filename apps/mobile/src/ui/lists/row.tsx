import { sizes, spacing, type ColorName } from '@trade-service/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from '../icon.tsx';
import { Text } from '../text.tsx';
import { Touchable } from '../touchable.tsx';
import { useIsLargeText } from '../use-is-large-text.ts';

interface RowProps {
  title: string;
  subtitle?: string;
  /** Goes below the subtitle, where a long title or subtitle can't truncate it. */
  footer?: ReactNode;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  /** The most lines of the title and of the subtitle, which large text triples; 0 shows all. */
  lineCount?: number;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  footer,
  titleColor,
  leading,
  trailing,
  lineCount = 1,
  onPress,
}: RowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? lineCount * 3 : lineCount;
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const content = (
    <>
      {leading}
      <View style={isLargeText ? styles.wideTexts : styles.texts}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {footer}
      </View>
      {trailing === undefined && onPress ? <Chevron /> : trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  );
}

/** A setting and its current value, which opens a picker. */
export function ValueRow({
  label,
  value,
  onPress,
}: {
  label: string;
  value: string;
  onPress: () => void;
}): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.row}>
      <View style={[styles.texts, !isLargeText && styles.labelAndValue]}>
        <Text>{label}</Text>
        <Text color="textSecondary" numberOfLines={isLargeText ? 0 : 2} style={!isLargeText && styles.value}>
          {value}
        </Text>
      </View>
      <Chevron />
    </Touchable>
  );
}

/** The last row of a card, which adds to it. */
export function LinkRow({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
}): ReactElement {
  return (
    <Row
      title={label}
      titleColor="primary"
      leading={<Icon glyph={icon} color="primary" />}
      trailing={null}
      onPress={onPress}
    />
  );
}

function Chevron(): ReactElement {
  return <Icon glyph={ChevronRight} color="textSecondary" size={18} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  // A trailing amount or badge moves below the texts when it would leave them less than this share of the row.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: spacing.xs },
  wideTexts: { flexGrow: 1, flexBasis: '60%' },
  labelAndValue: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { flex: 1, textAlign: 'right' },
});
