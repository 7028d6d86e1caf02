import { z } from 'zod';
import { countMinutesBetween } from '../time/local-time.ts';
import { dateSchema, instantSchema } from '../time/time-schemas.ts';
import { rruleSchema } from './recurrence-rule.ts';

/** 24 hours, and the hour that the end of daylight saving adds. */
const MAX_VISIT_MINUTES = 25 * 60;

export const timeRangeSchema = z
  .object({ startAt: instantSchema, endAt: instantSchema })
  .refine(({ startAt, endAt }) => startAt < endAt, { path: ['endAt'], message: 'The finish must be after the start.' })
  .refine(({ startAt, endAt }) => countMinutesBetween(startAt, endAt) <= MAX_VISIT_MINUTES, {
    path: ['endAt'],
    message: 'A visit can last up to a day. Use a multi-day job for longer.',
  });
export type TimeRange = z.infer<typeof timeRangeSchema>;

export const scheduleTypeSchema = z.enum(['oneoff', 'multiday', 'recurring']);

/** When a job happens. `startAt` and `endAt` give every visit's time of day and length, and a series' first date. */
export const scheduleSchema = timeRangeSchema
  .safeExtend({
    scheduleType: scheduleTypeSchema,
    /** Set on a recurring job only. */
    rrule: rruleSchema.nullable(),
    /** The chosen days of a multi-day job. */
    dates: z.array(dateSchema).max(366),
  })
  .refine(({ scheduleType, rrule }) => (scheduleType === 'recurring') === (rrule !== null), {
    path: ['rrule'],
    message: 'Choose how often the job repeats.',
  })
  .refine(({ scheduleType, dates }) => scheduleType !== 'multiday' || dates.length > 0, {
    path: ['dates'],
    message: 'Choose at least one day.',
  });
export type Schedule = z.infer<typeof scheduleSchema>;

export function buildOneOffSchedule({ startAt, endAt }: TimeRange): Schedule {
  return { scheduleType: 'oneoff', startAt, endAt, rrule: null, dates: [] };
}
