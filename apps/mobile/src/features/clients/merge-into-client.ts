import { formatPhone, getChangedFields, isSameAddress, type Client } from '@trade-service/domain';
import { compact, uniq } from 'es-toolkit/array';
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
  const changes = getChangedFields(client, mergeDetails(client, values));
  if (Object.keys(changes).length > 0) await account.mutate('updateClient', { clientId: client.id, changes });
  return values.address === '' ? (location?.id ?? null) : ensureLocation(account, client.id, values);
}

/** A client has one phone and one email, so a second one goes into the notes. */
function mergeDetails(client: Client, { phone, email, notes }: NewClientValues): Client {
  const mergedClient = { ...client, phone: client.phone ?? phone, email: client.email ?? email, isArchived: false };
  const phoneLine = phone && phone !== mergedClient.phone && `Phone: ${formatPhone(phone)}`;
  const emailLine = email && email.toLowerCase() !== mergedClient.email?.toLowerCase() && `Email: ${email}`;
  return { ...mergedClient, notes: joinLines([client.notes, notes, phoneLine, emailLine]) };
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
    const changes = { accessNotes: joinLines([location.accessNotes, accessNotes]) };
    await mutate('updateLocation', { locationId: location.id, changes });
  }
  return location.id;
}

function joinLines(lines: (string | false | null)[]): string {
  return uniq(compact(lines)).join('\n');
}
