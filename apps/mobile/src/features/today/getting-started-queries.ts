import { getWebsiteId } from '@trade-service/domain';
import { findBusiness } from '../../database/find-business.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { findRow } from '../../database/synced-rows.ts';
import { findFirstSyncPercent } from '../../sync/first-sync.ts';

/** A business with this many jobs and no quote is taken to work without quotes. */
const JOB_COUNT_WITHOUT_QUOTES = 3;

export interface GettingStartedProgress {
  hasClient: boolean;
  hasSentQuote: boolean;
  /** True for a business that works without quotes, whose card leaves that step out. */
  isQuoteStepOmitted: boolean;
  hasBankDetails: boolean;
  /** Stays true after the website is unpublished. */
  hasPublishedWebsite: boolean;
  /** The client that the first quote is for. Null unless exactly one client is not archived. */
  onlyClientId: string | null;
  /** The newest draft, which the quote step opens in place of a new quote. */
  draftQuoteId: string | null;
}

/** Returns null if every step is done or omitted, if the owner has hidden the card, and while a first sync is incomplete. */
export async function findGettingStarted(reader: LocalReader): Promise<GettingStartedProgress | null> {
  const business = await findBusiness(reader);
  if (!business || business.isGettingStartedHidden) return null;

  const clientIds = await listClientIds(reader, { isArchived: 0, limit: 2 });
  const website = await findRow(reader, 'websites', getWebsiteId(business.id));
  const steps = {
    hasClient: clientIds.length > 0 || (await listClientIds(reader, { isArchived: 1, limit: 1 })).length > 0,
    hasSentQuote: await hasSentQuote(reader),
    hasBankDetails: business.bankAccount !== null || business.payId !== '',
    hasPublishedWebsite: website !== null && website.slug !== null,
  };
  const draftQuoteId = await findDraftQuoteId(reader);
  const isQuoteStepOmitted = !steps.hasSentQuote && draftQuoteId === null && (await hasEstablishedWork(reader));
  const isComplete =
    steps.hasClient && (steps.hasSentQuote || isQuoteStepOmitted) && steps.hasBankDetails && steps.hasPublishedWebsite;
  if (isComplete || (await findFirstSyncPercent(reader)) !== null) return null;

  const [firstClientId = null, secondClientId] = clientIds;
  return {
    ...steps,
    onlyClientId: secondClientId === undefined ? firstClientId : null,
    isQuoteStepOmitted,
    draftQuoteId,
  };
}

/** Returns true if the business has issued an invoice, or has `JOB_COUNT_WITHOUT_QUOTES` jobs. */
async function hasEstablishedWork(reader: LocalReader): Promise<boolean> {
  const invoice = await reader
    .selectFrom('invoices')
    .select('status')
    .where('status', 'in', ['sent', 'partially_paid', 'paid'])
    .limit(1)
    .executeTakeFirst();
  if (invoice) return true;
  const jobs = await reader
    .selectFrom('jobs')
    .select('status')
    .where('status', 'in', ['scheduled', 'in_progress', 'completed'])
    .limit(JOB_COUNT_WITHOUT_QUOTES)
    .execute();
  return jobs.length === JOB_COUNT_WITHOUT_QUOTES;
}

async function listClientIds(
  reader: LocalReader,
  { isArchived, limit }: { isArchived: 0 | 1; limit: number },
): Promise<string[]> {
  const rows = await reader
    .selectFrom('clients')
    .select('id')
    .where('isArchived', '=', isArchived)
    .limit(limit)
    .execute();
  return rows.map(({ id }) => id);
}

async function hasSentQuote(reader: LocalReader): Promise<boolean> {
  const row = await reader
    .selectFrom('quotes')
    .select('status')
    .where('status', 'in', ['sent', 'accepted', 'declined'])
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

async function findDraftQuoteId(reader: LocalReader): Promise<string | null> {
  const row = await reader
    .selectFrom('quotes')
    .select('id')
    .where('status', '=', 'draft')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.id ?? null;
}
