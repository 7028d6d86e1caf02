import { formatMarginPercent, formatMoney, joinDetails } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';
import type { RankedJob } from './job-margin-queries.ts';
import { ShareBar } from './share-bar.tsx';

export function RankedJobRow({ job }: { job: RankedJob }): ReactElement {
  const isLargeText = useIsLargeText();
  const isLoss = job.profitCents < 0;
  const color = isLoss ? 'danger' : 'primary';
  return (
    <Touchable onPress={() => router.push(`/jobs/${job.jobId}/margin`)} style={styles.row}>
      <View style={!isLargeText && styles.line}>
        <View style={!isLargeText && styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {job.title}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {joinDetails(job.clientName, job.isPartInvoiced && 'Part invoiced', job.costCents === 0 && 'No costs')}
          </Text>
        </View>
        <View style={isLargeText ? styles.figureLine : styles.figures}>
          <Text variant="bodyStrong" color={color} isNumeric>
            {formatMarginPercent(job)}
          </Text>
          <Text variant="secondary" color="textSecondary" isNumeric>
            {formatMoney(job.profitCents)}
          </Text>
        </View>
      </View>
      <ShareBar fraction={Math.abs(job.marginPercent ?? 0) / 100} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  figures: { alignItems: 'flex-end' },
  figureLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
