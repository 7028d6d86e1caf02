import { buildPlannedVisit, toInstant } from '@trade-service/domain';
import { expect, test } from 'vitest';
import { selectCurrentVisit, splitUnfinishedVisits } from './select-visits.ts';

const timezone = 'Australia/Sydney';

/** Each visit's id is its date. */
const visits = ['2027-01-11', '2027-01-13', '2027-01-15'].map((date) =>
  buildPlannedVisit({
    id: date,
    jobId: 'job',
    occurrenceDate: date,
    startAt: toInstant(date, '07:00', timezone),
    endAt: toInstant(date, '15:00', timezone),
  }),
);

test.each([
  ["today's visit before an overdue one", '2027-01-13', '2027-01-13'],
  ['the next visit before an overdue one', '2027-01-14', '2027-01-15'],
  ['the latest visit when all are overdue', '2027-01-20', '2027-01-15'],
])('selectCurrentVisit returns %s', (_description, today, expectedId) => {
  expect(selectCurrentVisit(visits, { today, timezone })?.id).toBe(expectedId);
});

test('selectCurrentVisit returns the visit that the job was opened from', () => {
  expect(selectCurrentVisit(visits, { visitId: '2027-01-15', today: '2027-01-11', timezone })?.id).toBe('2027-01-15');
});

test("splitUnfinishedVisits counts today's visit as due", () => {
  expect(splitUnfinishedVisits(visits, { today: '2027-01-13', timezone })).toMatchObject({
    dueVisits: [{ id: '2027-01-11' }, { id: '2027-01-13' }],
    laterVisits: [{ id: '2027-01-15' }],
  });
});
