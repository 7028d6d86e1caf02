import { formatDate } from '../time/format-time.ts';
import { getLocalDate, getWeekdayIndex } from '../time/local-time.ts';
import type { Recurrence } from './expand-recurrence.ts';
import { parseRecurrenceRule, WEEKDAYS, type RecurrenceRule, type Weekday } from './recurrence-rule.ts';

export const weekdayNames: Record<Weekday, string> = {
  MO: 'Monday',
  TU: 'Tuesday',
  WE: 'Wednesday',
  TH: 'Thursday',
  FR: 'Friday',
  SA: 'Saturday',
  SU: 'Sunday',
};

const periodNames = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' };

/** Describes a series as "Every fortnight on Mon and Thu, until 28 Jan 2027". */
export function describeRecurrence({ rrule, startAt, timezone }: Recurrence): string {
  const rule = parseRecurrenceRule(rrule);
  const repetition = [describeInterval(rule), describeDays(rule, getLocalDate(startAt, timezone))]
    .filter(Boolean)
    .join(' ');
  if (rule.count !== null) return `${repetition}, ${rule.count === 1 ? 'once' : `${rule.count} times`}`;
  return rule.until === null ? repetition : `${repetition}, until ${formatDate(rule.until, 'full')}`;
}

export function describeInterval({ frequency, interval }: Pick<RecurrenceRule, 'frequency' | 'interval'>): string {
  if (frequency === 'WEEKLY' && interval === 2) return 'Every fortnight';
  return interval === 1 ? `Every ${periodNames[frequency]}` : `Every ${interval} ${periodNames[frequency]}s`;
}

/** Returns "on Tuesday", "on the 2nd Tuesday" or "on the 12th", and nothing for a daily rule. */
export function describeDays({ frequency, weekdays, ordinal }: RecurrenceRule, startDate: string): string {
  const names = (weekdays.length > 0 ? weekdays : [getWeekday(startDate)]).map((weekday) => weekdayNames[weekday]);
  switch (frequency) {
    case 'DAILY':
      return '';
    case 'WEEKLY':
      return `on ${names.length === 1 ? names.join() : joinWithAnd(names.map((name) => name.slice(0, 3)))}`;
    case 'MONTHLY':
      if (ordinal === null) return `on the ${formatOrdinal(Number(startDate.slice(8)))}`;
      return `on the ${ordinal === -1 ? 'last' : formatOrdinal(ordinal)} ${names.join()}`;
    case 'YEARLY':
      return `on ${formatDate(startDate, 'short')}`;
  }
}

export function getWeekday(date: string): Weekday {
  return WEEKDAYS[getWeekdayIndex(date)] ?? 'MO';
}

function joinWithAnd(words: string[]): string {
  return words.join(', ').replace(/, (?=[^,]*$)/, ' and ');
}

function formatOrdinal(dayOfMonth: number): string {
  const isTeen = dayOfMonth > 10 && dayOfMonth < 20;
  return `${dayOfMonth}${(isTeen ? undefined : ['th', 'st', 'nd', 'rd'][dayOfMonth % 10]) ?? 'th'}`;
}
