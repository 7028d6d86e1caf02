import { sizes, spacing, type ColorName } from '@trade-service/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from '../icon.tsx';
import { Text } from '../text.tsx';
import { Touchable } from '../touchable.tsx';

interface RowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  /** The most lines of the title and of the subtitle; 0 shows all. */
  lineCount?: number;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  lineCount = 1,
  onPress,
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={lineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? <Chevron /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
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
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.row}>
      <Text>{label}</Text>
      <Text color="textSecondary" numberOfLines={2} style={styles.value}>
        {value}
      </Text>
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
  value: { flex: 1, textAlign: 'right' },
});
