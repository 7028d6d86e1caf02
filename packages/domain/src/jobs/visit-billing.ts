import { uniq } from 'es-toolkit/array';
import type { DocumentContent } from '../documents/document-content.ts';
import { DomainError } from '../errors/domain-error.ts';
import type { Store } from '../store/store.ts';
import { formatDate } from '../time/format-time.ts';
import { getLocalDate } from '../time/local-time.ts';
import type { Job } from './job.ts';
import type { Visit } from './visit.ts';

export interface JobVisit {
  job: Job;
  visit: Visit;
}

/**
 * Returns an invoice's content for visits of recurring jobs: each visit's items, under its date.
 * The visits are in time order, and share a client and a tax mode.
 */
export function buildVisitInvoiceContent(jobVisits: [JobVisit, ...JobVisit[]], timezone: string): DocumentContent {
  const { job: firstJob } = jobVisits[0];
  const titles = uniq(jobVisits.map(({ job }) => job.title));
  const hasOneLocation = jobVisits.every(({ job }) => job.locationId === firstJob.locationId);
  return {
    clientId: firstJob.clientId,
    locationId: hasOneLocation ? firstJob.locationId : null,
    title: titles.length === 1 ? firstJob.title : 'Regular services',
    items: jobVisits.flatMap(({ job, visit }) => {
      const day = formatDate(getLocalDate(visit.startAt, timezone), 'day');
      return job.items.map((item) => ({ ...item, description: `${day}: ${item.description}` }));
    }),
    taxMode: firstJob.taxMode,
    notes: '',
  };
}

/** Puts visits on an invoice, and refuses one that is on another already. */
export async function linkVisits(store: Store, invoiceId: string, visitIds: string[]): Promise<void> {
  for (const visitId of visitIds) {
    const visit = await store.get('visits', visitId);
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
