import { randomUUID } from 'node:crypto';
import type { PickRow } from '../pick-row.ts';
import type { MutationInput } from '@trade-service/domain';

type LeadMutationName =
  'createLead' | 'updateLead' | 'markLeadContacted' | 'convertLead' | 'deleteLead' | 'declineQuote' | 'importClients';

export function buildRandomLeadInputs(
  pickRow: PickRow,
  choice: number,
): { [Name in LeadMutationName]: MutationInput<Name> | undefined } {
  const [lead, client, quote] = [pickRow('leads'), pickRow('clients'), pickRow('quotes')];
  const text = `Text ${choice}`;
  const isEven = choice % 2 === 0;
  const person = { name: text, phone: '+61491570157', email: null };

  return {
    createLead: { ...person, leadId: randomUUID(), address: isEven ? text : '', message: text },
    updateLead: lead && { leadId: lead.id, changes: isEven ? { address: text } : { status: 'lost' } },
    markLeadContacted: lead && { leadId: lead.id },
    convertLead: lead && { leadId: lead.id, clientId: isEven && client ? client.id : null },
    deleteLead: lead && { leadId: lead.id },
    declineQuote: quote && { quoteId: quote.id },
    importClients: { clients: [{ ...person, clientId: randomUUID(), addresses: [text], notes: '' }] },
  };
}
