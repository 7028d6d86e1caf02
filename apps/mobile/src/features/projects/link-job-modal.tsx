import type { Job, Project } from '@trade-service/domain';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { usePagedQuery } from '../../sync/use-live-query.ts';
import { Badge } from '../../ui/badge.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { PageModal } from '../../ui/overlays/page-modal.tsx';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { useAction } from '../../ui/use-action.ts';
import { describeSchedule, jobBadges } from '../jobs/job-row.tsx';
import { listLinkableJobs } from './project-queries.ts';

/** Picks one of the client's other jobs, and puts it in the project. */
export function LinkJobModal({ project, onClose }: { project: Project; onClose: () => void }): ReactElement {
  const { mutate } = useAccount();
  const { timezone } = useBusiness();
  const offerUndo = useOfferUndo();
  const query = usePagedQuery(listLinkableJobs, { clientId: project.clientId });

  const linkJob = useAction(async ({ id: jobId }: Job) => {
    const setProject = (projectId: string | null): Promise<void> =>
      mutate('updateJob', { jobId, changes: { projectId }, baseItemsHash: null });
    await setProject(project.id);
    onClose();
    offerUndo({ message: 'Job linked', undo: () => setProject(null) });
  });

  return (
    <PageModal onRequestClose={onClose}>
      <Screen header={<EditorHeader title="Link a job" onClose={onClose} />}>
        <CardList
          query={query}
          getKey={({ id }) => id}
          renderRow={(job) => (
            <Row
              title={job.title}
              subtitle={describeSchedule(job, timezone) ?? undefined}
              lineCount={2}
              trailing={<Badge {...jobBadges[job.status]} />}
              onPress={() => linkJob.run(job)}
            />
          )}
          emptyState={
            <EmptyState
              icon={Wrench}
              title="No jobs to link"
              message="This client has no jobs outside a project. Go back and tap New job to add one."
            />
          }
        />
      </Screen>
    </PageModal>
  );
}
