import { useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import type { QueryState } from '../../ui/states/query-view.tsx';
import type { DateRange } from './calendar-period.ts';
import { loadVisitSegments } from './calendar-queries.ts';
import type { VisitSegment } from './visit-segments.ts';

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
