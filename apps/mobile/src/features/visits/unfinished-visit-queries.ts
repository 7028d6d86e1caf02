import { addDays, toInstant, UNFINISHED_STATES, type DateOptions } from '@trade-service/domain';
import type { LocalReader } from '../../database/local-schema.ts';
import { listVisits, type VisitSummary } from '../jobs/visit-queries.ts';

/** Returns the visits that start before today and are neither done nor skipped, oldest first. */
export function listUnfinishedVisits(
  reader: LocalReader,
  { today, timezone, limit }: DateOptions & { limit?: number },
): Promise<VisitSummary[]> {
  return listVisits(reader, {
    firstDate: null,
    lastDate: addDays(today, -1),
    timezone,
    states: UNFINISHED_STATES,
    limit,
  });
}

/** Counts the visits of `listUnfinishedVisits`, from an index alone. */
export async function countUnfinishedVisits(reader: LocalReader, { today, timezone }: DateOptions): Promise<number> {
  const { visitCount } = await reader
    .selectFrom('visits')
    .select(({ fn }) => fn.countAll<number>().as('visitCount'))
    .where('state', 'in', UNFINISHED_STATES)
    .where('startAt', '<', toInstant(today, '00:00', timezone))
    .executeTakeFirstOrThrow();
  return visitCount;
}
