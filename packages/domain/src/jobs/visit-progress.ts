import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';
import type { Store } from '../store/store.ts';
import type { Job, Visit } from './job.ts';

export const visitInputSchema = z.object({ visitId: idSchema });
type VisitInput = z.infer<typeof visitInputSchema>;

export async function startVisit({ store, createdAt }: MutationContext, { visitId }: VisitInput): Promise<void> {
  const visit = await store.get('visits', visitId);
  if (visit.state === 'started' || visit.state === 'done') return;
  await updateProgress(store, visit, { state: 'started', startedAt: createdAt });
}

export async function completeVisit({ store, createdAt }: MutationContext, { visitId }: VisitInput): Promise<void> {
  const visit = await store.get('visits', visitId);
  if (visit.state === 'done') return;
  await updateProgress(store, visit, { state: 'done', completedAt: createdAt });
}

/** Undoes `completeVisit`. */
export async function reopenVisit({ store }: MutationContext, { visitId }: VisitInput): Promise<void> {
  const visit = await store.get('visits', visitId);
  if (visit.state !== 'done') return;
  await updateProgress(store, visit, { state: visit.startedAt ? 'started' : 'planned', completedAt: null });
}

async function updateProgress(store: Store, { id, jobId }: Visit, changes: Partial<Visit>): Promise<void> {
  const job = await store.get('jobs', jobId);
  if (job.status === 'cancelled') throw new DomainError('job_closed', `Job ${jobId} has status cancelled`);
  await store.update('visits', id, changes);
  await store.update('jobs', jobId, { status: getJobStatus(await store.list('visits', 'jobId', jobId)) });
}

function getJobStatus(visits: Visit[]): Job['status'] {
  const states = visits.map((visit) => visit.state).filter((state) => state !== 'skipped');
  if (states.every((state) => state === 'done')) return 'completed';
  return states.every((state) => state === 'planned') ? 'scheduled' : 'in_progress';
}
