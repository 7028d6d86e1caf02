import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { usePagedQuery } from '../../sync/use-live-query.ts';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { listVisitEntries } from './entry-queries.ts';
import { EntryRow } from './entry-row.tsx';

/** The entries of an every-visit form. */
export function VisitEntriesScreen(): ReactElement {
  const { jobFormId } = useLocalSearchParams<{ jobFormId: string }>();
  const { timezone } = useBusiness();
  const query = usePagedQuery(listVisitEntries, { jobFormId, today: useToday(), timezone });
  const formName = query.status === 'success' ? query.data[0]?.name : undefined;

  return (
    <Screen header={<BackHeader title={formName ?? 'All visits'} />}>
      <CardList
        query={query}
        getKey={({ id }) => id}
        renderRow={(entry) => <EntryRow entry={entry} titleKind="visit" />}
        emptyState={
          <EmptyState icon={CalendarDays} title="Nothing filled in" message="This form has no visits on this job." />
        }
      />
    </Screen>
  );
}
