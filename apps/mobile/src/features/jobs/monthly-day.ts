import {
  addDays,
  formatRecurrenceRule,
  getWeekday,
  parseRecurrenceRule,
  type RecurrenceRule,
} from '@trade-service/domain';

/** Returns `rrule` with its "2nd Tuesday" taken from a new start date. */
export function alignRuleWithStart(rrule: string, startDate: string): string {
  const rule = parseRecurrenceRule(rrule);
  if (rule.ordinal === null) return rrule;
  const ordinals = listOrdinals(startDate);
  return formatRecurrenceRule({
    ...rule,
    ...getMonthlyDay(startDate, ordinals.includes(rule.ordinal) ? rule.ordinal : (ordinals[1] ?? null)),
  });
}

/** Returns the ways to name `date` within its month: by its number (null), as the nth weekday, and as the last. */
export function listOrdinals(date: string): (number | null)[] {
  const weekNumber = Math.ceil(Number(date.slice(8)) / 7);
  const isInLastWeek = addDays(date, 7).slice(0, 7) !== date.slice(0, 7);
  return [null, ...(weekNumber <= 4 ? [weekNumber] : []), ...(isInLastWeek ? [-1] : [])];
}

export function getMonthlyDay(startDate: string, ordinal: number | null): Pick<RecurrenceRule, 'ordinal' | 'weekdays'> {
  return { ordinal, weekdays: ordinal === null ? [] : [getWeekday(startDate)] };
}
