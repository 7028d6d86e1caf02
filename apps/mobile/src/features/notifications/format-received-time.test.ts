import { expect, test } from 'vitest';
import { formatReceivedTime } from './format-received-time.ts';

test.for([
  ['2027-01-11T13:00:00.000Z', 'Today, 12:00 am'],
  ['2027-01-11T12:59:00.000Z', 'Yesterday, 11:59 pm'],
  ['2027-01-06T00:00:00.000Z', '6 days ago'],
  ['2027-01-05T00:00:00.000Z', '5 Jan 2027'],
] as const)('on 12 January in Sydney, %s reads "%s"', ([instant, expected]) => {
  expect(formatReceivedTime(instant, '2027-01-12', 'Australia/Sydney')).toBe(expected);
});
