import type { QueryState } from '../../ui/states/query-view.tsx';
import type { VisitSegment } from './visit-segments.ts';

/** What the day, week and month views are given. */
export interface CalendarViewProps {
  selectedDate: string;
  /** The dates of the view's whole weeks. */
  dates: string[];
  /** The segments on `dates`. */
  query: QueryState<VisitSegment[]>;
  onSelect: (date: string) => void;
}
