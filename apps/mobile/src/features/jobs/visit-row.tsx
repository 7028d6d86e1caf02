import { formatStreet, formatTime, joinDetails } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Text } from '../../ui/text.tsx';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { getVisitBadge } from './visit-badge.ts';
import type { VisitSummary } from './visit-queries.ts';

export function VisitRow({
  summary: { visit, job, client, location },
  onPress,
}: {
  summary: VisitSummary;
  onPress: () => void;
}): ReactElement {
  const [clockTime, meridiem] = formatTime(visit.startAt, useBusiness().timezone).split(' ');
  const street = location && formatStreet(location.address);
  // The visits of a round share one title, so the client tells them apart.
  const isRecurring = job.scheduleType === 'recurring';
  const isNarrow = useIsNarrowWindow();
  const badge = <Badge {...getVisitBadge({ job, visit })} />;
  return (
    <Row
      leading={
        <View style={styles.time}>
          <Text variant="bodyStrong" isNumeric>
            {clockTime}
          </Text>
          <Text variant="caption" color="textSecondary">
            {meridiem}
          </Text>
        </View>
      }
      title={isRecurring ? client.name : job.title}
      subtitle={isRecurring ? joinDetails(street, job.title) : joinDetails(client.name, street)}
      footer={isNarrow && <View style={styles.footer}>{badge}</View>}
      trailing={isNarrow ? null : badge}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 46 },
  footer: { alignItems: 'flex-start', marginTop: spacing.xs },
});
