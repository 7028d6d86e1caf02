import { getWebsiteId } from '@trade-service/domain';
import { findBusiness } from '../../database/find-business.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { findRow } from '../../database/synced-rows.ts';
import { findFirstSyncPercent } from '../../sync/first-sync.ts';

export interface GettingStartedProgress {
  hasClient: boolean;
  hasSentQuote: boolean;
  hasBankDetails: boolean;
  /** Stays true after the website is unpublished. */
  hasPublishedWebsite: boolean;
  /** The client that the first quote is for. Null unless exactly one client is not archived. */
  onlyClientId: string | null;
  /** The newest draft, which the quote step opens in place of a new quote. */
  draftQuoteId: string | null;
}

/** Returns null if every step is done, if the owner has hidden the card, and while a first sync is incomplete. */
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
  if (Object.values(steps).every(Boolean) || (await findFirstSyncPercent(reader)) !== null) return null;

  const [firstClientId = null, secondClientId] = clientIds;
  return {
    ...steps,
    onlyClientId: secondClientId === undefined ? firstClientId : null,
    draftQuoteId: await findDraftQuoteId(reader),
  };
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
