import {
  addDays,
  countDaysBetween,
  getLocalDate,
  isVisitMovable,
  MINUTES_PER_DAY,
  moveStart,
  toInstant,
  type TimeRange,
} from '@trade-service/domain';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import type { DropOffset } from './drag-geometry.ts';
import { getMinuteOfDay, toLocalTime } from './minute-of-day.ts';
import type { VisitSegment } from './visit-segments.ts';
import { getWallClock } from './wall-clock.ts';

/** Returns `times` shifted by `offset` on the wall clock, with the same duration. */
export function shiftTimes(times: TimeRange, { dayCount, minuteCount }: DropOffset, timezone: string): TimeRange {
  const shiftedMinute = getMinuteOfDay(times.startAt, timezone) + minuteCount;
  const carriedDayCount = Math.floor(shiftedMinute / MINUTES_PER_DAY);
  const date = addDays(getLocalDate(times.startAt, timezone), dayCount + carriedDayCount);
  const startAt = toInstant(date, toLocalTime(shiftedMinute - carriedDayCount * MINUTES_PER_DAY), timezone);
  return moveStart(times, startAt);
}

/** Returns the visit's start in minutes from midnight of the segment's date, which is negative for a continuation. */
export function getRelativeStartMinute({ summary, date }: VisitSegment, timezone: string): number {
  const start = getWallClock(summary.visit.startAt, timezone);
  return start.minuteOfDay - countDaysBetween(start.date, date) * MINUTES_PER_DAY;
}

/** Returns the visits that are moved with a day: the unfinished ones that start on it. */
export function listMovableVisits(segments: VisitSegment[]): VisitSummary[] {
  return segments
    .filter(({ summary, isContinuation }) => !isContinuation && isVisitMovable(summary.visit))
    .map(({ summary }) => summary);
}
