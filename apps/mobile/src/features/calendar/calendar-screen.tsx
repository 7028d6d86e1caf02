import { addDays, formatDate, getLocalDate, getWeekStart } from '@trade-service/domain';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow } from '../../ui/lists/row.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { listVisits, type VisitSummary } from '../jobs/visit-queries.ts';
import { VisitRow } from '../jobs/visit-row.tsx';
import { TabScreen } from '../shell/tab-screen.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import { WeekStrip } from './week-strip.tsx';

export function CalendarScreen(): ReactElement {
  const { timezone } = useBusiness();
  const today = useToday();
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const date = pickedDate ?? today;
  const firstDate = getWeekStart(date);
  const query = useLiveQuery(listVisits, { firstDate, lastDate: addDays(firstDate, 6), timezone });
  const getVisitsOn = (day: string): VisitSummary[] =>
    query.status === 'success' ? query.data.filter(({ visit }) => getLocalDate(visit.startAt, timezone) === day) : [];

  return (
    <TabScreen
      title={formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'month' : 'monthAndYear')}
      toolbar={
        <WeekStrip selectedDate={date} countVisits={(day) => getVisitsOn(day).length} onSelect={setPickedDate} />
      }
    >
      <ScrollBody refreshControl={useSyncRefreshControl()}>
        <QueryView query={query}>{() => <DayAgenda date={date} visits={getVisitsOn(date)} />}</QueryView>
      </ScrollBody>
    </TabScreen>
  );
}

function DayAgenda({ date, visits }: { date: string; visits: VisitSummary[] }): ReactElement {
  const { openNewJob } = useCreateRecord();
  const addJob = (): void => openNewJob({ date });
  if (visits.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        title="Nothing booked"
        message="This day is free."
        action={{ label: 'Add a job', icon: Plus, onPress: addJob }}
      />
    );
  }
  return (
    <Card>
      {visits.map((summary) => (
        <VisitRow key={summary.visit.id} summary={summary} onPress={() => router.push(`/jobs/${summary.job.id}`)} />
      ))}
      <LinkRow label="Add a job" icon={CirclePlus} onPress={addJob} />
    </Card>
  );
}
