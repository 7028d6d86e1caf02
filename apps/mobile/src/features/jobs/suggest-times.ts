import { addDays, addMinutes, getLocalDate, getLocalTime, toInstant, type TimeRange } from '@trade-service/domain';

export const SUGGESTED_DURATION_MINUTES = 60;
const FIRST_HOUR = 8;
const LAST_HOUR = 17;

/** Suggests an hour on `date` at `time`. What is not given comes from the next whole hour of the working day. */
export function suggestTimes({
  now,
  date,
  time,
  timezone,
}: {
  now: string;
  date?: string;
  time?: string;
  timezone: string;
}): TimeRange {
  const today = getLocalDate(now, timezone);
  const nextHour = Number(getLocalTime(now, timezone).slice(0, 2)) + 1;
  const startDate = date ?? (nextHour > LAST_HOUR ? addDays(today, 1) : today);
  const startHour = startDate === today ? Math.min(Math.max(nextHour, FIRST_HOUR), 23) : FIRST_HOUR;

  const startAt = toInstant(startDate, time ?? `${String(startHour).padStart(2, '0')}:00`, timezone);
  return { startAt, endAt: addMinutes(startAt, SUGGESTED_DURATION_MINUTES) };
}
