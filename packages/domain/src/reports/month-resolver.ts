import { memoize } from 'es-toolkit/function';
import { addMonths, toInstant } from '../time/local-time.ts';
import { getMonth } from './report-period.ts';

/** Returns the local `YYYY-MM` of an instant. */
export type MonthResolver = (instant: string) => string;

/** A time zone conversion calls `Intl`, so the resolver does one per month instead of one per instant. */
export function createMonthResolver(timezone: string): MonthResolver {
  const getNextMonth = memoize((utcMonth: string) => {
    const firstDate = addMonths(`${utcMonth}-01`, 1);
    return { month: getMonth(firstDate), startAt: toInstant(firstDate, '00:00', timezone) };
  });

  // Every supported time zone is ahead of UTC, so the local month is the UTC month or the next.
  return (instant) => {
    const utcMonth = getMonth(instant);
    const nextMonth = getNextMonth(utcMonth);
    return instant < nextMonth.startAt ? utcMonth : nextMonth.month;
  };
}
