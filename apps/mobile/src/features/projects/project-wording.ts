import type { ProjectProgress } from '@trade-service/domain';
import type { BadgeProps } from '../../ui/badge.tsx';
import { formatCount } from '../../ui/format-count.ts';

export const projectBadges: Record<ProjectProgress['status'], BadgeProps> = {
  not_started: { label: 'Not started', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'warning' },
  overdue: { label: 'Running late', tone: 'danger' },
  done: { label: 'Done', tone: 'success' },
};

export function describeProgress({ doneCount, totalCount, unit }: ProjectProgress): string {
  return totalCount === 0 ? 'No milestones or jobs yet' : `${doneCount} of ${formatCount(totalCount, unit)} done`;
}
