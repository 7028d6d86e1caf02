import { addDays, formatDayAndTime } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { listVisits } from '../jobs/visit-queries.ts';
import { useCreateRecord } from '../shell/use-create-record.ts';

const TITLE = 'No visits today';

/** With `isCompact`, it is a small card that leaves the rest of the screen to Getting started. */
export function NoVisits({ isCompact }: { isCompact: boolean }): ReactElement {
  const today = useToday();
  const { openNewJob } = useCreateRecord();
  const message = useUpcomingVisitMessage();
  const action = { label: 'Add a job', icon: Plus, onPress: () => openNewJob({ date: today }) };

  if (!isCompact) return <EmptyState icon={Coffee} title={TITLE} message={message} action={action} />;
  return (
    <Card>
      <View>
        <Row leading={<IconTile icon={Coffee} tone="warning" />} title={TITLE} subtitle={message} lineCount={0} />
        <View style={styles.button}>
          <Button {...action} variant="secondary" />
        </View>
      </View>
    </Card>
  );
}

/** Takes the place of the list of other visits on a day with only one. */
export function NoOtherVisits(): ReactElement {
  const message = useUpcomingVisitMessage();
  return (
    <Card>
      <Row
        leading={<IconTile icon={Coffee} tone="warning" />}
        title="Nothing else today"
        subtitle={message}
        lineCount={0}
      />
    </Card>
  );
}

/** Describes the first planned visit after today. */
function useUpcomingVisitMessage(): string {
  const { timezone } = useBusiness();
  const query = useLiveQuery(listVisits, {
    firstDate: addDays(useToday(), 1),
    lastDate: null,
    timezone,
    states: ['planned'],
    limit: 1,
  });
  const upcoming = query.status === 'success' ? query.data[0] : undefined;
  return upcoming
    ? `Your next visit is ${formatDayAndTime(upcoming.visit.startAt, timezone)} with ${upcoming.client.name}.`
    : 'Jobs you book show up here on the day.';
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg } });
