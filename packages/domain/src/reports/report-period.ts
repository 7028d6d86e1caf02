import { formatDate } from '../time/format-time.ts';
import { addDays, addMonths, toInstant } from '../time/local-time.ts';

export const reportUnits = ['month', 'quarter', 'year'] as const;
export type ReportUnit = (typeof reportUnits)[number];

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export interface ReportPeriod extends DateRange {
  unit: ReportUnit;
}

const monthCounts: Record<ReportUnit, number> = { month: 1, quarter: 3, year: 12 };
const YEAR_START_MONTH = 7;

/** Returns the month, quarter or July–June year that contains `date`. */
export function getReportPeriod(unit: ReportUnit, date: string): ReportPeriod {
  const monthOfYear = (Number(date.slice(5, 7)) - YEAR_START_MONTH + 12) % 12;
  const firstDate = addMonths(`${getMonth(date)}-01`, -(monthOfYear % monthCounts[unit]));
  return { unit, firstDate, lastDate: addDays(addMonths(firstDate, monthCounts[unit]), -1) };
}

export function shiftReportPeriod({ unit, firstDate }: ReportPeriod, periodCount: number): ReportPeriod {
  return getReportPeriod(unit, addMonths(firstDate, periodCount * monthCounts[unit]));
}

/** Formats a period as "January 2027", "Jan – Mar 2027" or "Jul 2026 – Jun 2027". */
export function formatReportPeriod({ unit, firstDate, lastDate }: ReportPeriod): string {
  if (unit === 'month') return formatDate(firstDate, 'monthAndYear');
  const firstYear = unit === 'year' ? ` ${firstDate.slice(0, 4)}` : '';
  return `${formatDate(firstDate, 'shortMonth')}${firstYear} – ${formatDate(lastDate, 'shortMonth')} ${lastDate.slice(0, 4)}`;
}

/** Returns the standard due date of a quarter's BAS. The December quarter has an extra month. */
export function getBasDueDate({ lastDate }: DateRange): string {
  return addMonths(`${getMonth(lastDate)}-28`, lastDate.endsWith('-12-31') ? 2 : 1);
}

/** Returns the `YYYY-MM` of a date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function listMonths({ firstDate, lastDate }: DateRange): string[] {
  const months: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addMonths(date, 1)) months.push(getMonth(date));
  return months;
}

/** Returns the instants of a range's local dates. `endAt` is exclusive. */
export function getInstantRange(
  { firstDate, lastDate }: DateRange,
  timezone: string,
): { startAt: string; endAt: string } {
  return {
    startAt: toInstant(firstDate, '00:00', timezone),
    endAt: toInstant(addDays(lastDate, 1), '00:00', timezone),
  };
}
