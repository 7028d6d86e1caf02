import { addDays, formatDayAndTime } from '@trade-service/domain';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery, usePagedQuery } from '../../sync/use-live-query.ts';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { getVisitBadge } from '../jobs/visit-badge.ts';
import { listVisits } from '../jobs/visit-queries.ts';

const UPCOMING_VISIT_COUNT = 2;

/** A client's next visits and then their past ones, latest first. A job's notes show on its latest visit. */
export function ClientVisits({ clientId }: { clientId: string }): ReactElement {
  const { timezone } = useBusiness();
  const today = useToday();
  const upcomingQuery = useLiveQuery(listVisits, {
    clientId,
    timezone,
    firstDate: addDays(today, 1),
    lastDate: null,
    limit: UPCOMING_VISIT_COUNT,
  });
  const pastQuery = usePagedQuery(listVisits, {
    clientId,
    timezone,
    firstDate: null,
    lastDate: today,
    isNewestFirst: true,
  });
  const upcomingVisits = upcomingQuery.status === 'success' ? [...upcomingQuery.data].reverse() : [];

  return (
    <QueryView query={pastQuery}>
      {(pastVisits) => {
        const summaries = [...upcomingVisits, ...pastVisits];
        return (
          <Card>
            {summaries.length === 0 && <Row title="No visits yet" titleColor="textSecondary" />}
            {summaries.map(({ visit, job }, index) => {
              const isLatestOfJob = summaries.findIndex((summary) => summary.job.id === job.id) === index;
              return (
                <Row
                  key={visit.id}
                  title={formatDayAndTime(visit.startAt, timezone)}
                  subtitle={isLatestOfJob && job.notes ? `${job.title}\n${job.notes}` : job.title}
                  lineCount={4}
                  trailing={<Badge {...getVisitBadge({ job, visit })} />}
                  onPress={() => router.push(`/jobs/${job.id}`)}
                />
              );
            })}
            {pastQuery.hasMore && <LinkRow label="Show older" icon={ChevronDown} onPress={pastQuery.loadMore} />}
          </Card>
        );
      }}
    </QueryView>
  );
}
