import { expect, test } from 'vitest';
import { describeVisitProgress } from './describe-visit-progress.ts';

const TIMEZONE = 'Australia/Sydney';
/** Tuesday 12 January, 10 to 11 am. */
const times = { startAt: '2027-01-11T23:00:00.000Z', endAt: '2027-01-12T00:00:00.000Z', startedAt: null };

test("describeVisitProgress gives the time of a completion on the visit's local date", () => {
  const visit = { ...times, completedAt: '2027-01-12T06:00:00.000Z' };

  expect(describeVisitProgress(visit, TIMEZONE)).toBe('Completed 5:00 pm');
});

test('describeVisitProgress gives the date of a completion on a later date', () => {
  const visit = { ...times, completedAt: '2027-01-18T06:00:00.000Z' };

  expect(describeVisitProgress(visit, TIMEZONE)).toBe('Completed 18 Jan');
});
