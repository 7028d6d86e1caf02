import { expect, test } from 'vitest';
import { formatPeriod, getVisibleRange, listDates, shiftDate } from './calendar-period.ts';

test.each([
  ['day', '2027-01-17', '2027-01-11', '2027-01-17'],
  ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
  ['month', '2027-02-10', '2027-02-01', '2027-02-28'],
  ['month', '2027-05-31', '2027-04-26', '2027-06-06'],
] as const)('the %s view of %s shows %s to %s', (unit, date, firstDate, lastDate) => {
  expect(getVisibleRange(unit, date)).toEqual({ firstDate, lastDate });
});

test('listDates includes both ends', () => {
  expect(listDates({ firstDate: '2028-02-28', lastDate: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test.each([
  ['2027-01-01', 'day', -1, '2026-12-31'],
  ['2027-01-12', 'week', 1, '2027-01-19'],
  ['2027-01-31', 'month', 1, '2027-02-28'],
] as const)('shifting %s by a %s with step %i gives %s', (date, unit, step, expected) => {
  expect(shiftDate(date, unit, step)).toBe(expected);
});

test.each([
  ['day', '2027-01-12', 'Tue 12 Jan'],
  ['week', '2027-01-12', '11 – 17 Jan'],
  ['week', '2027-01-01', '28 Dec – 3 Jan'],
  ['month', '2027-01-12', 'January 2027'],
] as const)('the %s of %s is formatted as "%s"', (unit, date, expected) => {
  expect(formatPeriod(unit, date)).toBe(expected);
});
