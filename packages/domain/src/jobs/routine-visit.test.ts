import { expect, test } from 'vitest';
import { createTestContext, insertPoolVisit, insertVisit } from '../testing/index.ts';
import { isRoutineVisit } from './routine-visit.ts';
import type { Visit } from './visit.ts';

test.for<[string, Partial<Visit>, boolean]>([
  ['at its usual time is routine', {}, true],
  ['that was moved is not routine', { isException: true }, false],
  ['that was added is not routine', { occurrenceDate: null }, false],
  ['whose booking was sent is not routine', { bookingStatus: 'sent' }, false],
])("a series' visit %s", async ([, changes, expected]) => {
  const { job, visit } = await insertPoolVisit(await createTestContext());

  expect(isRoutineVisit({ job, visit: { ...visit, ...changes } })).toBe(expected);
});

test("a one-off job's visit is not routine", async () => {
  const context = await createTestContext();
  const visit = await insertVisit(context);

  expect(isRoutineVisit({ job: await context.store.get('jobs', visit.jobId), visit })).toBe(false);
});
