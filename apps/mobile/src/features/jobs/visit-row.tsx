import { formatStreet, formatTime, joinDetails, type Visit } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { Badge, type BadgeProps } from '../../ui/badge.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Text } from '../../ui/text.tsx';
import type { VisitSummary } from './visit-queries.ts';

export const visitBadges: Record<Visit['state'], BadgeProps> = {
  planned: { label: 'Scheduled', tone: 'info' },
  started: { label: 'In progress', tone: 'warning' },
  done: { label: 'Done', tone: 'success' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

export function VisitRow({
  summary: { visit, job, client, location },
  onPress,
}: {
  summary: VisitSummary;
  onPress: () => void;
}): ReactElement {
  const [clockTime, meridiem] = formatTime(visit.startAt, useBusiness().timezone).split(' ');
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
      title={job.title}
      subtitle={joinDetails(client.name, location && formatStreet(location.address))}
      trailing={<Badge {...visitBadges[visit.state]} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ time: { minWidth: 46 } });
