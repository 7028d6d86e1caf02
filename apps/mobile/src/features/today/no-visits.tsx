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
  const { timezone } = useBusiness();
  const today = useToday();
  const { openNewJob } = useCreateRecord();
  const query = useLiveQuery(listVisits, {
    firstDate: addDays(today, 1),
    lastDate: null,
    timezone,
    states: ['planned'],
    limit: 1,
  });
  const upcoming = query.status === 'success' ? query.data[0] : undefined;
  const message = upcoming
    ? `Your next visit is ${formatDayAndTime(upcoming.visit.startAt, timezone)} with ${upcoming.client.name}.`
    : 'Jobs you book show up here on the day.';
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

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg } });
