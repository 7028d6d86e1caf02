import type { JobNote, JobPhoto } from '@trade-service/domain';
import { sql } from 'kysely';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';

export interface JobNoteSummary {
  note: JobNote;
  jobTitle: string;
}

export type NoteScope = { jobId: string } | { projectId: string };

/** Returns the notes of a job, or of all the jobs of a project, the newest first. */
export async function listJobNotes(
  reader: LocalReader,
  { scope, limit }: { scope: NoteScope; limit: number },
): Promise<JobNoteSummary[]> {
  const query = reader
    .selectFrom('jobs')
    .innerJoin('jobNotes', 'jobNotes.jobId', 'jobs.id')
    .select(['jobNotes.data', sql<string>`jobs.data ->> 'title'`.as('jobTitle')])
    .orderBy('jobNotes.createdAt', 'desc')
    .limit(limit);
  const scopedQuery =
    'jobId' in scope ? query.where('jobs.id', '=', scope.jobId) : query.where('jobs.projectId', '=', scope.projectId);
  return (await scopedQuery.execute()).map(({ data, jobTitle }) => ({ note: parseJsonText(data), jobTitle }));
}

/** Returns a job's photos, the newest first. */
export async function listJobPhotos(reader: LocalReader, { jobId }: { jobId: string }): Promise<JobPhoto[]> {
  const rows = await reader
    .selectFrom('jobPhotos')
    .select('data')
    .where('jobId', '=', jobId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(({ data }) => parseJsonText(data));
}
