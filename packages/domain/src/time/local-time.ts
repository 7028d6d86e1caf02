import { DateTime } from 'luxon';

/** The business's current date, and the time zone in which instants are compared with it. */
export interface DateOptions {
  today: string;
  timezone: string;
}

export const MINUTES_PER_DAY = 24 * 60;

const DAY_MS = 86_400_000;

/** Returns the calendar date of `instant` in `timezone`. */
export function getLocalDate(instant: string, timezone: string): string {
  return toZonedDateTime(instant, timezone).toFormat('yyyy-MM-dd');
}

/** Returns the wall-clock time of `instant` in `timezone`, as `HH:mm`. */
export function getLocalTime(instant: string, timezone: string): string {
  return toZonedDateTime(instant, timezone).toFormat('HH:mm');
}

/** Returns the instant of a wall-clock `time` (`HH:mm`). A skipped time moves forward; a repeated time is the first. */
export function toInstant(date: string, time: string, timezone: string): string {
  const candidates = DateTime.fromISO(`${date}T${time}`, { zone: timezone }).getPossibleOffsets();
  return new Date(Math.min(...candidates.map((candidate) => candidate.toMillis()))).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** A day that the resulting month lacks becomes its last day. */
export function addMonths(date: string, monthCount: number): string {
  return toZonedDateTime(date, 'utc').plus({ months: monthCount }).toFormat('yyyy-MM-dd');
}

export function addMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * 60_000).toISOString();
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function countMinutesBetween(startAt: string, endAt: string): number {
  return Math.round((Date.parse(endAt) - Date.parse(startAt)) / 60_000);
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -getWeekdayIndex(date));
}

/** Returns 0 for a Monday, through 6 for a Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

// luxon has built-in en-US names. Other locales call Intl, whose output differs between platforms.
export function toZonedDateTime(isoText: string, timezone: string): DateTime {
  return DateTime.fromMillis(Date.parse(isoText), { zone: timezone, locale: 'en-US' });
}
