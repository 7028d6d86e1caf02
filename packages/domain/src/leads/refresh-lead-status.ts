import type { Quote } from '../quotes/quote.ts';
import type { Store } from '../store/store.ts';
import type { LeadStatus } from './lead.ts';

/** Sets a lead's status from its jobs and quotes. Does nothing if `leadId` is null. */
export async function refreshLeadStatus(store: Store, leadId: string | null): Promise<void> {
  if (leadId === null) return;
  const quotes = await store.list('quotes', 'leadId', leadId);
  const hasJob = (await store.list('jobs', 'leadId', leadId)).some(({ status }) => status !== 'cancelled');
  await store.update('leads', leadId, { status: hasJob ? 'won' : getStatusFromQuotes(quotes) });
}

function getStatusFromQuotes(quotes: Quote[]): LeadStatus {
  if (quotes.length === 0) return 'contacted';
  if (quotes.some(({ status }) => status === 'accepted')) return 'won';
  return quotes.every(({ status }) => status === 'declined') ? 'lost' : 'quoted';
}
