import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import type { JobDetail } from './job-queries.ts';
import { useVisitActions } from './use-visit-actions.ts';

/** The footer of a job, which leads with its next step: schedule, start, complete, then invoice. */
export function JobButtons({ job, visits, invoices }: JobDetail): ReactElement {
  const { openNewInvoice } = useCreateRecord();
  const { startVisit, completeVisit } = useVisitActions();
  const visit = visits.find(({ state }) => state === 'planned' || state === 'started');
  const invoice = invoices.findLast(({ status }) => status !== 'void');
  const openInvoice = (): void =>
    invoice ? router.push(`/invoices/${invoice.id}`) : openNewInvoice({ jobId: job.id });

  if (job.status === 'draft') {
    return (
      <Button
        label="Schedule job"
        icon={CalendarPlus}
        onPress={() => router.push(`/jobs/${job.id}/edit?shouldSchedule=true`)}
      />
    );
  }
  if (!visit) {
    return (
      <Button
        label={invoice ? 'View invoice' : 'Create invoice'}
        icon={ReceiptText}
        variant={invoice ? 'secondary' : 'primary'}
        onPress={openInvoice}
      />
    );
  }
  if (visit.state === 'planned') {
    return (
      <ButtonRow>
        <Button label="Complete" variant="secondary" onPress={() => completeVisit(visit.id)} />
        <Button label="Start visit" icon={Play} shouldGrow onPress={() => startVisit(visit.id)} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <Button label="Invoice" variant="secondary" onPress={openInvoice} />
      <Button label="Complete visit" icon={Check} shouldGrow onPress={() => completeVisit(visit.id)} />
    </ButtonRow>
  );
}
