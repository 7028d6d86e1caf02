import {
  describeRecurrence,
  getJobSchedule,
  getRecurrence,
  formatDayAndTime,
  joinDetails,
  type Job,
} from '@trade-service/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { Badge, type BadgeProps } from '../../ui/badge.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { Row } from '../../ui/lists/row.tsx';

export const jobBadges: Record<Job['status'], BadgeProps> = {
  draft: { label: 'Needs scheduling', tone: 'warning' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  in_progress: { label: 'In progress', tone: 'warning' },
  completed: { label: 'Done', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

/** Returns the rule of a series, the span of a multi-day job, or the time of a one-off. */
export function describeSchedule(job: Job, timezone: string): string | null {
  const schedule = getJobSchedule(job);
  if (!schedule) return null;
  const recurrence = getRecurrence(schedule, timezone);
  if (recurrence) return describeRecurrence(recurrence);
  const start = formatDayAndTime(schedule.startAt, timezone);
  return schedule.scheduleType === 'multiday' ? `${formatCount(schedule.dates.length, 'day')} from ${start}` : start;
}

export function JobRow({ job, clientName }: { job: Job; clientName?: string }): ReactElement {
  const { timezone } = useBusiness();
  return (
    <Row
      title={job.title}
      subtitle={joinDetails(describeSchedule(job, timezone), clientName)}
      lineCount={2}
      trailing={<Badge {...jobBadges[job.status]} />}
      onPress={() => router.push(`/jobs/${job.id}`)}
    />
  );
}
