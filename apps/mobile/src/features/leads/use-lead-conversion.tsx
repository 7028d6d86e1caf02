import type { ClientMatch, Lead } from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/account-context.ts';
import { useAction } from '../../ui/use-action.ts';
import type { ClientSummary } from '../clients/client-queries.ts';
import { listMatchingClients } from '../clients/matching-clients.ts';
import { SubscribePromptSheet } from '../subscription/subscribe-prompt.tsx';
import { useCreationBlock } from '../subscription/subscription-context.ts';
import { MatchSheet } from './match-sheet.tsx';

interface LeadConversion {
  /** Links the lead to a client, asking first if one may exist already, and then calls `onConverted`. */
  startConversion: (onConverted: () => void) => void;
  /** The open sheet, which the caller must render. */
  sheet: ReactElement;
}

interface PendingConversion {
  matches: ClientMatch<ClientSummary>[];
  onConverted: () => void;
}

export function useLeadConversion(lead: Lead): LeadConversion {
  const { mutate, database } = useAccount();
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

  const sheet = (
    <>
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
  return { startConversion: startConversion.run, sheet };
}
