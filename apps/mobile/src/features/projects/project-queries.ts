import {
  calculateProjectMargin,
  type Client,
  type Job,
  type JobMargin,
  type Margin,
  type Project,
} from '@trade-service/domain';
import { sortBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import { findBusiness } from '../../database/find-business.ts';
import { parseJsonText, type JsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { buildSearchCondition } from '../../database/search-condition.ts';
import { findRow, listRows } from '../../database/synced-rows.ts';
import type { DocumentListOptions } from '../documents/document-queries.ts';
import { listJobMargins } from '../margins/margin-queries.ts';

export interface ProjectSummary {
  project: Project;
  clientName: string;
  jobStatuses: Job['status'][];
}

const jobStatusesJson = sql<JsonText<Job['status'][]>>`(
  select json_group_array(status) from ${sql.table('jobs')} where projectId = projects.id
)`;

/** Returns projects, the newest first. */
export async function listProjects(
  reader: LocalReader,
  { clientId, search, limit }: DocumentListOptions,
): Promise<ProjectSummary[]> {
  let query = reader
    .selectFrom('projects')
    .innerJoin('clients', 'clients.id', 'projects.clientId')
    .select(['projects.data', 'clients.name as clientName', jobStatusesJson.as('jobStatuses')])
    .orderBy('projects.createdAt', 'desc')
    .limit(limit);
  if (clientId) query = query.where('clientId', '=', clientId);
  if (search) query = query.where(await buildSearchCondition(reader, 'projects', search));

  return (await query.execute()).map(({ data, clientName, jobStatuses }) => ({
    project: parseJsonText(data),
    clientName,
    jobStatuses: parseJsonText(jobStatuses),
  }));
}

export interface ProjectDetail {
  project: Project;
  client: Client;
  /** One for each job, in the order of their start. Jobs that need scheduling come last. */
  jobMargins: JobMargin[];
  margin: Margin;
}

export async function findProjectDetail(
  reader: LocalReader,
  { projectId }: { projectId: string },
): Promise<ProjectDetail | null> {
  const project = await findRow(reader, 'projects', projectId);
  const client = await findRow(reader, 'clients', project?.clientId ?? null);
  const business = await findBusiness(reader);
  if (!project || !client || !business) return null;

  const jobRows = await reader.selectFrom('jobs').select('id').where('projectId', '=', projectId).execute();
  const jobIds = jobRows.map(({ id }) => id);
  const jobMargins = sortBy(await listJobMargins(reader, jobIds, business), [
    ({ job }) => Number(job.startAt === null),
    ({ job }) => job.startAt ?? job.createdAt,
  ]);
  const projectExpenses = await listRows(reader, 'expenses', 'projectId', projectId);
  const margin = calculateProjectMargin(jobMargins, projectExpenses);
  return { project, client, jobMargins, margin };
}

/** Returns the client's jobs that are in no project and are not cancelled, the newest first. */
export async function listLinkableJobs(
  reader: LocalReader,
  { clientId, limit }: { clientId: string; limit: number },
): Promise<Job[]> {
  const rows = await reader
    .selectFrom('jobs')
    .select('data')
    .where('clientId', '=', clientId)
    // The unary plus keeps SQLite on the clientId index; nearly every job has a null projectId.
    .where(sql`+projectId`, 'is', null)
    .where('status', '!=', 'cancelled')
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ data }) => parseJsonText(data));
}

export async function listClientProjects(reader: LocalReader, { clientId }: { clientId: string }): Promise<Project[]> {
  return sortBy(await listRows(reader, 'projects', 'clientId', clientId), ['createdAt']).reverse();
}

export function findProject(reader: LocalReader, { projectId }: { projectId: string | null }): Promise<Project | null> {
  return findRow(reader, 'projects', projectId);
}
