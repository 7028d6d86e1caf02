import { formatStreet, formatTime, joinDetails, type Visit } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { Badge, type BadgeProps } from '../../ui/badge.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Text } from '../../ui/text.tsx';
import type { VisitSummary } from './visit-queries.ts';

const stateBadges: Record<Exclude<Visit['state'], 'planned'>, BadgeProps> = {
  on_way: { label: 'On the way', tone: 'warning' },
  started: { label: 'In progress', tone: 'warning' },
  done: { label: 'Done', tone: 'success' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

const bookingBadges: Record<Visit['bookingStatus'], BadgeProps> = {
  unconfirmed: { label: 'Unconfirmed', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  accepted: { label: 'Confirmed', tone: 'info' },
  reschedule_requested: { label: 'Asked to move', tone: 'warning' },
};

/** A planned visit shows its booking status, and any other its progress. */
export function getVisitBadge({ state, bookingStatus }: Visit): BadgeProps {
  return state === 'planned' ? bookingBadges[bookingStatus] : stateBadges[state];
}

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
      trailing={<Badge {...getVisitBadge(visit)} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ time: { minWidth: 46 } });
