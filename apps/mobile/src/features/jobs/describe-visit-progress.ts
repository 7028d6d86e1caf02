import { formatDate, formatTime, getLocalDate, type Visit } from '@trade-service/domain';

type VisitTimes = Pick<Visit, 'startAt' | 'endAt' | 'startedAt' | 'completedAt'>;

export function describeVisitProgress(
  { startAt, endAt, startedAt, completedAt }: VisitTimes,
  timezone: string,
): string {
  /** Gives the date of an `instant` that is not on the visit's date, where a time would be read as on that date. */
  function formatInstant(instant: string): string {
    const date = getLocalDate(instant, timezone);
    return date === getLocalDate(startAt, timezone) ? formatTime(instant, timezone) : formatDate(date, 'short');
  }

  if (completedAt) return `Completed ${formatInstant(completedAt)}`;
  return startedAt ? `Started ${formatInstant(startedAt)}` : `Until ${formatTime(endAt, timezone)}`;
}
