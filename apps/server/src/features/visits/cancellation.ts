import { formatDayAndTime, isVisitUpcoming } from '@trade-service/domain';
import { sortBy } from 'es-toolkit';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { VisitKey, VisitView } from './visit-view.ts';

/** What the message and the page say about a skipped visit. */
export interface Cancellation {
  /** `booking` if the whole job was cancelled. */
  noun: 'visit' | 'booking';
  /** A sentence about the job's other visits, or null if there is nothing to say. */
  outlook: string | null;
}

export async function loadCancellation(
  { database, clock }: Dependencies,
  { businessId }: VisitKey,
  { visit, timezone }: VisitView,
): Promise<Cancellation> {
  const store = createPostgresReader(database, businessId);
  const job = await store.get('jobs', visit.jobId);
  const visits = sortBy(await store.list('visits', 'jobId', job.id), ['startAt']);
  if (job.status === 'cancelled') {
    const hadLaterVisit = visits.some(({ startAt }) => startAt > visit.startAt);
    return { noun: 'booking', outlook: hadLaterVisit ? 'The later visits are cancelled too.' : null };
  }

  const now = clock.now();
  const nextVisit = visits.find((candidate) => isVisitUpcoming(candidate) && candidate.startAt > now);
  const outlook = nextVisit ? `Your next visit is ${formatDayAndTime(nextVisit.startAt, timezone)}.` : null;
  return { noun: 'visit', outlook };
}
