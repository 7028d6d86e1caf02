import { DomainError } from '../errors/domain-error.ts';
import type { Job } from '../jobs/job.ts';
import type { StoreReader } from '../store/store.ts';

/**
 * Returns the `projectId` to store on a job, and throws if the project is another client's.
 * It is null if another phone has deleted the project, so that the job itself is still saved.
 */
export async function resolveJobProjectId(
  store: StoreReader,
  { clientId, projectId }: Pick<Job, 'clientId' | 'projectId'>,
): Promise<string | null> {
  const project = projectId === null ? null : await store.find('projects', projectId);
  if (project && project.clientId !== clientId) {
    throw new DomainError(
      'project_of_other_client',
      `Project ${project.id} has clientId ${project.clientId}; expected ${clientId}`,
    );
  }
  return project?.id ?? null;
}
