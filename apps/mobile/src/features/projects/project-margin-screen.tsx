import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { RecordView } from '../../ui/states/query-view.tsx';
import { MarginBreakdown } from '../margins/margin-breakdown.tsx';
import { findProjectDetail } from './project-queries.ts';

export function ProjectMarginScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useLiveQuery(findProjectDetail, { projectId });
  return (
    <RecordView query={query} noun="project">
      {({ project, margin, jobMargins }) => (
        <MarginBreakdown name={project.name} margin={margin} jobMargins={jobMargins} />
      )}
    </RecordView>
  );
}
