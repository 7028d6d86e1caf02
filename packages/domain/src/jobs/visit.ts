import { z } from 'zod';
import { documentContentSchema } from '../documents/document-content.ts';
import { idSchema } from '../fields/id.ts';
import { dateSchema, instantSchema } from '../time/time-schemas.ts';

export const visitSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  /** The date of the schedule that this visit fills, wherever it has been moved. Null on an added visit. */
  occurrenceDate: dateSchema.nullable(),
  startAt: instantSchema,
  endAt: instantSchema,
  /** True once it has been moved by itself, after which editing the schedule leaves it alone. */
  isException: z.boolean(),
  state: z.enum(['planned', 'on_way', 'started', 'done', 'skipped']),
  startedAt: instantSchema.nullable(),
  completedAt: instantSchema.nullable(),
  bookingStatus: z.enum(['unconfirmed', 'sent', 'accepted', 'reschedule_requested']),
  /** The start that the client asked for. */
  requestedTime: instantSchema.nullable(),
  /** On a skipped visit, true until the client is told or the owner chooses not to tell them. */
  hasSkipReminder: z.boolean(),
  publicToken: z.string().nullable(),
  /** The invoice that bills it. Voiding or deleting that invoice clears this. */
  invoiceId: idSchema.nullable(),
  /** What a done visit of a series is billed at, once the job's prices have changed. Null follows the job. */
  frozenPricing: documentContentSchema.pick({ items: true, taxMode: true }).nullable(),
});
export type Visit = z.infer<typeof visitSchema>;

/** Names a visit, with enough of it to recreate it if another phone's schedule edit has removed it. */
export const visitReferenceSchema = visitSchema.pick({
  id: true,
  jobId: true,
  occurrenceDate: true,
  startAt: true,
  endAt: true,
});
export type VisitReference = z.infer<typeof visitReferenceSchema>;

export const UNFINISHED_STATES: Visit['state'][] = ['planned', 'on_way', 'started'];

export function toVisitReference({ id, jobId, occurrenceDate, startAt, endAt }: VisitReference): VisitReference {
  return { id, jobId, occurrenceDate, startAt, endAt };
}

export function buildPlannedVisit(reference: VisitReference): Visit {
  return {
    ...toVisitReference(reference),
    isException: false,
    state: 'planned',
    startedAt: null,
    completedAt: null,
    bookingStatus: 'unconfirmed',
    requestedTime: null,
    hasSkipReminder: false,
    publicToken: null,
    invoiceId: null,
    frozenPricing: null,
  };
}

export function isVisitMovable({ state }: Visit): boolean {
  return UNFINISHED_STATES.includes(state);
}

/** True until work on the visit starts, while the client can still answer its booking. */
export function isVisitUpcoming({ state }: Visit): boolean {
  return state === 'planned' || state === 'on_way';
}
