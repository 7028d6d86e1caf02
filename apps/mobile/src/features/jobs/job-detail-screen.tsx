import { joinDetails } from '@trade-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { RecordHeader, RecordHeading } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { ClientRow } from '../clients/client-row.tsx';
import { useContactActions } from '../clients/use-contact-actions.ts';
import { JobExpensesSection } from '../expenses/job-expenses-section.tsx';
import { JobFormsSection } from '../forms/job-forms-section.tsx';
import { InvoiceRow } from '../invoices/invoice-row.tsx';
import { JobNotesSection } from '../job-records/job-notes-section.tsx';
import { JobPhotosSection } from '../job-records/job-photos-section.tsx';
import { JobQuickActions } from '../job-records/job-quick-actions.tsx';
import { JobItemsSection } from '../margins/job-items-section.tsx';
import { JobMarginSummary } from '../margins/job-margin-card.tsx';
import { JobProjectRow } from '../projects/job-project-row.tsx';
import { StartProjectRow } from '../projects/start-project-row.tsx';
import { UnsyncedNotice } from '../sync-status/unsynced-notice.tsx';
import { JobButtons } from './job-buttons.tsx';
import { JobMenu } from './job-menu.tsx';
import { findJobDetail, type JobDetail } from './job-queries.ts';
import { describeSchedule, jobBadges } from './job-row.tsx';
import { JobVisitsSection } from './job-visits-section.tsx';
import { NextClientCard } from './next-client-card.tsx';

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
  const { job, quote, client, location, invoices } = detail;
  const { timezone } = useBusiness();
  const { call, text, directions } = useContactActions(client, location);
  const billingNote =
    job.scheduleType === 'recurring' && (job.billing === 'monthly' ? 'Billed monthly' : 'Billed each visit');
  const headerActions = (
    <>
      <TextButton label="Edit" onPress={() => router.push(`/jobs/${job.id}/edit`)} />
      <JobMenu {...detail} />
    </>
  );

  return (
    <Screen
      header={<RecordHeader title={job.title} trailing={headerActions} />}
      footer={job.status !== 'cancelled' && <JobButtons {...detail} />}
    >
      <ScrollBody>
        <RecordHeading
          badge={jobBadges[job.status]}
          note={joinDetails(quote && `From quote ${quote.number ?? ''}`, billingNote)}
          title={job.title}
          subtitle={job.scheduleType === 'oneoff' ? undefined : (describeSchedule(job, timezone) ?? undefined)}
        />
        <UnsyncedNotice recordId={job.id} />
        <JobQuickActions jobId={job.id} contactActions={[call, text, directions]} />
        <JobMarginSummary jobId={job.id} />
        <Card>
          <ClientRow summary={{ client, location }} onPress={() => router.push(`/clients/${client.id}`)} />
          {job.projectId !== null && <JobProjectRow projectId={job.projectId} />}
          {job.projectId === null && job.scheduleType === 'multiday' && <StartProjectRow job={job} />}
          {quote && (
            <Row
              leading={<IconTile icon={FileText} />}
              title="Quote"
              subtitle={quote.number ?? undefined}
              onPress={() => router.push(`/quotes/${quote.id}`)}
            />
          )}
          {location?.accessNotes ? (
            <Row leading={<IconTile icon={KeyRound} />} title="Access" subtitle={location.accessNotes} lineCount={0} />
          ) : null}
        </Card>
        <NextClientCard job={job} />
        <JobVisitsSection {...detail} />
        <JobFormsSection jobId={job.id} />
        <JobNotesSection job={job} />
        <JobPhotosSection jobId={job.id} />
        <JobItemsSection job={job} />
        <JobExpensesSection jobId={job.id} />
        {invoices.length > 0 && (
          <Section title="Invoices">
            <Card>
              {invoices.map((invoice) => (
                <InvoiceRow key={invoice.id} invoice={invoice} />
              ))}
            </Card>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
