import { randomUUID } from 'node:crypto';
import type { TestOwner } from '../test-owner.ts';
import type { MutationInput } from '@trade-service/domain';
import { insertSentQuote } from '@trade-service/domain/testing';

type LeadMutationName =
  'createLead' | 'updateLead' | 'markLeadContacted' | 'convertLead' | 'deleteLead' | 'declineQuote' | 'importClients';

/** Returns inputs that name the rows of `owner`, for another business to push. */
export async function buildForeignLeadInputs(
  owner: TestOwner,
): Promise<{ [Name in LeadMutationName]: MutationInput<Name> }> {
  const leadId = randomUUID();
  const lead = { leadId, name: 'Jack Wu', phone: null, email: null, address: '', message: '' };
  await owner.push(owner.buildMutation('createLead', lead));
  const { id: quoteId } = await owner.write(insertSentQuote);
  const client = { clientId: randomUUID(), name: 'Jack Wu', phone: null, email: null, addresses: [], notes: '' };

  return {
    createLead: { ...lead, leadId: randomUUID() },
    updateLead: { leadId, changes: { name: 'Changed' } },
    markLeadContacted: { leadId },
    convertLead: { leadId, clientId: null },
    deleteLead: { leadId },
    declineQuote: { quoteId },
    importClients: { clients: [client] },
  };
}
