import { addDays, addMonths, countDaysBetween, formatDate, getWeekStart } from '@trade-service/domain';
import { range } from 'es-toolkit/math';

export type PeriodUnit = 'day' | 'week' | 'month';

/** -1 for the previous period and 1 for the next. */
export type PeriodStep = -1 | 1;

/** Both dates are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

/** Returns the whole weeks, Monday to Sunday, that the view of `unit` around `date` shows. */
export function getVisibleRange(unit: PeriodUnit, date: string): DateRange {
  const monthStart = `${date.slice(0, 7)}-01`;
  const [firstDate, lastDate] = unit === 'month' ? [monthStart, addDays(addMonths(monthStart, 1), -1)] : [date, date];
  return { firstDate: getWeekStart(firstDate), lastDate: addDays(getWeekStart(lastDate), 6) };
}

export function listDates({ firstDate, lastDate }: DateRange): string[] {
  return range(countDaysBetween(firstDate, lastDate) + 1).map((dayOffset) => addDays(firstDate, dayOffset));
}

export function shiftDate(date: string, unit: PeriodUnit, step: PeriodStep): string {
  if (unit === 'month') return addMonths(date, step);
  return addDays(date, unit === 'week' ? step * 7 : step);
}

export function isSameMonth(date: string, otherDate: string): boolean {
  return date.slice(0, 7) === otherDate.slice(0, 7);
}

/** Formats the period around `date` as "Tue 12 Jan", "11 – 17 Jan" or "January 2027". */
export function formatPeriod(unit: PeriodUnit, date: string): string {
  if (unit === 'day') return formatDate(date, 'day');
  if (unit === 'month') return formatDate(date, 'monthAndYear');
  const { firstDate, lastDate } = getVisibleRange('week', date);
  const firstStyle = isSameMonth(firstDate, lastDate) ? 'dayOfMonth' : 'short';
  return `${formatDate(firstDate, firstStyle)} – ${formatDate(lastDate, 'short')}`;
}
