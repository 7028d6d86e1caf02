import { countDaysBetween, toZonedDateTime } from './local-time.ts';

const datePatterns = {
  /** Tue 12 Jan */
  day: 'ccc d LLL',
  /** Tuesday 12 January */
  longDay: 'cccc d LLLL',
  /** 12 Jan */
  short: 'd LLL',
  /** 12 Jan 2027 */
  full: 'd LLL yyyy',
  month: 'LLLL',
  shortMonth: 'LLL',
  monthAndYear: 'LLLL yyyy',
  weekday: 'ccc',
  weekdayInitial: 'ccccc',
  dayOfMonth: 'd',
};

export function formatDate(date: string, style: keyof typeof datePatterns): string {
  return toZonedDateTime(date, 'utc').toFormat(datePatterns[style]);
}

/** Formats an instant as "9:00 am". */
export function formatTime(instant: string, timezone: string): string {
  return toZonedDateTime(instant, timezone).toFormat('h:mm a').toLowerCase();
}

export function formatTimeRange({ startAt, endAt }: { startAt: string; endAt: string }, timezone: string): string {
  return `${formatTime(startAt, timezone)} – ${formatTime(endAt, timezone)}`;
}

/** Formats an instant as "Tue 12 Jan, 9:00 am". */
export function formatDayAndTime(instant: string, timezone: string): string {
  return `${toZonedDateTime(instant, timezone).toFormat(datePatterns.day)}, ${formatTime(instant, timezone)}`;
}

/** Formats a date as "Today", "Tomorrow", "In 7 days" or "3 days ago". */
export function formatRelativeDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return dayCount > 0 ? `In ${dayCount} days` : `${-dayCount} days ago`;
}
