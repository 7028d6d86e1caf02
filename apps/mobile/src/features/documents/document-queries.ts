import type { Client, Delivery, DocumentContent, Location } from '@trade-service/domain';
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
