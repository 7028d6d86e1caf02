import { z } from 'zod';
import { documentContentSchema, type DocumentContent } from '../documents/document-content.ts';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import { shortTextSchema } from '../fields/text.ts';
import { dateSchema, instantSchema } from '../time/time-schemas.ts';
import type { Recurrence } from './expand-recurrence.ts';
import { scheduleTypeSchema, type Schedule } from './schedule.ts';

/** A job's notes are private, unlike those of a quote or an invoice. A recurring job's items are those of one visit. */
export const jobFieldsSchema = documentContentSchema.extend({
  title: shortTextSchema.min(1, 'Say what the job is.'),
  /** How a recurring job is invoiced. */
  billing: z.enum(['per_visit', 'monthly']),
  projectId: idSchema.nullable(),
});

export const jobSchema = jobFieldsSchema.extend({
  id: idSchema,
  quoteId: idSchema.nullable(),
  /** The lead that the job was booked from, directly or through its quote. */
  leadId: idSchema.nullable(),
  status: z.enum(['draft', 'scheduled', 'in_progress', 'completed', 'cancelled']),
  scheduleType: scheduleTypeSchema,
  rrule: z.string().nullable(),
  dates: z.array(dateSchema),
  startAt: instantSchema.nullable(),
  endAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Job = z.infer<typeof jobSchema>;

export function buildDraftJob(
  id: string,
  content: DocumentContent & Partial<Pick<Job, 'billing' | 'projectId'>>,
  createdAt: string,
): Job {
  return {
    ...jobFieldsSchema.parse({ billing: 'per_visit', projectId: null, ...content }),
    id,
    quoteId: null,
    leadId: null,
    status: 'draft',
    scheduleType: 'oneoff',
    rrule: null,
    dates: [],
    startAt: null,
    endAt: null,
    createdAt,
  };
}

/** Returns null for a job that needs scheduling. */
export function getJobSchedule({ status, scheduleType, rrule, dates, startAt, endAt }: Job): Schedule | null {
  return status === 'draft' || startAt === null || endAt === null
    ? null
    : { scheduleType, rrule, dates, startAt, endAt };
}

/** Returns null unless the job or schedule is recurring. */
export function getRecurrence({ rrule, startAt }: Pick<Job, 'rrule' | 'startAt'>, timezone: string): Recurrence | null {
  return rrule === null || startAt === null ? null : { rrule, startAt, timezone };
}

export function isJobOpen({ status }: Job): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

export function assertJobOpen(job: Job): void {
  if (!isJobOpen(job)) throw new DomainError('job_closed', `Job ${job.id} has status ${job.status}`);
}

export function assertJobNotCancelled({ id, status }: Job): void {
  if (status === 'cancelled') throw new DomainError('job_closed', `Job ${id} has status cancelled`);
}
