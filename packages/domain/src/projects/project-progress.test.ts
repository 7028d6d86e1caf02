import { expect, test } from 'vitest';
import type { Job } from '../jobs/job.ts';
import { getProjectProgress, sortMilestones, suggestMilestoneDate } from './project-progress.ts';
import type { Milestone } from './project.ts';

const today = '2027-01-12';
const buildMilestone = (dueOn: string | null, isDone = false): Milestone => ({ id: '', title: '', dueOn, isDone });

test.for<[string, string, Milestone[], Job['status'][]]>([
  ['nothing in it', 'not_started', [], []],
  ['a milestone due today', 'not_started', [buildMilestone(today)], ['scheduled']],
  ['a started job', 'in_progress', [buildMilestone(today)], ['in_progress']],
  ['a past milestone that is done', 'in_progress', [buildMilestone('2027-01-11', true), buildMilestone(null)], []],
  ['a milestone due yesterday', 'overdue', [buildMilestone(null), buildMilestone('2027-01-11')], []],
  ['every milestone done', 'done', [buildMilestone(today, true)], ['scheduled']],
])('a project with %s is %s', ([, expected, milestones, jobStatuses]) => {
  expect(getProjectProgress(milestones, jobStatuses, today).status).toBe(expected);
});

test('a project with no milestones counts its jobs that are not cancelled', () => {
  const progress = getProjectProgress([], ['completed', 'scheduled', 'cancelled'], today);

  expect(progress).toMatchObject({ unit: 'job', doneCount: 1, totalCount: 2 });
});

test('milestones sort by due date, and those with none come last', () => {
  const milestones = [null, '2027-03-01', '2027-02-01'].map((dueOn) => buildMilestone(dueOn));

  expect(sortMilestones(milestones).map(({ dueOn }) => dueOn)).toEqual(['2027-02-01', '2027-03-01', null]);
});

test.for<[(string | null)[], string]>([
  [[], '2027-01-19'],
  [['2027-01-26', '2027-01-19', null], '2027-02-02'],
  [['2027-01-01'], '2027-01-19'],
])('after milestones due on %j, the suggested date is %s', ([dates, expected]) => {
  const milestones = dates.map((dueOn) => buildMilestone(dueOn));

  expect(suggestMilestoneDate(milestones, today)).toBe(expected);
});
