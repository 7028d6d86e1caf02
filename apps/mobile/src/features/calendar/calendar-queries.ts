import { addDays } from '@trade-service/domain';
import type { LocalReader } from '../../database/local-schema.ts';
import { listVisits } from '../jobs/visit-queries.ts';
import type { DateRange } from './calendar-period.ts';
import { splitVisit, type VisitSegment } from './visit-segments.ts';

/** A visit lasts at most 25 hours, so it ends at most two dates after it starts. */
const LOOKBACK_DAY_COUNT = 2;

export async function loadVisitSegments(
  reader: LocalReader,
  { firstDate, lastDate, timezone }: DateRange & { timezone: string },
): Promise<DateRange & { segments: VisitSegment[] }> {
  const visits = await listVisits(reader, { firstDate: addDays(firstDate, -LOOKBACK_DAY_COUNT), lastDate, timezone });
  const segments = visits
    .flatMap((summary) => splitVisit(summary, timezone))
    .filter(({ date }) => date >= firstDate && date <= lastDate);
  return { firstDate, lastDate, segments };
}
