import { addDays } from '@trade-service/domain';
import type { LocalReader } from '../../database/local-schema.ts';
import { listVisits, type VisitSummary } from '../jobs/visit-queries.ts';
import { LOOKAHEAD_DAY_COUNT } from './moved-visit-queries.ts';

/** Returns the skipped visits of the next four weeks whose clients the owner has yet to tell. */
export async function listUnannouncedSkips(
  reader: LocalReader,
  { today, timezone }: { today: string; timezone: string },
): Promise<VisitSummary[]> {
  const summaries = await listVisits(reader, {
    firstDate: today,
    lastDate: addDays(today, LOOKAHEAD_DAY_COUNT),
    timezone,
    states: ['skipped'],
  });
  return summaries.filter(({ visit }) => visit.hasSkipReminder);
}
