import { addMinutes } from '@trade-service/domain';
import { TEST_NOW } from '@trade-service/domain/testing';
import { expect, test } from 'vitest';
import { formatAge } from './lead-wording.ts';

test.for([
  [-5, 'Now'],
  [12, '12 min'],
  [150, '2 h'],
  [10 * 60, 'Mon'],
  [9 * 1440, '3 Jan'],
  [365 * 1440, '12 Jan 2026'],
] as const)('at 9 am on a Tuesday, an age of %i minutes is %s', ([minuteCount, text]) => {
  expect(formatAge(addMinutes(TEST_NOW, -minuteCount), TEST_NOW, 'Australia/Sydney')).toBe(text);
});
