import { appendNotes, getChangedFields, isSameAddress, mergeClientDetails } from '@trade-service/domain';
import { listRows } from '../../database/synced-rows.ts';
import type { Account } from '../../sync/account.ts';
import type { ClientSummary } from './client-queries.ts';
import type { NewClientValues } from './new-client-schema.ts';

/**
 * Adds what was typed for a new client to an existing one, and overwrites nothing.
 * Returns the id of the location with the typed address, or else of the client's first.
 */
export async function mergeIntoClient(
  account: Account,
  { client, location }: ClientSummary,
  values: NewClientValues,
): Promise<string | null> {
  const changes = getChangedFields(client, { ...client, ...mergeClientDetails(client, values), isArchived: false });
  if (Object.keys(changes).length > 0) await account.mutate('updateClient', { clientId: client.id, changes });
  return values.address === '' ? (location?.id ?? null) : ensureLocation(account, client.id, values);
}

async function ensureLocation(
  { database, mutate, createId }: Account,
  clientId: string,
  { address, accessNotes }: NewClientValues,
): Promise<string> {
  const locations = await listRows(database.reader, 'locations', 'clientId', clientId);
  const location = locations.find((other) => !other.isArchived && isSameAddress(other.address, address));
  if (!location) {
    const locationId = createId();
    await mutate('createLocation', { locationId, clientId, label: '', address, accessNotes });
    return locationId;
  }
  if (accessNotes !== '') {
    const changes = { accessNotes: appendNotes(location.accessNotes, [accessNotes]) };
    await mutate('updateLocation', { locationId: location.id, changes });
  }
  return location.id;
}
