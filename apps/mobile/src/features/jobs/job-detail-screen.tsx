import { formatDayAndTime, formatTime, isJobOpen, type Job, type Visit } from '@trade-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { QuickActions } from '../../ui/buttons/quick-actions.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { BackHeader, RecordHeading } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { MoreMenu } from '../../ui/overlays/action-sheet.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { useAction } from '../../ui/use-action.ts';
import { ClientRow } from '../clients/client-row.tsx';
import { useContactActions } from '../clients/use-contact-actions.ts';
import { NotesSection } from '../documents/notes-section.tsx';
import { ItemsSection } from '../documents/totals.tsx';
import { InvoiceRow } from '../invoices/invoice-row.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { UnsyncedNotice } from '../sync-status/unsynced-notice.tsx';
import { JobButtons } from './job-buttons.tsx';
import { findJobDetail, type JobDetail } from './job-queries.ts';
import { jobBadges } from './job-row.tsx';
import { useVisitActions } from './use-visit-actions.ts';
import { visitBadges } from './visit-row.tsx';

export function JobDetailScreen(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useLiveQuery(findJobDetail, { jobId });
  return (
    <RecordView query={query} noun="job">
      {(detail) => <JobDetailView {...detail} />}
    </RecordView>
  );
}

function JobDetailView(detail: JobDetail): ReactElement {
  const { job, quote, client, location, visits, invoices } = detail;
  const { gstRegistered } = useBusiness();
  const { call, text, directions } = useContactActions(client, location);
  const headerActions = (
    <>
      <TextButton label="Edit" onPress={() => router.push(`/jobs/${job.id}/edit`)} />
      <JobMenu job={job} visits={visits} />
    </>
  );

  return (
    <Screen
      header={<BackHeader trailing={headerActions} />}
      footer={job.status !== 'cancelled' && <JobButtons {...detail} />}
    >
      <ScrollBody>
        <RecordHeading
          badge={jobBadges[job.status]}
          note={quote ? `From quote ${quote.number ?? ''}` : undefined}
          title={job.title}
        />
        <UnsyncedNotice recordId={job.id} />
        <QuickActions
          actions={[
            call,
            text,
            directions,
            quote !== null && { label: 'Quote', icon: FileText, onPress: () => router.push(`/quotes/${quote.id}`) },
          ]}
        />
        <Card>
          <ClientRow summary={{ client, location }} onPress={() => router.push(`/clients/${client.id}`)} />
          {location?.accessNotes ? (
            <Row leading={<IconTile icon={KeyRound} />} title="Access" subtitle={location.accessNotes} lineCount={0} />
          ) : null}
        </Card>
        {visits.length > 0 && (
          <Section title="Visit">
            <Card>
              {visits.map((visit) => (
                <VisitTimesRow key={visit.id} job={job} visit={visit} />
              ))}
            </Card>
          </Section>
        )}
        {invoices.length > 0 && (
          <Section title="Invoices">
            <Card>
              {invoices.map((invoice) => (
                <InvoiceRow key={invoice.id} invoice={invoice} />
              ))}
            </Card>
          </Section>
        )}
        <ItemsSection pricing={{ ...job, gstRegistered }} />
        <NotesSection title="Notes" notes={job.notes} />
      </ScrollBody>
    </Screen>
  );
}

function VisitTimesRow({ job, visit }: { job: Job; visit: Visit }): ReactElement {
  const { timezone } = useBusiness();
  return (
    <Row
      leading={<IconTile icon={CalendarCheck} tone={visitBadges[visit.state].tone} />}
      title={formatDayAndTime(visit.startAt, timezone)}
      subtitle={describeProgress(visit, timezone)}
      onPress={isJobOpen(job) ? () => router.push(`/jobs/${job.id}/edit`) : undefined}
    />
  );
}

function describeProgress({ state, endAt, startedAt, completedAt }: Visit, timezone: string): string {
  if (state === 'skipped') return visitBadges.skipped.label;
  if (completedAt) return `Completed ${formatTime(completedAt, timezone)}`;
  return startedAt ? `Started ${formatTime(startedAt, timezone)}` : `Until ${formatTime(endAt, timezone)}`;
}

function JobMenu({ job, visits }: Pick<JobDetail, 'job' | 'visits'>): ReactElement {
  const { feedback } = useServices();
  const { mutate } = useAccount();
  const { openNewInvoice } = useCreateRecord();
  const { reopenVisit } = useVisitActions();
  const doneVisit = job.status === 'completed' && visits.findLast(({ state }) => state === 'done');
  const cancel = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: 'Cancel this job?',
      message: "It comes off your calendar and stays in the client's history.",
      confirmLabel: 'Cancel job',
      cancelLabel: 'Keep job',
      isDestructive: true,
    });
    if (isConfirmed) await mutate('cancelJob', { jobId: job.id });
  });

  return (
    <MoreMenu
      title={job.title}
      actions={[
        { label: 'Create invoice', icon: ReceiptText, onPress: () => openNewInvoice({ jobId: job.id }) },
        doneVisit ? { label: 'Mark as not done', icon: RotateCcw, onPress: () => reopenVisit(doneVisit.id) } : false,
        isJobOpen(job) && { label: 'Cancel job', icon: Ban, isDestructive: true, onPress: cancel.run },
      ]}
    />
  );
}
