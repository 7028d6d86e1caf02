import { TRIAL_DAY_COUNT } from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import type { SubscriptionSummary } from './describe-subscription.ts';
import { phaseStyles } from './phase-styles.ts';

export function StatusCard({ summary }: { summary: SubscriptionSummary }): ReactElement {
  const styles = useStyles();
  const { phase, label, headline, detail, trialDayCount } = summary;
  return (
    <View style={styles.card}>
      <View style={styles.status}>
        <Icon glyph={phaseStyles[phase].icon} color="accent" size={18} />
        <Text variant="secondaryStrong" color="accent">
          {label}
        </Text>
      </View>
      <Text variant="largeTitle" color="onBrand" role="heading">
        {headline}
      </Text>
      {trialDayCount !== null && (
        <View aria-hidden style={styles.days}>
          {range(TRIAL_DAY_COUNT).map((dayIndex) => (
            <View key={dayIndex} style={[styles.day, dayIndex < trialDayCount && styles.remainingDay]} />
          ))}
        </View>
      )}
      <Text color="onBrandSecondary">{detail}</Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm, padding: 20, borderRadius: radii.card, backgroundColor: colors.brandSurface },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  days: { flexDirection: 'row', gap: spacing.xs, marginVertical: spacing.xs },
  day: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.brandSurfaceRaised },
  remainingDay: { backgroundColor: colors.accent },
}));
