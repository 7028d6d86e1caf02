import { getWallClock } from './wall-clock.ts';

/** Returns the wall-clock time of `instant` in minutes, so 9:00 am is 540 even on a day of 23 or 25 hours. */
export function getMinuteOfDay(instant: string, timezone: string): number {
  return getWallClock(instant, timezone).minuteOfDay;
}

/** Returns `minuteOfDay` as `HH:mm`. */
export function toLocalTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Formats 780 as "1 pm" and 810 as "1:30 pm". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minuteText = minuteOfDay % 60 === 0 ? '' : toLocalTime(minuteOfDay).slice(2);
  return `${hour % 12 || 12}${minuteText} ${hour < 12 ? 'am' : 'pm'}`;
}
