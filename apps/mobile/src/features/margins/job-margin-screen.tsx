import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { RecordView } from '../../ui/states/query-view.tsx';
import { MarginBreakdown } from './margin-breakdown.tsx';
import { findJobMargin } from './margin-queries.ts';

export function JobMarginScreen(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useLiveQuery(findJobMargin, { jobId });
  return (
    <RecordView query={query} noun="job">
      {(margin) => <MarginBreakdown name={margin.job.title} margin={margin} jobMargins={[margin]} />}
    </RecordView>
  );
}
