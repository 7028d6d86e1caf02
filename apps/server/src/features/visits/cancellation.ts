import { formatDayAndTime, getLocalDate, isAfterSeriesEnd, isVisitUpcoming } from '@trade-service/domain';
import { compact, sortBy } from 'es-toolkit';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { VisitKey, VisitView } from './visit-view.ts';

/** What the message and the page say about a skipped visit. */
export interface Cancellation {
  /** `booking` if the whole job was cancelled. */
  noun: 'visit' | 'booking';
  /** True if the visit was cancelled with the rest of its series, whose earlier visits stay. */
  isSeriesEnded: boolean;
  /** One or two sentences about the job's other visits, or null if there is nothing to say. */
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
    return {
      noun: 'booking',
      isSeriesEnded: false,
      outlook: hadLaterVisit ? 'The later visits are cancelled too.' : null,
    };
  }

  const now = clock.now();
  const remainingVisits = visits.filter((candidate) => isVisitUpcoming(candidate) && candidate.startAt > now);
  const [nextVisit] = remainingVisits;
  const isSeriesEnded =
    isAfterSeriesEnd({ job, visit }, { today: getLocalDate(now, timezone), timezone }) &&
    remainingVisits.every(({ startAt }) => startAt < visit.startAt);
  const adjective = isSeriesEnded && remainingVisits.length === 1 ? 'last' : 'next';
  const sentences = compact([
    isSeriesEnded && 'Your regular visits are ending, so no later ones are booked.',
    nextVisit && `Your ${adjective} visit is ${formatDayAndTime(nextVisit.startAt, timezone)}.`,
  ]);
  return { noun: 'visit', isSeriesEnded, outlook: sentences.length > 0 ? sentences.join(' ') : null };
}
