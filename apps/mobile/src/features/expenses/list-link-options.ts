import type { Job } from '@trade-service/domain';
import type { LocalReader } from '../../database/local-schema.ts';
import { listJobs } from '../jobs/job-queries.ts';
import { listProjects } from '../projects/project-queries.ts';
import type { ExpenseLink } from './expense-queries.ts';

/** Without a search, older projects are left out so that they do not bury the finished jobs. */
const RECENT_PROJECT_COUNT = 5;

export interface LinkOption {
  link: ExpenseLink;
  title: string;
  clientName: string;
  /** Null for a project. */
  jobStatus: Job['status'] | null;
}

/** Returns what an expense can be for, likeliest first: started and scheduled jobs, projects, then the other jobs. */
export async function listLinkOptions(
  reader: LocalReader,
  { search, limit }: { search: string; limit: number },
): Promise<LinkOption[]> {
  const listJobOptions = async (statuses: Job['status'][]): Promise<LinkOption[]> =>
    (await listJobs(reader, { search, statuses, limit })).map(({ job, clientName }) => ({
      link: { jobId: job.id, projectId: null },
      title: job.title,
      clientName,
      jobStatus: job.status,
    }));
  const projects = await listProjects(reader, { search, limit: search ? limit : RECENT_PROJECT_COUNT });

  return [
    ...(await listJobOptions(['in_progress', 'scheduled'])),
    ...projects.map(({ project, clientName }) => ({
      link: { jobId: null, projectId: project.id },
      title: project.name,
      clientName,
      jobStatus: null,
    })),
    ...(await listJobOptions(['draft'])),
    ...(await listJobOptions(['completed'])),
    ...(await listJobOptions(['cancelled'])),
  ].slice(0, limit);
}
