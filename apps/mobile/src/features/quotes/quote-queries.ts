import {
  documentContentSchema,
  type Delivery,
  type DocumentContent,
  type Job,
  type Quote,
  type QuoteDisplayStatus,
} from '@trade-service/domain';
import { sql } from 'kysely';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { buildSearchCondition } from '../../database/search-condition.ts';
import { findRow } from '../../database/synced-rows.ts';
import {
  findParties,
  listDeliveries,
  selectIsUndelivered,
  type DocumentListOptions,
  type Parties,
} from '../documents/document-queries.ts';

export interface QuoteSummary {
  quote: Quote;
  clientName: string;
  isUndelivered: boolean;
}

interface QuoteListOptions extends DocumentListOptions {
  filter?: { status: QuoteDisplayStatus; today: string };
}

/** Returns quotes, newest first. */
export async function listQuotes(
  reader: LocalReader,
  { clientId, search, filter, limit }: QuoteListOptions,
): Promise<QuoteSummary[]> {
  let query = reader
    .selectFrom('quotes')
    .innerJoin('clients', 'clients.id', 'quotes.clientId')
    .select(['quotes.data', 'clients.name as clientName', selectIsUndelivered(reader, 'quotes').as('isUndelivered')])
    .orderBy('quotes.createdAt', 'desc')
    .limit(limit);
  if (clientId) query = query.where('clientId', '=', clientId);
  if (search) query = query.where(await buildSearchCondition(reader, 'quotes', search));
  if (filter) query = query.where('status', '=', filter.status === 'expired' ? 'sent' : filter.status);
  if (filter?.status === 'sent') query = query.where('expiresOn', '>=', filter.today);
  // Expired quotes accumulate, so the unary plus keeps SQLite on the index that has their order.
  if (filter?.status === 'expired') query = query.where(sql`+expiresOn`, '<', filter.today);

  const rows = await query.execute();
  return rows.map(({ data, clientName, isUndelivered }) => ({
    quote: parseJsonText(data),
    clientName,
    isUndelivered: isUndelivered === 1,
  }));
}

export interface QuoteDetail extends Parties {
  quote: Quote;
  job: Job | null;
  deliveries: Delivery[];
}

export async function findQuoteDetail(
  reader: LocalReader,
  { quoteId }: { quoteId: string },
): Promise<QuoteDetail | null> {
  const quote = await findRow(reader, 'quotes', quoteId);
  const parties = quote && (await findParties(reader, quote));
  if (!parties) return null;
  return {
    ...parties,
    quote,
    job: await findRow(reader, 'jobs', quote.jobId),
    deliveries: await listDeliveries(reader, quoteId),
  };
}

/** Returns what a copy of a quote starts with. */
export async function findQuoteContent(
  reader: LocalReader,
  { quoteId }: { quoteId: string | null },
): Promise<DocumentContent | null> {
  const quote = await findRow(reader, 'quotes', quoteId);
  return quote && documentContentSchema.parse(quote);
}
