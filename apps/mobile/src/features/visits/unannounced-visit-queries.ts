import { addDays, type DateOptions } from '@trade-service/domain';
import type { LocalReader } from '../../database/local-schema.ts';
import { listVisits, type VisitListOptions, type VisitSummary } from '../jobs/visit-queries.ts';

const LOOKAHEAD_DAY_COUNT = 28;

/** Returns the moved visits of the next four weeks whose clients have been neither sent nor marked with the new time. */
export async function listUnannouncedMoves(reader: LocalReader, options: DateOptions): Promise<VisitSummary[]> {
  const summaries = await listVisits(reader, { ...getLookaheadRange(options), states: ['planned'], isMoved: true });
  return summaries.filter(({ visit }) => visit.bookingStatus === 'unconfirmed');
}

/** Returns the skipped visits of the next four weeks that have `hasSkipReminder`. */
export async function listUnannouncedSkips(reader: LocalReader, options: DateOptions): Promise<VisitSummary[]> {
  const summaries = await listVisits(reader, { ...getLookaheadRange(options), states: ['skipped'] });
  return summaries.filter(({ visit }) => visit.hasSkipReminder);
}

function getLookaheadRange({ today, timezone }: DateOptions): VisitListOptions {
  return { firstDate: today, lastDate: addDays(today, LOOKAHEAD_DAY_COUNT), timezone };
}
