import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import type { LeadDetail } from './lead-queries.ts';
import { useLeadConversion } from './use-lead-conversion.tsx';

export function LeadButtons({ lead, quotes, jobs }: LeadDetail): ReactElement {
  const { feedback } = useServices();
  const { openNewQuote } = useCreateRecord();
  const { startConversion, sheet } = useLeadConversion(lead);
  const convertToClient = (): void => startConversion(() => feedback.showToast('Saved to your clients', 'success'));
  const createQuote = (): void => startConversion(() => openNewQuote({ leadId: lead.id }));
  const [latestQuote] = quotes;
  const job = jobs.find(({ status }) => status !== 'cancelled');

  return (
    <>
      <ButtonRow>
        {lead.clientId === null && (
          <Button label="Convert to client" variant="secondary" shouldGrow onPress={convertToClient} />
        )}
        <Button
          label={latestQuote ? 'Another quote' : 'Create quote'}
          variant={job || latestQuote ? 'secondary' : 'primary'}
          shouldGrow
          onPress={createQuote}
        />
        {job && <Button label="Open job" shouldGrow onPress={() => router.push(`/jobs/${job.id}`)} />}
        {!job && latestQuote && (
          <Button label="Open quote" shouldGrow onPress={() => router.push(`/quotes/${latestQuote.id}`)} />
        )}
      </ButtonRow>
      {sheet}
    </>
  );
}
