import { randomUUID } from 'node:crypto';
import type { SampleContext, Site } from './sample-context.ts';
import { addDays, type DocumentContent, type Job, type Lead, type Quote } from '@trade-service/domain';

/** Quotes and leads since this instant can still be open. */
const RECENT_INSTANT = '2026-12-28T00:00:00.000Z';

const leadStatuses = { draft: 'new', sent: 'quoted', accepted: 'won', declined: 'lost' } satisfies Record<
  Quote['status'],
  Lead['status']
>;

/** Adds a quote for the work of `job`, and by chance the lead that it came from. */
export function addQuote(
  { random, rows }: SampleContext,
  { job, content, site, sequence }: { job: Job; content: DocumentContent; site: Site; sequence: number },
): void {
  const { createdAt } = job;
  const status = random.pickItem<Quote['status']>(
    createdAt > RECENT_INSTANT ? ['draft', 'sent', 'accepted'] : ['accepted', 'accepted', 'declined', 'sent'],
  );
  const [id, leadId] = [randomUUID(), random.isWithin(40) ? randomUUID() : null];
  const isIssued = status !== 'draft';
  const issueDate = createdAt.slice(0, 10);
  const { name, phone, email } = site.client;

  if (status === 'accepted') job.quoteId = id;
  rows.quotes.push({
    ...content,
    id,
    status,
    leadId,
    createdAt,
    revision: 1,
    expiresOn: addDays(issueDate, 30),
    gstRegistered: isIssued ? true : null,
    number: isIssued ? `QB-${sequence}` : null,
    publicToken: isIssued ? randomUUID() : null,
    issueDate: isIssued ? issueDate : null,
    jobId: status === 'accepted' ? job.id : null,
    acceptedAt: status === 'accepted' ? createdAt : null,
    declinedAt: status === 'declined' ? createdAt : null,
  });
  if (leadId === null) return;

  const message = `${content.title}. Can you come this week?`;
  rows.leads.push({
    id: leadId,
    name,
    phone,
    email,
    message,
    createdAt,
    address: site.location.address,
    source: 'website',
    status: leadStatuses[status],
    clientId: site.client.id,
  });
  rows.notifications.push({
    id: randomUUID(),
    kind: 'new_lead',
    title: `New enquiry from ${name}`,
    body: message,
    targetTable: 'leads',
    targetId: leadId,
    isRead: isIssued,
    createdAt,
  });
}
