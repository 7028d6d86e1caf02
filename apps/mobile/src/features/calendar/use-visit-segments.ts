import { addDays } from '@trade-service/domain';
import type { LocalReader } from '../../database/local-schema.ts';
import { useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import type { QueryState } from '../../ui/states/query-view.tsx';
import { listVisits } from '../jobs/visit-queries.ts';
import type { DateRange } from './calendar-period.ts';
import { splitVisit, type VisitSegment } from './visit-segments.ts';

/** A visit lasts at most 25 hours, so it ends at most two dates after it starts. */
const LOOKBACK_DAY_COUNT = 2;

/** Returns the segments of the visits in `dateRange`, in time order, kept current. */
export function useVisitSegments(dateRange: DateRange): QueryState<VisitSegment[]> {
  const { timezone } = useBusiness();
  const query = useLiveQuery(loadVisitSegments, { ...dateRange, timezone });
  if (query.status !== 'success') return query;

  // The previous range's result stays while the next loads, and would show the new dates as free.
  const { firstDate, lastDate, segments } = query.data;
  const isCurrent = firstDate === dateRange.firstDate && lastDate === dateRange.lastDate;
  return isCurrent ? { status: 'success', data: segments } : { status: 'loading' };
}

/** Returns no segments while `query` is loading or has failed. */
export function getLoadedSegments(query: QueryState<VisitSegment[]>): VisitSegment[] {
  return query.status === 'success' ? query.data : [];
}

async function loadVisitSegments(
  reader: LocalReader,
  { firstDate, lastDate, timezone }: DateRange & { timezone: string },
): Promise<DateRange & { segments: VisitSegment[] }> {
  const visits = await listVisits(reader, { firstDate: addDays(firstDate, -LOOKBACK_DAY_COUNT), lastDate, timezone });
  const segments = visits
    .flatMap((summary) => splitVisit(summary, timezone))
    .filter(({ date }) => date >= firstDate && date <= lastDate);
  return { firstDate, lastDate, segments };
}
