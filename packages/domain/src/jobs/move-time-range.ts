import { addMinutes, countMinutesBetween, getLocalTime, toInstant } from '../time/local-time.ts';
import type { TimeRange } from './schedule.ts';

/** Returns a range that starts at `startAt` and lasts as long as `times`. */
export function moveStart(times: TimeRange, startAt: string): TimeRange {
  return { startAt, endAt: addMinutes(startAt, countMinutesBetween(times.startAt, times.endAt)) };
}

/** Returns a range on `date` with the local start time and the duration of `times`. */
export function moveToDate(times: TimeRange, date: string, timezone: string): TimeRange {
  return moveStart(times, toInstant(date, getLocalTime(times.startAt, timezone), timezone));
}
