import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { RecordView } from '../../ui/states/query-view.tsx';
import { CompletedEntryView } from './completed-entry-view.tsx';
import { EntryFiller } from './entry-filler.tsx';
import { findEntryDetail } from './entry-queries.ts';

export function EntryScreen(): ReactElement {
  const { jobFormId, visitId = null } = useLocalSearchParams<{ jobFormId: string; visitId?: string }>();
  const query = useLiveQuery(findEntryDetail, { jobFormId, visitId });
  return (
    <RecordView query={query} noun="form">
      {(detail) =>
        detail.entry.completedAt === null ? (
          <EntryFiller key={detail.entry.id} {...detail} />
        ) : (
          <CompletedEntryView {...detail} />
        )
      }
    </RecordView>
  );
}
