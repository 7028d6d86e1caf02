import { z } from 'zod';
import { documentContentSchema, type DocumentContent } from '../documents/document-content.ts';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import { shortTextSchema } from '../fields/text.ts';
import { instantSchema } from '../time/time-schemas.ts';

/** A job's notes are private, unlike those of a quote or an invoice. */
export const jobFieldsSchema = documentContentSchema.extend({ title: shortTextSchema.min(1, 'Say what the job is.') });

export const jobSchema = jobFieldsSchema.extend({
  id: idSchema,
  quoteId: idSchema.nullable(),
  status: z.enum(['draft', 'scheduled', 'in_progress', 'completed', 'cancelled']),
  startAt: instantSchema.nullable(),
  endAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Job = z.infer<typeof jobSchema>;

export const scheduleSchema = z
  .object({ startAt: instantSchema, endAt: instantSchema })
  .refine(({ startAt, endAt }) => startAt < endAt, { path: ['endAt'], message: 'The finish must be after the start.' });
export type Schedule = z.infer<typeof scheduleSchema>;

export const visitSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  startAt: instantSchema,
  endAt: instantSchema,
  state: z.enum(['planned', 'started', 'done', 'skipped']),
  startedAt: instantSchema.nullable(),
  completedAt: instantSchema.nullable(),
});
export type Visit = z.infer<typeof visitSchema>;

export function buildDraftJob(id: string, content: DocumentContent, createdAt: string): Job {
  const fields = jobFieldsSchema.parse(content);
  return { ...fields, id, quoteId: null, status: 'draft', startAt: null, endAt: null, createdAt };
}

export function isJobOpen({ status }: Job): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

export function assertJobOpen(job: Job): void {
  if (!isJobOpen(job)) throw new DomainError('job_closed', `Job ${job.id} has status ${job.status}`);
}
