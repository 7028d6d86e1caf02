import {
  buildOneOffSchedule,
  formatRecurrenceRule,
  getJobSchedule,
  getLocalDate,
  moveStart,
  parseRecurrenceRule,
  type Job,
  type Schedule,
} from '@trade-service/domain';
import { omit } from 'es-toolkit/object';
import { alignRuleWithStart } from './monthly-day.ts';

export type CopiedJobFields = Pick<Job, 'title' | 'items' | 'taxMode' | 'billing'> & { schedule: Schedule | null };

interface CopyOptions {
  /** The new job's schedule so far, whose start is kept. */
  schedule: Schedule | null;
  timezone: string;
  createId: () => string;
}

/** Returns the fields of `source` that suit any client: not its notes, its project, its dates or its receipts. */
export function copyJobFields(source: Job, { schedule, timezone, createId }: CopyOptions): CopiedJobFields {
  const { title, taxMode, billing } = source;
  const items = source.items.map((item) => ({ ...omit(item, ['expenseId']), id: createId() }));
  const sourceSchedule = getJobSchedule(source);
  const copiedSchedule = schedule && sourceSchedule ? copySchedule(sourceSchedule, schedule, timezone) : schedule;
  return { title, items, taxMode, billing, schedule: copiedSchedule };
}

/** Returns `target` with the duration of `source`, and with its rule if it is recurring. */
function copySchedule(source: Schedule, target: Schedule, timezone: string): Schedule {
  const times = moveStart(source, target.startAt);
  if (source.rrule === null) return { ...target, ...times };

  const rule = parseRecurrenceRule(source.rrule);
  // With no weekdays, a weekly rule follows the start date.
  const weekdays = rule.frequency === 'WEEKLY' && rule.weekdays.length === 1 ? [] : rule.weekdays;
  const rrule = formatRecurrenceRule({ ...rule, weekdays, until: null });
  return {
    ...buildOneOffSchedule(times),
    scheduleType: 'recurring',
    rrule: alignRuleWithStart(rrule, getLocalDate(times.startAt, timezone)),
  };
}
