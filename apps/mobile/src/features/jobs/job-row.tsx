import {
  describeRecurrence,
  getJobSchedule,
  getRecurrence,
  formatDate,
  formatDayAndTime,
  type Job,
} from '@trade-service/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { Badge, type BadgeProps } from '../../ui/badge.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { Row } from '../../ui/lists/row.tsx';
import { Text } from '../../ui/text.tsx';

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
  const [firstDate, ...laterDates] = [...schedule.dates].sort();
  const lastDate = laterDates.at(-1);
  if (!firstDate || !lastDate) return formatDayAndTime(schedule.startAt, timezone);
  return `${formatCount(schedule.dates.length, 'day')}, ${formatDate(firstDate, 'short')} – ${formatDate(lastDate, 'short')}`;
}

export function JobRow({ job, clientName }: { job: Job; clientName?: string }): ReactElement {
  const scheduleText = describeSchedule(job, useBusiness().timezone);
  return (
    <Row
      title={job.title}
      subtitle={clientName}
      footer={
        scheduleText !== null && (
          <Text variant="secondary" color="textSecondary">
            {scheduleText}
          </Text>
        )
      }
      lineCount={3}
      trailing={<Badge {...jobBadges[job.status]} />}
      onPress={() => router.push(`/jobs/${job.id}`)}
    />
  );
}
