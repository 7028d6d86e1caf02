import { Settings } from 'luxon';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { describeRecurrence } from './describe-recurrence.ts';
import { expandRecurrence, listOccurrenceDates } from './expand-recurrence.ts';
import { formatRecurrenceRule, parseRecurrenceRule, rruleSchema } from './recurrence-rule.ts';

const cases = [
  [
    'local time is kept when daylight saving ends',
    'FREQ=WEEKLY',
    '2027-03-29T21:00',
    'Sydney',
    '2027-04-06',
    ['2027-03-29T21:00', '2027-04-05T22:00'],
  ],
  [
    'a Sunday visit stays on Sunday when it starts',
    'FREQ=WEEKLY',
    '2027-09-26T06:00',
    'Sydney',
    '2027-10-10',
    ['2027-09-26T06:00', '2027-10-03T05:00', '2027-10-10T05:00'],
  ],
  [
    'the 31st becomes the last day',
    'FREQ=MONTHLY',
    '2027-01-31T01:00',
    'Perth',
    '2027-04-30',
    ['2027-01-31T01:00', '2027-02-28T01:00', '2027-03-31T01:00', '2027-04-30T01:00'],
  ],
  [
    'last Friday',
    'FREQ=MONTHLY;BYDAY=-1FR;COUNT=3',
    '2026-12-31T20:30',
    'Adelaide',
    '2027-12-31',
    ['2027-01-28T20:30', '2027-02-25T20:30', '2027-03-25T20:30'],
  ],
  [
    'two days a fortnight',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;UNTIL=20270128',
    '2027-01-13T21:30',
    'Brisbane',
    '2027-12-31',
    ['2027-01-13T21:30', '2027-01-24T21:30', '2027-01-27T21:30'],
  ],
  [
    'a skipped time moves forward',
    'FREQ=DAILY',
    '2027-10-01T16:30',
    'Sydney',
    '2027-10-04',
    ['2027-10-01T16:30', '2027-10-02T16:30', '2027-10-03T15:30'],
  ],
  [
    'a repeated time is the first',
    'FREQ=DAILY',
    '2027-04-02T15:30',
    'Sydney',
    '2027-04-05',
    ['2027-04-02T15:30', '2027-04-03T15:30', '2027-04-04T16:30'],
  ],
  [
    '29 February becomes the 28th',
    'FREQ=YEARLY',
    '2028-02-29T01:00',
    'Perth',
    '2029-12-31',
    ['2028-02-29T01:00', '2029-02-28T01:00'],
  ],
  [
    'a 2nd Tuesday before the start is not counted',
    'FREQ=MONTHLY;BYDAY=2TU;COUNT=1',
    '2027-01-13T01:00',
    'Perth',
    '2027-12-31',
    ['2027-02-09T01:00'],
  ],
] as const;

const toInstant = (text: string): string => `${text}:00.000Z`;

afterEach(() => {
  vi.unstubAllEnvs();
  Settings.resetCaches();
});

describe.each(['UTC', 'Australia/Perth', 'Australia/Sydney', 'America/Los_Angeles'])(
  'on a host in %s',
  (hostTimezone) => {
    test.each(cases)('expandRecurrence: %s', (_name, rrule, start, city, lastDate, expected) => {
      vi.stubEnv('TZ', hostTimezone);

      expect(expandRecurrence({ rrule, startAt: toInstant(start), timezone: `Australia/${city}`, lastDate })).toEqual(
        expected.map(toInstant),
      );
    });
  },
);

const tuesday = { startAt: '2027-01-11T23:00:00.000Z', timezone: 'Australia/Sydney' };

test('COUNT includes the dates before firstDate', () => {
  expect(listOccurrenceDates({ ...tuesday, rrule: 'FREQ=WEEKLY;COUNT=3' }, { firstDate: '2027-01-20' })).toEqual([
    '2027-01-26',
  ]);
});

test.each([
  '',
  'FREQ=HOURLY',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;BYDAY=MO',
  'FREQ=MONTHLY;BYDAY=5TU',
  'FREQ=WEEKLY;COUNT=2;UNTIL=20270301',
  'FREQ=WEEKLY;UNTIL=20270231',
  'FREQ=WEEKLY;BYSETPOS=1',
])('rruleSchema refuses %j', (rrule) => {
  expect(rruleSchema.safeParse(rrule).success).toBe(false);
});

test.each(cases.map(([, rrule]) => rrule))('formatRecurrenceRule writes %s back', (rrule) => {
  expect(formatRecurrenceRule(parseRecurrenceRule(rrule))).toBe(rrule);
});

test.each([
  ['FREQ=DAILY;COUNT=5', 'Every day, 5 times'],
  ['FREQ=WEEKLY', 'Every week on Tuesday'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,WE,TH;UNTIL=20270128', 'Every fortnight on Mon, Wed and Thu, until 28 Jan 2027'],
  ['FREQ=MONTHLY;INTERVAL=3', 'Every 3 months on the 12th'],
  ['FREQ=MONTHLY;BYDAY=2TU', 'Every month on the 2nd Tuesday'],
  ['FREQ=MONTHLY;BYDAY=-1FR', 'Every month on the last Friday'],
  ['FREQ=YEARLY', 'Every year on 12 Jan'],
])('describeRecurrence of %s is "%s"', (rrule, expected) => {
  expect(describeRecurrence({ ...tuesday, rrule })).toBe(expected);
});
