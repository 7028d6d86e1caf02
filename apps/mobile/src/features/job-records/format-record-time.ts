import { formatDate, formatDayAndTime, formatTime, getLocalDate } from '@trade-service/domain';

/** Formats an instant as "Tue 12 Jan, 9:00 am", or as "12 Jan 2026, 9:00 am" if it is not in the year of `today`. */
export function formatRecordTime(instant: string, today: string, timezone: string): string {
  const date = getLocalDate(instant, timezone);
  if (date.slice(0, 4) === today.slice(0, 4)) return formatDayAndTime(instant, timezone);
  return `${formatDate(date, 'full')}, ${formatTime(instant, timezone)}`;
}
