import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery, usePagedQuery } from '../../sync/use-live-query.ts';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { Text } from '../../ui/text.tsx';
import { findJobFormName, listVisitEntries } from './entry-queries.ts';
import { EntryRow } from './entry-row.tsx';

/** The entries of an every-visit form. */
export function VisitEntriesScreen(): ReactElement {
  const { jobFormId } = useLocalSearchParams<{ jobFormId: string }>();
  const query = useLiveQuery(findJobFormName, { jobFormId });
  return (
    <RecordView query={query} noun="form">
      {(formName) => <VisitEntryList jobFormId={jobFormId} formName={formName} />}
    </RecordView>
  );
}

function VisitEntryList({ jobFormId, formName }: { jobFormId: string; formName: string }): ReactElement {
  const { timezone } = useBusiness();
  const query = usePagedQuery(listVisitEntries, { jobFormId, today: useToday(), timezone });

  return (
    <Screen header={<BackHeader title={formName} />}>
      <CardList
        query={query}
        getKey={({ id }) => id}
        renderRow={(entry) => <EntryRow entry={entry} titleKind="visit" />}
        header={
          <Text variant="secondary" color="textSecondary">
            One copy for each visit, latest first.
          </Text>
        }
        emptyState={
          <EmptyState icon={CalendarDays} title="Nothing filled in" message="This form has no visits on this job." />
        }
      />
    </Screen>
  );
}
