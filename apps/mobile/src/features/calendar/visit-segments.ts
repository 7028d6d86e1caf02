import { MINUTES_PER_DAY } from '@trade-service/domain';
import type { TimeRange } from '@trade-service/domain';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { listDates } from './calendar-period.ts';
import { getWallClock } from './wall-clock.ts';

/** The part of a time range that falls on one local date. Its minutes are wall-clock minutes of that date. */
export interface DaySegment {
  date: string;
  startMinute: number;
  endMinute: number;
  /** True if the range started on an earlier date. */
  isContinuation: boolean;
}

export interface VisitSegment extends DaySegment {
  key: string;
  summary: VisitSummary;
}

export function splitVisit(summary: VisitSummary, timezone: string): VisitSegment[] {
  const { visit } = summary;
  return splitByDate(visit, timezone).map((segment) => ({ ...segment, key: `${visit.id}/${segment.date}`, summary }));
}

/** Returns one segment for each local date that the time range occupies. */
export function splitByDate({ startAt, endAt }: TimeRange, timezone: string): DaySegment[] {
  const { date: firstDate, minuteOfDay: startMinute } = getWallClock(startAt, timezone);
  const { date: lastDate, minuteOfDay: endMinute } = getWallClock(endAt, timezone);
  return listDates({ firstDate, lastDate })
    .map((date) => ({
      date,
      startMinute: date === firstDate ? startMinute : 0,
      endMinute: date === lastDate ? endMinute : MINUTES_PER_DAY,
      isContinuation: date !== firstDate,
    }))
    .filter((segment) => segment.endMinute > 0);
}

export function filterByDate(segments: VisitSegment[], date: string): VisitSegment[] {
  return segments.filter((segment) => segment.date === date);
}
