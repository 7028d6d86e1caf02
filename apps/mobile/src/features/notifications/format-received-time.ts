import { countDaysBetween, formatDate, formatRelativeDate, formatTime, getLocalDate } from '@trade-service/domain';

const MAX_RELATIVE_DAY_COUNT = 6;

/** Formats an instant as "Today, 9:00 am", "Yesterday, 9:00 am", "3 days ago" or "5 Jan 2027". */
export function formatReceivedTime(instant: string, today: string, timezone: string): string {
  const date = getLocalDate(instant, timezone);
  const dayCount = countDaysBetween(date, today);
  if (dayCount > MAX_RELATIVE_DAY_COUNT) return formatDate(date, 'full');
  const day = formatRelativeDate(date, today);
  return dayCount > 1 ? day : `${day}, ${formatTime(instant, timezone)}`;
}
