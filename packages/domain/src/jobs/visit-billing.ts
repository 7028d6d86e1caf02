import { sortBy } from 'es-toolkit/array';
import { DomainError } from '../errors/domain-error.ts';
import type { Store } from '../store/store.ts';
import type { Job } from './job.ts';
import type { Visit } from './visit.ts';

export interface JobVisit {
  job: Job;
  visit: Visit;
}

export function getVisitPricing({ job, visit }: JobVisit): Pick<Job, 'items' | 'taxMode'> {
  return visit.frozenPricing ?? job;
}

/** Keeps a series' done visits at the prices of `job`. Call it before those change. A job with no items has none to keep. */
export async function freezeVisitPricing(store: Store, { id, scheduleType, items, taxMode }: Job): Promise<void> {
  if (scheduleType !== 'recurring' || items.length === 0) return;
  for (const visit of await store.list('visits', 'jobId', id)) {
    if (visit.state === 'done' && visit.frozenPricing === null) {
      await store.update('visits', visit.id, { frozenPricing: { items, taxMode } });
    }
  }
}

/**
 * Returns the visits that a new invoice for the series `job` bills, in time order: its done visits in the tax mode of the
 * earliest, or else the started or next visit.
 */
export function selectVisitsToBill(job: Job, visits: Visit[]): Visit[] {
  const unbilledVisits = sortBy(
    visits.filter(({ state, invoiceId }) => invoiceId === null && state !== 'skipped'),
    ['startAt'],
  );
  const doneVisits = unbilledVisits.filter(({ state }) => state === 'done');
  const taxModes = doneVisits.map((visit) => getVisitPricing({ job, visit }).taxMode);
  if (doneVisits.length > 0) return doneVisits.filter((_visit, index) => taxModes[index] === taxModes[0]);
  const currentVisit = unbilledVisits.find(({ state }) => state !== 'planned') ?? unbilledVisits[0];
  return currentVisit ? [currentVisit] : [];
}

/** Puts visits on an invoice, and refuses one that is on another already. One that a schedule edit removed is ignored. */
export async function linkVisits(store: Store, invoiceId: string, visitIds: string[]): Promise<void> {
  for (const visitId of visitIds) {
    const visit = await store.find('visits', visitId);
    if (!visit) continue;
    if (visit.invoiceId !== null)
      throw new DomainError('visit_already_billed', `Visit ${visitId} has invoiceId ${visit.invoiceId}`);
    await store.update('visits', visitId, { invoiceId });
  }
}

/** Makes the visits of a void or deleted invoice billable again. */
export async function unlinkVisits(store: Store, invoiceId: string): Promise<void> {
  for (const { id } of await store.list('visits', 'invoiceId', invoiceId))
    await store.update('visits', id, { invoiceId: null });
}
