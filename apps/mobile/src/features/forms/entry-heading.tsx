import { formatDayAndTime, joinDetails } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import type { BadgeProps } from '../../ui/badge.tsx';
import { RecordHeading } from '../../ui/layout/headers.tsx';
import { UnsyncedNotice } from '../sync-status/unsynced-notice.tsx';
import type { EntryDetail } from './entry-queries.ts';

interface EntryHeadingProps {
  detail: EntryDetail;
  badge: BadgeProps;
  note: string;
}

export function EntryHeading({ detail: { entry, job, client }, badge, note }: EntryHeadingProps): ReactElement {
  const { timezone } = useBusiness();
  const { subject, visitStartAt } = entry;
  const jobLine = joinDetails(subject?.jobTitle ?? job.title, (subject?.client ?? client).name);
  return (
    <>
      <RecordHeading
        badge={badge}
        note={note}
        title={entry.name}
        subtitle={visitStartAt === null ? jobLine : `${jobLine}\nVisit on ${formatDayAndTime(visitStartAt, timezone)}`}
      />
      <UnsyncedNotice recordId={entry.id} />
    </>
  );
}
