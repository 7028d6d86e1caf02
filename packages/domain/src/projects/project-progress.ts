import { sortBy } from 'es-toolkit/array';
import type { Job } from '../jobs/job.ts';
import { addDays } from '../time/local-time.ts';
import type { Milestone } from './project.ts';

export interface ProjectProgress {
  status: 'not_started' | 'in_progress' | 'overdue' | 'done';
  /** What the counts are of. A project with no milestones is measured by its jobs. */
  unit: 'milestone' | 'job';
  doneCount: number;
  totalCount: number;
  nextMilestone: Milestone | null;
}

export function getProjectProgress(
  milestones: Milestone[],
  jobStatuses: Job['status'][],
  today: string,
): ProjectProgress {
  const unit = milestones.length > 0 ? 'milestone' : 'job';
  const doneFlags =
    unit === 'milestone'
      ? milestones.map(({ isDone }) => isDone)
      : jobStatuses.filter((status) => status !== 'cancelled').map((status) => status === 'completed');
  const doneCount = doneFlags.filter(Boolean).length;
  const nextMilestone = sortMilestones(milestones).find(({ isDone }) => !isDone) ?? null;

  function getStatus(): ProjectProgress['status'] {
    if (doneCount > 0 && doneCount === doneFlags.length) return 'done';
    if (nextMilestone && isMilestoneOverdue(nextMilestone, today)) return 'overdue';
    const hasStartedJob = jobStatuses.some((status) => status === 'in_progress' || status === 'completed');
    return doneCount > 0 || hasStartedJob ? 'in_progress' : 'not_started';
  }
  return { status: getStatus(), unit, doneCount, totalCount: doneFlags.length, nextMilestone };
}

/** Orders milestones by due date. Those with none come last, in the order in which they were added. */
export function sortMilestones(milestones: Milestone[]): Milestone[] {
  return sortBy(milestones, [({ dueOn }) => Number(dueOn === null), ({ dueOn }) => dueOn ?? '']);
}

/** Returns the date a week after the last milestone, or a week after `today` if that is later. */
export function suggestMilestoneDate(milestones: Milestone[], today: string): string {
  const dates = [today, ...milestones.flatMap(({ dueOn }) => dueOn ?? [])];
  return addDays(dates.sort().at(-1) ?? today, 7);
}

export function isMilestoneOverdue({ dueOn, isDone }: Milestone, today: string): boolean {
  return !isDone && dueOn !== null && dueOn < today;
}
