import { formatDayAndTime, formatPhone, joinDetails, leadStatusSchema, type Lead } from '@trade-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { QuickActions } from '../../ui/buttons/quick-actions.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Icon, type IconGlyph } from '../../ui/icon.tsx';
import { SelectRow } from '../../ui/inputs/select-row.tsx';
import { goBack, RecordHeader, RecordHeading } from '../../ui/layout/headers.tsx';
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
import { JobRow } from '../jobs/job-row.tsx';
import { QuoteRow } from '../quotes/quote-row.tsx';
import { UnsyncedNotice } from '../sync-status/unsynced-notice.tsx';
import { BookJobCard } from './book-job-card.tsx';
import { LeadButtons } from './lead-buttons.tsx';
import { findLeadDetail, type LeadDetail } from './lead-queries.ts';
import { leadBadges, sourceLabels } from './lead-wording.ts';

const statusOptions = leadStatusSchema.options.map((value) => ({ value, label: leadBadges[value].label }));

export function LeadDetailScreen(): ReactElement {
  const { leadId } = useLocalSearchParams<{ leadId: string }>();
  const query = useLiveQuery(findLeadDetail, { leadId });
  return (
    <RecordView query={query} noun="lead">
      {(detail) => <LeadDetailView {...detail} />}
    </RecordView>
  );
}

function LeadDetailView(detail: LeadDetail): ReactElement {
  const { lead, linkedClient, quotes, jobs } = detail;
  const { mutate } = useAccount();
  const { timezone } = useBusiness();
  const { call, text, email, directions } = useContactActions(lead, lead.address ? lead : null, async () => {
    if (lead.status === 'new') await mutate('markLeadContacted', { leadId: lead.id });
  });
  const headerActions = (
    <>
      <TextButton label="Edit" onPress={() => router.push(`/leads/${lead.id}/edit`)} />
      <LeadMenu lead={lead} />
    </>
  );

  return (
    <Screen header={<RecordHeader title={lead.name} trailing={headerActions} />} footer={<LeadButtons {...detail} />}>
      <ScrollBody>
        <RecordHeading
          badge={leadBadges[lead.status]}
          note={joinDetails(sourceLabels[lead.source], formatDayAndTime(lead.createdAt, timezone))}
          title={lead.name}
        />
        <UnsyncedNotice recordId={lead.id} />
        <QuickActions actions={[call, text, email, directions]} />
        <NotesSection title="What they need" notes={lead.message} />
        {quotes.length === 0 && lead.status !== 'won' && <BookJobCard lead={lead} />}
        {jobs.length > 0 && (
          <Section title={jobs.length === 1 ? 'Job' : 'Jobs'}>
            <Card>
              {jobs.map((job) => (
                <JobRow key={job.id} job={job} />
              ))}
            </Card>
          </Section>
        )}
        {quotes.length > 0 && (
          <Section title="Quotes">
            <Card>
              {quotes.map((quote) => (
                <QuoteRow key={quote.id} quote={quote} />
              ))}
            </Card>
          </Section>
        )}
        <DetailsSection lead={lead} />
        {linkedClient && (
          <Section title="Client">
            <Card>
              <ClientRow summary={linkedClient} onPress={() => router.push(`/clients/${linkedClient.client.id}`)} />
            </Card>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}

function DetailsSection({ lead }: { lead: Lead }): ReactElement {
  const { mutate } = useAccount();
  const changeStatus = useAction((status: Lead['status']) =>
    mutate('updateLead', { leadId: lead.id, changes: { status } }),
  );
  return (
    <Section title="Details">
      <Card>
        <SelectRow label="Status" options={statusOptions} value={lead.status} onChange={changeStatus.run} />
        {lead.phone !== null && <DetailRow icon={Phone} text={formatPhone(lead.phone)} />}
        {lead.email !== null && <DetailRow icon={Mail} text={lead.email} />}
        {lead.address !== '' && <DetailRow icon={MapPin} text={lead.address} />}
      </Card>
    </Section>
  );
}

function DetailRow({ icon, text }: { icon: IconGlyph; text: string }): ReactElement {
  return <Row leading={<Icon glyph={icon} color="textSecondary" />} title={text} lineCount={0} />;
}

function LeadMenu({ lead }: { lead: Lead }): ReactElement {
  const { feedback } = useServices();
  const { mutate } = useAccount();
  const deleteLead = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: 'Delete this lead?',
      message: lead.clientId
        ? 'The client and any quotes and jobs will stay.'
        : 'Their message and details will be deleted.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mutate('deleteLead', { leadId: lead.id });
    goBack();
  });
  return (
    <MoreMenu
      title={lead.name}
      actions={[{ label: 'Delete lead', icon: Trash, isDestructive: true, onPress: deleteLead.run }]}
    />
  );
}
