import { formatDayAndTime, joinDetails, type Job } from '@trade-service/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { Badge, type BadgeProps } from '../../ui/badge.tsx';
import { Row } from '../../ui/lists/row.tsx';

export const jobBadges: Record<Job['status'], BadgeProps> = {
  draft: { label: 'Needs scheduling', tone: 'warning' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  in_progress: { label: 'In progress', tone: 'warning' },
  completed: { label: 'Done', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function JobRow({ job, clientName }: { job: Job; clientName?: string }): ReactElement {
  const { timezone } = useBusiness();
  return (
    <Row
      title={job.title}
      subtitle={joinDetails(job.startAt && formatDayAndTime(job.startAt, timezone), clientName)}
      lineCount={2}
      trailing={<Badge {...jobBadges[job.status]} />}
      onPress={() => router.push(`/jobs/${job.id}`)}
    />
  );
}
