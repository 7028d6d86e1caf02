import {
  formatDate,
  formatDayAndTime,
  getDisplayTitle,
  getQuoteDisplayStatus,
  getQuoteJobId,
  getQuotePricing,
  hashContent,
  isJobOpen,
  joinDetails,
  type Quote,
} from '@trade-service/domain';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { RecordHeader, RecordHeading } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { MoreMenu } from '../../ui/overlays/action-sheet.tsx';
import { useAction } from '../../ui/use-action.ts';
import { ClientRow } from '../clients/client-row.tsx';
import { findUndeliveredBadge, FailedDeliveryNotice } from '../documents/delivery-status.tsx';
import { IssuedActions } from '../documents/issued-actions.tsx';
import { NotesSection } from '../documents/notes-section.tsx';
import { listQuoteEvents } from '../documents/timeline-events.ts';
import { TimelineSection } from '../documents/timeline-section.tsx';
import { ItemsSection } from '../documents/totals.tsx';
import { useOpenJobInvoice } from '../jobs/use-open-job-invoice.ts';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { UnsyncedNotice } from '../sync-status/unsynced-notice.tsx';
import type { QuoteDetail } from './quote-queries.ts';
import { quoteBadges } from './quote-row.tsx';

export function QuoteDetailView({ quote, job, client, location, deliveries }: QuoteDetail): ReactElement {
  const business = useBusiness();
  const { openNewQuote } = useCreateRecord();
  const { mutate } = useAccount();
  const openJobInvoice = useOpenJobInvoice();
  // An invoice always goes through the quote's job, so that the job is not billed a second time.
  const createInvoice = useAction(async () => {
    if (!job) await mutate('acceptQuote', { quoteId: quote.id });
    await openJobInvoice(getQuoteJobId(quote.id));
  });
  const markDeclined = useAction(() => mutate('declineQuote', { quoteId: quote.id }));
  const today = useToday();
  const status = getQuoteDisplayStatus(quote, today);
  // A declined quote keeps its status past its expiry date, but can no longer be sent or accepted either.
  const hasExpired = status !== 'accepted' && quote.expiresOn < today;
  const pricing = getQuotePricing(quote, business);

  const headerActions = (
    <>
      {status !== 'accepted' && <TextButton label="Edit" onPress={() => router.push(`/quotes/${quote.id}/edit`)} />}
      <MoreMenu
        title={getDisplayTitle(quote)}
        actions={[
          !hasExpired && {
            label: 'Create invoice',
            subtitle: job ? 'From its job' : 'Also marks the quote accepted',
            icon: ReceiptText,
            onPress: createInvoice.run,
          },
          job !== null &&
            isJobOpen(job) &&
            job.scheduleType !== 'recurring' && {
              label: 'Deposit or progress invoice',
              icon: Percent,
              onPress: () => router.push(`/jobs/${job.id}/deposit`),
            },
          quote.status === 'sent' && {
            label: 'Mark declined',
            subtitle: 'The client has said no. Sending it again reopens it.',
            icon: CircleX,
            onPress: markDeclined.run,
          },
          { label: 'Duplicate', icon: Copy, onPress: () => openNewQuote({ sourceQuoteId: quote.id }) },
        ]}
      />
    </>
  );

  return (
    <Screen
      header={<RecordHeader title={quote.number ?? 'Quote'} trailing={headerActions} />}
      footer={<NextStepButton quote={quote} job={job} />}
    >
      <ScrollBody>
        <RecordHeading
          badge={findUndeliveredBadge(status, deliveries) ?? quoteBadges[status]}
          note={joinDetails(`Quote ${quote.number ?? ''}`.trim(), quote.revision > 1 && `Revision ${quote.revision}`)}
          title={getDisplayTitle(quote)}
          subtitle={describeTiming(quote, hasExpired, business.timezone)}
        />
        <FailedDeliveryNotice deliveries={deliveries} />
        <UnsyncedNotice recordId={quote.id} />
        <IssuedActions
          reference={{ table: 'quotes', documentId: quote.id }}
          contentHash={hashContent(quote, pricing.gstRegistered)}
          client={client}
          canSend={!hasExpired}
        />
        <Card>
          <ClientRow summary={{ client, location }} onPress={() => router.push(`/clients/${client.id}`)} />
        </Card>
        <ItemsSection pricing={pricing} />
        <NotesSection title="Notes for the client" notes={quote.notes} />
        <TimelineSection events={listQuoteEvents(quote, deliveries)} />
      </ScrollBody>
    </Screen>
  );
}

function NextStepButton({ quote, job }: Pick<QuoteDetail, 'quote' | 'job'>): ReactElement {
  const { feedback } = useServices();
  const { mutate } = useAccount();
  const today = useToday();
  const markAccepted = useAction(async () => {
    await mutate('acceptQuote', { quoteId: quote.id });
    feedback.playSuccessHaptic();
  });

  if (job?.status === 'draft')
    return <Button label="Schedule job" icon={CalendarPlus} onPress={() => openJobScheduling(job.id)} />;
  if (job) return <Button label="View job" variant="secondary" onPress={() => router.push(`/jobs/${job.id}`)} />;
  if (quote.expiresOn < today)
    return <Button label="Extend quote" icon={CalendarPlus} onPress={() => router.push(`/quotes/${quote.id}/edit`)} />;
  return <Button label="Mark accepted" icon={Check} onPress={markAccepted.run} />;
}

/** The job replaces the quote under the editor, because the next steps after scheduling are on the job. */
function openJobScheduling(jobId: string): void {
  router.replace(`/jobs/${jobId}`);
  router.push(`/jobs/${jobId}/edit?shouldSchedule=true`);
}

function describeTiming({ acceptedAt, expiresOn }: Quote, hasExpired: boolean, timezone: string): string {
  if (acceptedAt) return `Accepted ${formatDayAndTime(acceptedAt, timezone)}`;
  return `${hasExpired ? 'Expired' : 'Valid until'} ${formatDate(expiresOn, 'day')}`;
}
