import type { Lead } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useNow } from '../../sync/account-context.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge } from '../../ui/badge.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { formatAge, leadBadges, sourceLabels, summarizeLead } from './lead-wording.ts';

export function LeadRow({ lead }: { lead: Lead }): ReactElement {
  const age = formatAge(lead.createdAt, useNow(), useBusiness().timezone);
  const summary = summarizeLead(lead);
  return (
    <Touchable onPress={() => router.push(`/leads/${lead.id}`)} style={styles.row}>
      <Avatar name={lead.name} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {lead.name}
          </Text>
          <Text variant="caption" color="textSecondary" isNumeric>
            {age}
          </Text>
        </View>
        {summary !== '' && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {summary}
          </Text>
        )}
        <View style={styles.badges}>
          <Badge {...leadBadges[lead.status]} />
          <Badge label={sourceLabels[lead.source]} tone="neutral" />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  content: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
