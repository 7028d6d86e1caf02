import type { Client, Location } from '@trade-service/domain';
import { parseJsonText } from '../../database/json-text.ts';
import type { LocalReader } from '../../database/local-schema.ts';
import { buildSearchCondition } from '../../database/search-condition.ts';
import { findRow } from '../../database/synced-rows.ts';
import { findFirstSyncPercent } from '../../sync/first-sync.ts';

export interface ClientSummary {
  client: Client;
  /** The first of the client's locations. */
  location: Location | null;
}

interface ClientFilter {
  search: string;
  /** Null lists both kinds. */
  isArchived: boolean | null;
  limit: number;
}

export async function listClients(
  reader: LocalReader,
  { search, isArchived, limit }: ClientFilter,
): Promise<ClientSummary[]> {
  let query = reader
    .selectFrom('clients')
    .select(({ selectFrom }) => [
      'clients.data',
      selectFrom('locations')
        .select('locations.data')
        .whereRef('locations.clientId', '=', 'clients.id')
        .where('locations.isArchived', '=', 0)
        .orderBy('locations.createdAt')
        .limit(1)
        .as('locationData'),
    ])
    .orderBy('clients.isArchived')
    .orderBy('clients.searchText')
    .limit(limit);
  if (isArchived !== null) query = query.where('clients.isArchived', '=', isArchived ? 1 : 0);
  if (search.trim()) query = query.where(await buildSearchCondition(reader, 'clients', search));

  const rows = await query.execute();
  return rows.map(({ data, locationData }) => ({ client: parseJsonText(data), location: parseJsonText(locationData) }));
}

export async function hasArchivedClients(reader: LocalReader): Promise<boolean> {
  return (await reader.selectFrom('clients').select('id').where('isArchived', '=', 1).limit(1).execute()).length > 0;
}

/** Archived clients count. Returns false during a first sync, which may yet deliver clients. */
export async function hasNoClients(reader: LocalReader): Promise<boolean> {
  const row = await reader
    .selectFrom('clients')
    .select('id')
    .where('isArchived', 'in', [0, 1])
    .limit(1)
    .executeTakeFirst();
  return row === undefined && (await findFirstSyncPercent(reader)) === null;
}

export interface ClientDetail {
  client: Client;
  /** Oldest first, archived ones included. */
  locations: Location[];
}

export async function findClientDetail(
  reader: LocalReader,
  { clientId }: { clientId: string | null },
): Promise<ClientDetail | null> {
  const client = await findRow(reader, 'clients', clientId);
  if (!client) return null;
  const rows = await reader
    .selectFrom('locations')
    .select('data')
    .where('clientId', '=', client.id)
    .orderBy('createdAt')
    .execute();
  return { client, locations: rows.map(({ data }) => parseJsonText(data)) };
}
