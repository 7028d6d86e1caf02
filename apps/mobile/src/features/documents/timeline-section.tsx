import { formatDayAndTime, joinDetails } from '@trade-service/domain';
import { radii, spacing, tones } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { Card } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, useColors } from '../../ui/theme.ts';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';
import type { TimelineEvent } from './timeline-events.ts';

export function TimelineSection({ events }: { events: TimelineEvent[] }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { timezone } = useBusiness();
  const isLargeText = useIsLargeText();
  return (
    <Section title="Timeline">
      <Card>
        <View style={styles.list}>
          {events.map(({ occurredAt, title, detail, tone }, index) => (
            <View key={index} accessible style={styles.event}>
              <View style={[styles.rail, isLargeText && styles.largeTextRail]}>
                <View style={[styles.dot, { backgroundColor: colors[tones[tone].foreground] }]} />
                {index < events.length - 1 && <View style={styles.line} />}
              </View>
              <View style={styles.texts}>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="secondary" color="textSecondary">
                  {joinDetails(formatDayAndTime(occurredAt, timezone), detail)}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  event: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: 6 },
  largeTextRail: { paddingTop: spacing.lg },
  dot: { width: 10, height: 10, borderRadius: radii.round },
  line: { flex: 1, width: 2, borderRadius: radii.round, backgroundColor: colors.border },
  texts: { flex: 1, paddingBottom: spacing.lg },
}));
