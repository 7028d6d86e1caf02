import { expect, test } from 'vitest';
import { formatMinuteOfDay, getMinuteOfDay, toLocalTime } from './minute-of-day.ts';

test.each([
  ['a day of 25 hours', '2027-04-03T23:00:00.000Z'],
  ['a day of 23 hours', '2027-10-02T22:00:00.000Z'],
])('9 am is minute 540 on %s', (_description, instant) => {
  expect(getMinuteOfDay(instant, 'Australia/Sydney')).toBe(540);
});

test('toLocalTime pads the hour and the minute', () => {
  expect(toLocalTime(545)).toBe('09:05');
});

test.each([
  [0, '12 am'],
  [545, '9:05 am'],
  [720, '12 pm'],
  [1425, '11:45 pm'],
])('minute %i is formatted as "%s"', (minuteOfDay, expected) => {
  expect(formatMinuteOfDay(minuteOfDay)).toBe(expected);
});
