import { countDaysBetween } from '@trade-service/domain';
import { formatCount } from '../../ui/format-count.ts';

/** Returns "12 days late", or null unless `today` is after `dueDate`. */
export function describeLateness(dueDate: string, today: string): string | null {
  const lateDayCount = countDaysBetween(dueDate, today);
  return lateDayCount > 0 ? `${formatCount(lateDayCount, 'day')} late` : null;
}
