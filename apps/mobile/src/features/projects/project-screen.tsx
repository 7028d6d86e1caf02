import { getProjectProgress, listReceiptMatches } from '@trade-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { RecordHeader, RecordHeading } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { ClientRow } from '../clients/client-row.tsx';
import { JobNoteList } from '../job-records/job-note-list.tsx';
import { MarginCard } from '../margins/margin-card.tsx';
import { UnsyncedNotice } from '../sync-status/unsynced-notice.tsx';
import { MilestonesSection } from './milestones-section.tsx';
import { ProjectExpensesSection } from './project-expenses-section.tsx';
import { ProjectJobsSection } from './project-jobs-section.tsx';
import { ProjectMenu } from './project-menu.tsx';
import { findProjectDetail, type ProjectDetail } from './project-queries.ts';
import { describeProgress, projectBadges } from './project-wording.ts';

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
    <Screen header={<RecordHeader title={project.name} trailing={<ProjectMenu project={project} />} />}>
      <ScrollBody>
        <RecordHeading badge={projectBadges[progress.status]} note={describeProgress(progress)} title={project.name} />
        {progress.totalCount > 0 && <ProgressBar label="Progress" {...progress} />}
        <UnsyncedNotice recordId={project.id} />
        <Card>
          <ClientRow summary={{ client, location: null }} onPress={() => router.push(`/clients/${client.id}`)} />
        </Card>
        <MarginCard
          margin={margin}
          receiptMatches={listReceiptMatches(jobMargins, margin.expenses)}
          onPress={() => router.push(`/projects/${project.id}/margin`)}
        />
        <MilestonesSection project={project} />
        <ProjectJobsSection project={project} jobMargins={jobMargins} />
        {jobMargins.length > 0 && (
          <Section title="Job notes">
            <JobNoteList scope={{ projectId: project.id }} emptyMessage="Notes you add to these jobs show here." />
          </Section>
        )}
        <ProjectExpensesSection projectId={project.id} expenses={margin.expenses} jobMargins={jobMargins} />
      </ScrollBody>
    </Screen>
  );
}
