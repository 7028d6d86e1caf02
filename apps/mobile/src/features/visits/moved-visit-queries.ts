import { addDays } from '@trade-service/domain';
import type { LocalReader } from '../../database/local-schema.ts';
import { listVisits, type VisitSummary } from '../jobs/visit-queries.ts';

export const LOOKAHEAD_DAY_COUNT = 28;

/** Returns the moved visits of the next four weeks whose clients have been neither sent nor marked with the new time. */
export async function listUnannouncedMoves(
  reader: LocalReader,
  { today, timezone }: { today: string; timezone: string },
): Promise<VisitSummary[]> {
  const summaries = await listVisits(reader, {
    firstDate: today,
    lastDate: addDays(today, LOOKAHEAD_DAY_COUNT),
    timezone,
    states: ['planned'],
    isMoved: true,
  });
  return summaries.filter(({ visit }) => visit.bookingStatus === 'unconfirmed');
}
