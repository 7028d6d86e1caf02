import {
  addDays,
  countDaysBetween,
  getLocalDate,
  isVisitMovable,
  moveStart,
  toInstant,
  type TimeRange,
} from '@trade-service/domain';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import type { DragOrigin, DropOffset } from './drag-geometry.ts';
import { getMinuteOfDay, MINUTES_PER_DAY, toLocalTime } from './minute-of-day.ts';
import type { VisitSegment } from './visit-segments.ts';

/** Returns `times` shifted by `offset` on the wall clock, with the same duration. */
export function shiftTimes(times: TimeRange, { dayCount, minuteCount }: DropOffset, timezone: string): TimeRange {
  const shiftedMinute = getMinuteOfDay(times.startAt, timezone) + minuteCount;
  const carriedDayCount = Math.floor(shiftedMinute / MINUTES_PER_DAY);
  const date = addDays(getLocalDate(times.startAt, timezone), dayCount + carriedDayCount);
  const startAt = toInstant(date, toLocalTime(shiftedMinute - carriedDayCount * MINUTES_PER_DAY), timezone);
  return moveStart(times, startAt);
}

export function getDragOrigin({ summary, date }: VisitSegment, dates: string[], timezone: string): DragOrigin {
  const { startAt } = summary.visit;
  const elapsedDayCount = countDaysBetween(getLocalDate(startAt, timezone), date);
  return {
    columnIndex: dates.indexOf(date),
    startMinute: getMinuteOfDay(startAt, timezone) - elapsedDayCount * MINUTES_PER_DAY,
  };
}

/** Returns the visits that are moved with a day: the unfinished ones that start on it. */
export function listMovableVisits(segments: VisitSegment[]): VisitSummary[] {
  return segments
    .filter(({ summary, isContinuation }) => !isContinuation && isVisitMovable(summary.visit))
    .map(({ summary }) => summary);
}
