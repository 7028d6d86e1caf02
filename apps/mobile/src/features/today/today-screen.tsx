import { formatDate } from '@trade-service/domain';
import { sizes, spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { findFirstSyncPercent } from '../../sync/first-sync.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { BusinessLogo } from '../business/business-logo.tsx';
import { listVisits, type VisitSummary } from '../jobs/visit-queries.ts';
import { UnreadDot } from '../notifications/notifications-row.tsx';
import { TabScreen } from '../shell/tab-screen.tsx';
import { SubscriptionWarning } from '../subscription/subscription-rows.tsx';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import { GettingStartedCard } from './getting-started-card.tsx';
import { findGettingStarted } from './getting-started-queries.ts';
import { NeedsYouSection } from './needs-you-section.tsx';
import { NextVisitCard } from './next-visit-card.tsx';
import { NoOtherVisits, NoVisits } from './no-visits.tsx';
import { TodayVisitRow } from './today-visit-row.tsx';

export function TodayScreen(): ReactElement {
  const { timezone } = useBusiness();
  const today = useToday();
  const query = useLiveQuery(listVisits, { firstDate: today, lastDate: today, timezone });
  // Until the first sync ends, a job can be here without its invoice, and would seem to need one.
  const percentQuery = useLiveQuery(findFirstSyncPercent, null);
  const hasAllRecords = percentQuery.status === 'success' && percentQuery.data === null;
  const gettingStartedQuery = useLiveQuery(findGettingStarted, null);
  const gettingStarted = gettingStartedQuery.status === 'success' ? gettingStartedQuery.data : null;

  return (
    <TabScreen title={<TodayTitle />}>
      <ScrollBody refreshControl={useSyncRefreshControl()}>
        <SubscriptionWarning />
        <QueryView query={query}>
          {(visits) => {
            if (visits.length > 0) return <DayVisits visits={visits} />;
            // The layout depends on the result, and would otherwise change after the first frame.
            return gettingStartedQuery.status !== 'loading' && <NoVisits isCompact={gettingStarted !== null} />;
          }}
        </QueryView>
        {hasAllRecords && <NeedsYouSection />}
        {gettingStarted && query.status === 'success' && (
          <GettingStartedCard progress={gettingStarted} isProminent={query.data.length === 0} />
        )}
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
        <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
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
      {otherVisits.length === 0 && <NoOtherVisits />}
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

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleTexts: { flex: 1 },
  progress: { marginRight: spacing.xs },
});
