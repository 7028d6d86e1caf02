import { expect, test } from 'vitest';
import { formatReportPeriod, getBasDueDate, getReportPeriod, shiftReportPeriod } from './report-period.ts';

test.for([
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['quarter', '2027-03-31', '2027-01-01', '2027-03-31'],
  ['quarter', '2026-10-01', '2026-10-01', '2026-12-31'],
  ['year', '2027-06-30', '2026-07-01', '2027-06-30'],
  ['year', '2027-07-01', '2027-07-01', '2028-06-30'],
] as const)('the %s of %s runs from %s to %s', ([unit, date, firstDate, lastDate]) => {
  expect(getReportPeriod(unit, date)).toEqual({ unit, firstDate, lastDate });
});

test('the quarter before January to March is in the previous calendar year', () => {
  expect(shiftReportPeriod(getReportPeriod('quarter', '2027-01-12'), -1).firstDate).toBe('2026-10-01');
});

test.for([
  ['month', 'January 2027'],
  ['quarter', 'Jan – Mar 2027'],
  ['year', 'Jul 2026 – Jun 2027'],
] as const)('a %s is formatted as %s', ([unit, expected]) => {
  expect(formatReportPeriod(getReportPeriod(unit, '2027-01-12'))).toBe(expected);
});

test.for([
  ['2026-09-30', '2026-10-28'],
  ['2026-12-31', '2027-02-28'],
  ['2027-03-31', '2027-04-28'],
  ['2027-06-30', '2027-07-28'],
] as const)('the BAS for the quarter ending %s is due on %s', ([lastDate, expected]) => {
  expect(getBasDueDate(getReportPeriod('quarter', lastDate))).toBe(expected);
});
