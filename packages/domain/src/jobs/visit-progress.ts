import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { findDraft } from '../invoices/find-draft.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { cancelVisit } from './cancelled-visits.ts';
import { refreshJobStatus } from './job-status.ts';
import { isVisitMovable, visitReferenceSchema, type Visit } from './visit.ts';
import { getOrRecreateVisit, updateVisit } from './write-visit.ts';

export const visitInputSchema = z.object({ visit: visitReferenceSchema });
type VisitInput = z.infer<typeof visitInputSchema>;

export async function startVisit(context: MutationContext, input: VisitInput): Promise<void> {
  const visit = await getOrRecreateVisit(context, input.visit);
  if (visit.state === 'started' || visit.state === 'done') return;
  await updateProgress(context, visit, { state: 'started', startedAt: context.createdAt });
}

export async function completeVisit(context: MutationContext, input: VisitInput): Promise<void> {
  const visit = await getOrRecreateVisit(context, input.visit);
  if (visit.state === 'done') return;
  await updateProgress(context, visit, { state: 'done', completedAt: context.createdAt });
}

export async function skipVisit(context: MutationContext, input: VisitInput): Promise<void> {
  const visit = await getOrRecreateVisit(context, input.visit);
  if (visit.state === 'done') throw new DomainError('visit_finished', `Visit ${visit.id} has state done`);
  await assertNotOnSeriesDraft(context, visit);
  await cancelVisit(context, visit);
  await refreshJobStatus(context, visit.jobId);
}

/** Undoes `completeVisit` or `skipVisit`. */
export async function reopenVisit(context: MutationContext, input: VisitInput): Promise<void> {
  const visit = await getOrRecreateVisit(context, input.visit);
  const changes: Partial<Visit> = {
    state: visit.startedAt ? 'started' : 'planned',
    completedAt: null,
    frozenPricing: null,
  };
  await updateProgress(context, visit, isVisitMovable(visit) ? {} : changes);
}

/** A series' draft has lines for each of its visits, and would still charge for a skipped one. */
async function assertNotOnSeriesDraft({ store }: MutationContext, { id, jobId, invoiceId }: Visit): Promise<void> {
  if (!(await findDraft(store, invoiceId))) return;
  const { scheduleType } = await store.get('jobs', jobId);
  if (scheduleType === 'recurring') {
    throw new DomainError('visit_on_draft', `Visit ${id} is on draft invoice ${invoiceId}`);
  }
}

async function updateProgress(context: MutationContext, visit: Visit, changes: Partial<Visit>): Promise<void> {
  await updateVisit(context, visit, changes);
  await refreshJobStatus(context, visit.jobId);
}
