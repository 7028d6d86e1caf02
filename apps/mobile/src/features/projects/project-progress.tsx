import type { ProjectProgress } from '@trade-service/domain';
import { radii } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BadgeProps } from '../../ui/badge.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { createStyles } from '../../ui/theme.ts';

export const projectBadges: Record<ProjectProgress['status'], BadgeProps> = {
  not_started: { label: 'Not started', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'warning' },
  overdue: { label: 'Running late', tone: 'danger' },
  done: { label: 'Done', tone: 'success' },
};

export function describeProgress({ doneCount, totalCount, unit }: ProjectProgress): string {
  return totalCount === 0 ? 'No milestones or jobs yet' : `${doneCount} of ${formatCount(totalCount, unit)} done`;
}

export function ProjectProgressBar({ progress }: { progress: ProjectProgress }): ReactElement {
  const styles = useStyles();
  const { doneCount, totalCount } = progress;
  return (
    <View
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * doneCount) / Math.max(totalCount, 1)}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.primary },
}));
