import { getProjectProgress } from '@trade-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { BackHeader, RecordHeading } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { ClientRow } from '../clients/client-row.tsx';
import { MarginCard } from '../margins/margin-card.tsx';
import { UnsyncedNotice } from '../sync-status/unsynced-notice.tsx';
import { MilestonesSection } from './milestones-section.tsx';
import { ProjectJobsSection } from './project-jobs-section.tsx';
import { ProjectMenu } from './project-menu.tsx';
import { describeProgress, projectBadges, ProjectProgressBar } from './project-progress.tsx';
import { findProjectDetail, type ProjectDetail } from './project-queries.ts';

export function ProjectScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useLiveQuery(findProjectDetail, { projectId });
  return (
    <RecordView query={query} noun="project">
      {(detail) => <ProjectView {...detail} />}
    </RecordView>
  );
}

function ProjectView({ project, client, jobMargins, margin }: ProjectDetail): ReactElement {
  const jobStatuses = jobMargins.map(({ job }) => job.status);
  const progress = getProjectProgress(project.milestones, jobStatuses, useToday());

  return (
    <Screen header={<BackHeader trailing={<ProjectMenu project={project} />} />}>
      <ScrollBody>
        <RecordHeading badge={projectBadges[progress.status]} note={describeProgress(progress)} title={project.name} />
        {progress.totalCount > 0 && <ProjectProgressBar progress={progress} />}
        <UnsyncedNotice recordId={project.id} />
        <Card>
          <ClientRow summary={{ client, location: null }} onPress={() => router.push(`/clients/${client.id}`)} />
        </Card>
        <MarginCard margin={margin} onPress={() => router.push(`/projects/${project.id}/margin`)} />
        <MilestonesSection project={project} />
        <ProjectJobsSection project={project} jobMargins={jobMargins} />
      </ScrollBody>
    </Screen>
  );
}
