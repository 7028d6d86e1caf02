import { expect, test } from 'vitest';
import { addDays } from '../time/local-time.ts';
import { getDebtAge } from './debt-age.ts';

test.for([
  [0, 'current'],
  [1, 'upTo30'],
  [30, 'upTo30'],
  [31, 'upTo60'],
  [60, 'upTo60'],
  [61, 'upTo90'],
  [90, 'upTo90'],
  [91, 'over90'],
] as const)('%i days after its due date, a debt is %s', ([dayCount, expected]) => {
  expect(getDebtAge('2027-01-12', addDays('2027-01-12', dayCount))).toBe(expected);
});
