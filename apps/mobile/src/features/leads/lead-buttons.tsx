import type { ClientMatch } from '@trade-service/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { useAction } from '../../ui/use-action.ts';
import type { ClientSummary } from '../clients/client-queries.ts';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { SubscribePromptSheet } from '../subscription/subscribe-prompt.tsx';
import { useCreationBlock } from '../subscription/subscription-context.ts';
import { listMatchingClients, type LeadDetail } from './lead-queries.ts';
import { MatchSheet } from './match-sheet.tsx';

interface PendingConversion {
  matches: ClientMatch<ClientSummary>[];
  onConverted: () => void;
}

/** Convert to client and Create quote. Both link the lead to a client, and ask first if one may exist already. */
export function LeadButtons({ lead, quotes }: Pick<LeadDetail, 'lead' | 'quotes'>): ReactElement {
  const { feedback } = useServices();
  const { mutate, database } = useAccount();
  const { openNewQuote } = useCreateRecord();
  const [pendingConversion, setPendingConversion] = useState<PendingConversion | null>(null);
  const creationBlock = useCreationBlock();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  async function convertLead(clientId: string | null, onConverted: () => void): Promise<void> {
    await mutate('convertLead', { leadId: lead.id, clientId });
    onConverted();
  }
  const finishConversion = useAction(convertLead);
  const startConversion = useAction(async (onConverted: () => void) => {
    if (creationBlock) return setIsPromptOpen(true);
    // Converting again gives the client an address that was added to the lead since.
    if (lead.clientId !== null) return convertLead(lead.clientId, onConverted);
    const matches = await listMatchingClients(database.reader, lead);
    if (matches.length === 0) return convertLead(null, onConverted);
    setPendingConversion({ matches, onConverted });
  });

  const convertToClient = (): void => startConversion.run(() => feedback.showToast('Saved to your clients', 'success'));
  const createQuote = (): void => startConversion.run(() => openNewQuote({ leadId: lead.id }));
  const [latestQuote] = quotes;

  return (
    <>
      <ButtonRow>
        {lead.clientId === null && (
          <Button label="Convert to client" variant="secondary" shouldGrow onPress={convertToClient} />
        )}
        <Button
          label={latestQuote ? 'Another quote' : 'Create quote'}
          variant={latestQuote ? 'secondary' : 'primary'}
          shouldGrow
          onPress={createQuote}
        />
        {latestQuote && (
          <Button label="Open quote" shouldGrow onPress={() => router.push(`/quotes/${latestQuote.id}`)} />
        )}
      </ButtonRow>
      {isPromptOpen && creationBlock && (
        <SubscribePromptSheet block={creationBlock} onClose={() => setIsPromptOpen(false)} />
      )}
      {pendingConversion && (
        <MatchSheet
          leadName={lead.name}
          matches={pendingConversion.matches}
          onSelect={(clientId) => finishConversion.run(clientId, pendingConversion.onConverted)}
          onClose={() => setPendingConversion(null)}
        />
      )}
    </>
  );
}
