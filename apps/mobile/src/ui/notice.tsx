import { radii, spacing, tones, type Tone } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from './buttons/text-button.tsx';
import { Icon, type IconGlyph } from './icon.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { useIsLargeText } from './use-is-large-text.ts';

interface NoticeProps {
  tone: Tone;
  icon: IconGlyph;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** A one-line status strip. The detail sits beside the title, or below it when it does not fit. */
export function Notice({ tone, icon, title, detail, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.notice, !isLargeText && styles.row, { backgroundColor: colors[background] }]}>
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <Icon glyph={icon} color={foreground} size={18} />
        <View style={styles.texts}>
          <Text variant="secondaryStrong" color={foreground} style={styles.text}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="secondary" color={foreground} style={styles.text}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <View style={styles.action}>
          <TextButton {...action} color={foreground} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.field },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  action: { alignItems: 'flex-end', paddingRight: spacing.xs },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  text: { flexShrink: 1 },
});
