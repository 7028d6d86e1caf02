import {
  addDays,
  addMonths,
  getLocalDate,
  getLocalTime,
  getWeekdayIndex,
  getWeekStart,
  toInstant,
} from '../time/local-time.ts';
import { parseRecurrenceRule, WEEKDAYS, type RecurrenceRule } from './recurrence-rule.ts';

const MAX_DATE = '2099-12-31';

export interface Recurrence {
  rrule: string;
  startAt: string;
  timezone: string;
}

/** Returns the start instants of a series, through the local date `lastDate`. Each keeps the start's local time. */
export function expandRecurrence({ lastDate, ...recurrence }: Recurrence & { lastDate: string }): string[] {
  const { startAt, timezone } = recurrence;
  const time = getLocalTime(startAt, timezone);
  return listOccurrenceDates(recurrence, { lastDate }).map((date) => toInstant(date, time, timezone));
}

/** Returns the local dates of a series from `firstDate` through `lastDate`, and at most `limit` of them. */
export function listOccurrenceDates(
  { rrule, startAt, timezone }: Recurrence,
  { firstDate = '', lastDate = MAX_DATE, limit = Infinity }: { firstDate?: string; lastDate?: string; limit?: number },
): string[] {
  const rule = parseRecurrenceRule(rrule);
  const startDate = getLocalDate(startAt, timezone);
  const endDate = rule.until !== null && rule.until < lastDate ? rule.until : lastDate;
  const dates: string[] = [];
  let occurrenceCount = 0;

  for (let periodOffset = 0; ; periodOffset += rule.interval) {
    for (const date of listPeriodDates(rule, startDate, periodOffset)) {
      if (date < startDate) continue;
      if (date > endDate || occurrenceCount === rule.count || dates.length === limit) return dates;
      occurrenceCount += 1;
      if (date >= firstDate) dates.push(date);
    }
  }
}

// Each period is computed from the start. Stepping month by month would stay on the 28th after February.
function listPeriodDates(
  { frequency, weekdays, ordinal }: RecurrenceRule,
  startDate: string,
  periodOffset: number,
): string[] {
  const weekdayIndexes = weekdays.map((weekday) => WEEKDAYS.indexOf(weekday));
  switch (frequency) {
    case 'DAILY':
      return [addDays(startDate, periodOffset)];
    case 'WEEKLY':
      if (weekdayIndexes.length === 0) return [addDays(startDate, periodOffset * 7)];
      return weekdayIndexes.map((index) => addDays(getWeekStart(startDate), periodOffset * 7 + index));
    case 'MONTHLY': {
      const date = addMonths(startDate, periodOffset);
      return ordinal === null ? [date] : weekdayIndexes.map((index) => findWeekdayInMonth(date, index, ordinal));
    }
    case 'YEARLY':
      return [addMonths(startDate, periodOffset * 12)];
  }
}

function findWeekdayInMonth(date: string, weekdayIndex: number, ordinal: number): string {
  const monthStart = `${date.slice(0, 7)}-01`;
  const weekStart = ordinal === -1 ? addDays(addMonths(monthStart, 1), -7) : addDays(monthStart, (ordinal - 1) * 7);
  return addDays(weekStart, (weekdayIndex - getWeekdayIndex(weekStart) + 7) % 7);
}
