import type { Client, Delivery, DocumentContent, DocumentTable, Location } from '@trade-service/domain';
import { sql, type RawBuilder } from 'kysely';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { findRow } from '../../database/synced-rows.ts';

/** What the lists of quotes, jobs and invoices can all be narrowed by. */
export interface DocumentListOptions {
  clientId?: string;
  search?: string;
  limit: number;
}

export interface Parties {
  client: Client;
  location: Location | null;
}

export async function findParties(
  reader: LocalReader,
  { clientId, locationId }: DocumentContent,
): Promise<Parties | null> {
  const client = await findRow(reader, 'clients', clientId);
  return client && { client, location: await findRow(reader, 'locations', locationId) };
}

/** Returns an expression that is 1 for a sent row of `table` whose every delivery failed. */
export function selectIsUndelivered(reader: LocalReader, table: DocumentTable): RawBuilder<number | null> {
  const haveAllFailed = reader
    .selectFrom('deliveries')
    .select(sql`min(deliveries.status = 'failed')`.as('haveAllFailed'))
    .where('documentId', '=', sql.ref<string>(`${table}.id`));
  return sql`case when ${sql.ref(`${table}.status`)} = 'sent' then ${haveAllFailed} end`;
}

/** Returns a document's deliveries, newest first. */
export async function listDeliveries(reader: LocalReader, documentId: string): Promise<Delivery[]> {
  const rows = await reader
    .selectFrom('deliveries')
    .select('data')
    .where('documentId', '=', documentId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(({ data }) => parseJsonText(data));
}
