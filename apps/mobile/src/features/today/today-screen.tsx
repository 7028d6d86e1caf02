import { addDays, formatDate, formatDayAndTime } from '@trade-service/domain';
import { sizes, spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { findFirstSyncPercent } from '../../sync/first-sync.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { BusinessLogo } from '../business/business-logo.tsx';
import { listVisits, type VisitSummary } from '../jobs/visit-queries.ts';
import { UnreadDot } from '../notifications/notifications-row.tsx';
import { TabScreen } from '../shell/tab-screen.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { SubscriptionWarning } from '../subscription/subscription-rows.tsx';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import { NeedsYouSection } from './needs-you-section.tsx';
import { NextVisitCard } from './next-visit-card.tsx';
import { TodayVisitRow } from './today-visit-row.tsx';

export function TodayScreen(): ReactElement {
  const { timezone } = useBusiness();
  const today = useToday();
  const query = useLiveQuery(listVisits, { firstDate: today, lastDate: today, timezone });
  // Until the first sync ends, a job can be here without its invoice, and would seem to need one.
  const percentQuery = useLiveQuery(findFirstSyncPercent, null);
  const hasAllRecords = percentQuery.status === 'success' && percentQuery.data === null;

  return (
    <TabScreen title={<TodayTitle />}>
      <ScrollBody refreshControl={useSyncRefreshControl()}>
        <SubscriptionWarning />
        <QueryView query={query}>
          {(visits) => (visits.length > 0 ? <DayVisits visits={visits} /> : <NoVisits />)}
        </QueryView>
        {hasAllRecords && <NeedsYouSection />}
      </ScrollBody>
    </TabScreen>
  );
}

function TodayTitle(): ReactElement {
  const { name, logoFileId } = useBusiness();
  return (
    <View style={styles.title}>
      <Touchable aria-label="Settings" onPress={() => router.push('/settings')}>
        <BusinessLogo name={name} fileId={logoFileId} size={sizes.touchTarget} />
        <UnreadDot />
      </Touchable>
      <View style={styles.titleTexts}>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatDate(useToday(), 'longDay')}
        </Text>
        <Text variant="title" role="heading">
          Today
        </Text>
      </View>
    </View>
  );
}

function DayVisits({ visits }: { visits: VisitSummary[] }): ReactElement {
  const nextVisit = (['started', 'on_way', 'planned'] as const).flatMap((state) =>
    visits.filter(({ visit }) => visit.state === state),
  )[0];
  const otherVisits = visits.filter((summary) => summary !== nextVisit);
  const doneCount = visits.filter(({ visit }) => visit.state === 'done').length;
  const progress = (
    <Text variant="secondaryStrong" color="primary" style={styles.progress}>
      {doneCount} of {visits.length} done
    </Text>
  );

  return (
    <>
      {nextVisit && <NextVisitCard summary={nextVisit} />}
      {otherVisits.length > 0 && (
        <Section title={nextVisit ? 'Also today' : 'All done for today'} trailing={progress}>
          <Card>
            {otherVisits.map((summary) => (
              <TodayVisitRow key={summary.visit.id} summary={summary} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

function NoVisits(): ReactElement {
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
  return (
    <EmptyState
      icon={Coffee}
      title="No visits today"
      message={
        upcoming
          ? `Your next visit is ${formatDayAndTime(upcoming.visit.startAt, timezone)} with ${upcoming.client.name}.`
          : 'Jobs that you book in show up here on the day.'
      }
      action={{ label: 'Add a job', icon: Plus, onPress: () => openNewJob({ date: today }) }}
    />
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleTexts: { flex: 1 },
  progress: { marginRight: spacing.xs },
});
