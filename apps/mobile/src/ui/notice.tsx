import { radii, spacing, tones, type Tone } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './icon.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';

interface NoticeProps {
  tone: Tone;
  icon: IconGlyph;
  title: string;
  detail?: string;
}

/** A one-line status strip. The detail sits beside the title, or below it when it does not fit. */
export function Notice({ tone, icon, title, detail }: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View accessible role="alert" aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }]}>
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
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  text: { flexShrink: 1 },
});
