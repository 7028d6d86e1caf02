import { formatDayAndTime, joinDetails } from '@trade-service/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { formatCount } from '../../ui/format-count.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { useAction } from '../../ui/use-action.ts';
import { getBankDetailsAction } from '../business/bank-details-action.ts';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { formatNames } from '../visits/booking-wording.ts';
import { completeVisits } from '../visits/complete-visits.ts';
import { findOmittedWork } from './billing-queries.ts';

/** What would leave the invoices short or unpayable, each row leading to its fix. */
export function BillingWarnings(): ReactElement | null {
  const business = useBusiness();
  const { timezone } = business;
  const { openVisitSheet } = useVisitActions();
  const query = useLiveQuery(findOmittedWork, { today: useToday(), timezone });
  if (query.status !== 'success') return null;

  const bankAction = getBankDetailsAction(business, () => router.push('/settings/bank'));
  const { unpricedJobs, unfinishedVisits } = query.data;
  const [oldestUnfinished] = unfinishedVisits;
  if (!bankAction && unpricedJobs.length === 0 && !oldestUnfinished) return null;

  return (
    <Card>
      {bankAction && (
        <Row
          leading={<IconTile icon={bankAction.icon} tone="warning" />}
          title={bankAction.label}
          subtitle={bankAction.subtitle}
          lineCount={2}
          onPress={bankAction.onPress}
        />
      )}
      {unpricedJobs.map(({ job, client, visitCount }) => (
        <Row
          key={job.id}
          leading={<IconTile icon={Tag} tone="warning" />}
          title={`Add a price for ${client.name}`}
          subtitle={joinDetails(job.title, `${formatCount(visitCount, 'visit')} left out`)}
          lineCount={2}
          onPress={() => router.push(`/jobs/${job.id}/edit`)}
        />
      ))}
      {oldestUnfinished && (
        <Row
          leading={<IconTile icon={CalendarClock} tone="warning" />}
          title={`${formatCount(unfinishedVisits.length, 'past visit')} not completed`}
          subtitle={`Complete or skip ${oldestUnfinished.client.name}\n${formatDayAndTime(oldestUnfinished.visit.startAt, timezone)}`}
          lineCount={4}
          onPress={() => openVisitSheet(oldestUnfinished)}
        />
      )}
      {unfinishedVisits.length > 1 && <CompleteAllRow summaries={unfinishedVisits} />}
    </Card>
  );
}

function CompleteAllRow({ summaries }: { summaries: VisitSummary[] }): ReactElement {
  const { feedback } = useServices();
  const account = useAccount();
  const completeAll = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: `Complete ${summaries.length} visits?`,
      message: `They'll be added to the invoices for ${formatNames(summaries.map(({ client }) => client.name))}.`,
      confirmLabel: 'Complete',
      cancelLabel: 'Cancel',
      isDestructive: false,
    });
    if (isConfirmed) await completeVisits(account, summaries);
  });
  return <LinkRow label={`Complete all ${summaries.length}`} icon={CheckCheck} onPress={completeAll.run} />;
}
