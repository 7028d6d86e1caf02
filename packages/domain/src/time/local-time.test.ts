import { expect, test } from 'vitest';
import { formatDayAndTime } from './format-time.ts';
import { getLocalDate, getWeekStart, toInstant } from './local-time.ts';

test.each([
  ['Australia/Sydney', '2027-07-01'],
  ['Australia/Perth', '2027-06-30'],
])('getLocalDate in %s is %s', (timezone, expected) => {
  expect(getLocalDate('2027-06-30T15:00:00.000Z', timezone)).toBe(expected);
});

test('toInstant moves a time that the clocks skip forward', () => {
  expect(toInstant('2027-10-03', '02:30', 'Australia/Sydney')).toBe('2027-10-02T16:30:00.000Z');
});

test('toInstant takes the first of a repeated time', () => {
  expect(toInstant('2027-04-04', '02:30', 'Australia/Sydney')).toBe('2027-04-03T15:30:00.000Z');
});

test('getWeekStart of a Sunday is the Monday before it', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});

test('formatDayAndTime uses short Australian wording', () => {
  expect(formatDayAndTime('2027-01-11T22:00:00.000Z', 'Australia/Sydney')).toBe('Tue 12 Jan, 9:00 am');
});
