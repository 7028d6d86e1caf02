import {
  formatDayAndTime,
  getLocalDate,
  isVisitMovable,
  isVisitUpcoming,
  joinDetails,
  type TimeRange,
  type Visit,
} from '@trade-service/domain';
import { partition } from 'es-toolkit/array';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { useAction } from '../../ui/use-action.ts';
import { formatExtraItems } from '../extra-items/extra-item-wording.ts';
import { RescheduleRequestRow } from '../visits/reschedule-request-row.tsx';
import { describeVisitProgress } from './describe-visit-progress.ts';
import type { JobDetail } from './job-queries.ts';
import { suggestTimes } from './suggest-times.ts';
import { useVisitActions } from './visit-actions-context.ts';
import { getVisitBadge } from './visit-badge.ts';
import { VisitTimeSheet } from './visit-time-sheet.tsx';

const INITIAL_ROW_COUNT = 4;
const MORE_ROW_COUNT = 20;

export function JobVisitsSection(detail: JobDetail): ReactElement | null {
  const { job, client, location, visits } = detail;
  const { mutate, createId, clock } = useAccount();
  const { timezone } = useBusiness();
  const today = useToday();
  const [newVisitTimes, setNewVisitTimes] = useState<TimeRange | null>(null);
  const addVisit = useAction((times: TimeRange) =>
    mutate('addVisit', { ...times, visitId: createId(), jobId: job.id }),
  );
  if (visits.length === 0 && job.status === 'draft') return null;

  const isCurrent = (visit: Visit): boolean =>
    job.scheduleType !== 'recurring' || isVisitMovable(visit) || getLocalDate(visit.startAt, timezone) >= today;
  const [currentVisits, pastVisits] = partition(visits, isCurrent);
  const requests = visits.filter((visit) => isVisitUpcoming(visit) && visit.requestedTime !== null);
  const addButton = job.status !== 'cancelled' && (
    <TextButton
      label="Add"
      accessibleName="Add visit"
      onPress={() => setNewVisitTimes(suggestTimes({ now: clock.now(), timezone }))}
    />
  );

  return (
    <>
      <Section title="Visits" trailing={addButton}>
        {requests.map((visit) => (
          <Card key={visit.id}>
            <RescheduleRequestRow summary={{ visit, job, client, location }} />
          </Card>
        ))}
        <VisitCard {...detail} visits={currentVisits} />
      </Section>
      {pastVisits.length > 0 && (
        <Section title="Past visits">
          <VisitCard {...detail} visits={pastVisits.reverse()} />
        </Section>
      )}
      {newVisitTimes && (
        <VisitTimeSheet
          title="Add a visit"
          submitLabel="Add visit"
          initialTimes={newVisitTimes}
          onSubmit={addVisit.run}
          onClose={() => setNewVisitTimes(null)}
        />
      )}
    </>
  );
}

function VisitCard({ job, client, location, visits, extraItems }: JobDetail): ReactElement {
  const { timezone } = useBusiness();
  const { openVisitSheet } = useVisitActions();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function describeVisit(visit: Visit): string {
    const visitItems = extraItems.filter(({ visitId }) => visitId === visit.id);
    const billing = visitItems.some(({ invoiceId }) => invoiceId === null) ? 'Extras to invoice' : 'Invoiced';
    const progress = joinDetails(describeVisitProgress(visit, timezone), visit.invoiceId && billing);
    return visitItems.length > 0 ? `${progress}\n+ ${formatExtraItems(visitItems)}` : progress;
  }
  return (
    <Card>
      {visits.length === 0 && <Row title="No visits to come" titleColor="textSecondary" />}
      {visits.slice(0, rowCount).map((visit) => (
        <Row
          key={visit.id}
          leading={
            <IconTile
              icon={visit.state === 'skipped' ? CalendarX : CalendarCheck}
              tone={getVisitBadge({ job, visit }).tone}
            />
          }
          title={formatDayAndTime(visit.startAt, timezone)}
          titleColor={visit.state === 'skipped' ? 'textSecondary' : 'text'}
          subtitle={describeVisit(visit)}
          lineCount={4}
          trailing={<Badge {...getVisitBadge({ job, visit })} />}
          onPress={() => openVisitSheet({ visit, job, client, location })}
        />
      ))}
      {visits.length > rowCount && (
        <LinkRow
          label={`Show more (${visits.length - rowCount})`}
          icon={ChevronDown}
          onPress={() => setRowCount(rowCount + MORE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
