import { formatDate, formatTime, getLocalDate } from '@trade-service/domain';

export function formatReportTime(instant: string, timezone: string): string {
  return `${formatDate(getLocalDate(instant, timezone), 'full')}, ${formatTime(instant, timezone)}`;
}
