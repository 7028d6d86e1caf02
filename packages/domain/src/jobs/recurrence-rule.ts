import { z } from 'zod';
import { dateSchema } from '../time/time-schemas.ts';

/** In order from Monday, on which weeks start. */
export const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** The supported subset of an RFC 5545 RRULE. */
export interface RecurrenceRule {
  frequency: 'DAILY' | 'WEEKLY' | 'MONTHLY' | 'YEARLY';
  interval: number;
  /** Weekly: any number, or none for the start's weekday. Monthly: one, with `ordinal`, or none for the start's day. */
  weekdays: Weekday[];
  /** 1 to 4, or -1 for the last in the month. */
  ordinal: number | null;
  count: number | null;
  /** The last local date, inclusive. */
  until: string | null;
}

const WEEKDAY_PATTERN = WEEKDAYS.join('|');

const partsSchema = z
  .strictObject({
    FREQ: z.enum(['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY']),
    INTERVAL: z.coerce.number().int().min(1).max(99).default(1),
    BYDAY: z.string().optional(),
    COUNT: z.coerce.number().int().min(1).max(999).optional(),
    UNTIL: z
      .string()
      .transform((text) => text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))
      .pipe(dateSchema)
      .optional(),
  })
  .refine(({ COUNT, UNTIL }) => COUNT === undefined || UNTIL === undefined)
  .refine(({ FREQ, BYDAY }) => {
    if (BYDAY === undefined) return true;
    if (FREQ === 'WEEKLY') return new RegExp(`^(${WEEKDAY_PATTERN})(,(${WEEKDAY_PATTERN}))*$`).test(BYDAY);
    return FREQ === 'MONTHLY' && new RegExp(`^(-1|[1-4])(${WEEKDAY_PATTERN})$`).test(BYDAY);
  });

export const rruleSchema = z
  .string()
  .max(100)
  .refine((rrule) => partsSchema.safeParse(splitParts(rrule)).success, 'Choose how often the job repeats.');

/** Throws unless `rrule` passes `rruleSchema`. */
export function parseRecurrenceRule(rrule: string): RecurrenceRule {
  const { FREQ, INTERVAL, BYDAY = '', COUNT, UNTIL } = partsSchema.parse(splitParts(rrule));
  return {
    frequency: FREQ,
    interval: INTERVAL,
    weekdays: WEEKDAYS.filter((weekday) => BYDAY.includes(weekday)),
    ordinal: FREQ === 'MONTHLY' && BYDAY ? parseInt(BYDAY, 10) : null,
    count: COUNT ?? null,
    until: UNTIL ?? null,
  };
}

export function formatRecurrenceRule({ frequency, interval, weekdays, ordinal, count, until }: RecurrenceRule): string {
  const parts = [
    `FREQ=${frequency}`,
    interval > 1 && `INTERVAL=${interval}`,
    weekdays.length > 0 && `BYDAY=${ordinal ?? ''}${weekdays.join(',')}`,
    count !== null && `COUNT=${count}`,
    until !== null && `UNTIL=${until.replaceAll('-', '')}`,
  ];
  return parts.filter(Boolean).join(';');
}

function splitParts(rrule: string): unknown {
  return Object.fromEntries(rrule.split(';').map((part) => [part.split('=')[0], part.split('=')[1]]));
}
