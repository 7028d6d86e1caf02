import { z } from 'zod';
import { clientFieldsSchema, locationFieldsSchema, type Client, type Location } from '../clients/client.ts';
import { buildClient, getFirstLocationId } from '../clients/create-client.ts';
import { buildLocation } from '../clients/create-location.ts';
import { deriveId, idSchema } from '../fields/id.ts';
import { limits } from '../limits.ts';
import type { MutationContext } from '../mutations/mutation-context.ts';

export const MAX_IMPORT_BATCH_SIZE = 1000;
export const MAX_IMPORTED_ADDRESS_COUNT = 200;

const importedClientSchema = clientFieldsSchema.extend({
  clientId: idSchema,
  addresses: z.array(locationFieldsSchema.shape.address).max(MAX_IMPORTED_ADDRESS_COUNT),
});
export type ImportedClient = z.infer<typeof importedClientSchema>;

export const importClientsInputSchema = z.object({ clients: z.array(importedClientSchema).max(MAX_IMPORT_BATCH_SIZE) });

/** Adds a batch of clients. One whose `clientId` exists is skipped, so a repeated batch adds nobody. */
export async function importClients(
  { store, createdAt }: MutationContext,
  { clients }: z.infer<typeof importClientsInputSchema>,
): Promise<void> {
  for (const imported of clients) {
    if (await store.find('clients', imported.clientId)) continue;
    const { client, locations } = buildImportedRows(imported, createdAt);
    await store.insert('clients', client);
    for (const location of locations) await store.insert('locations', location);
  }
}

export function buildImportedRows(
  { clientId, addresses, ...fields }: ImportedClient,
  createdAt: string,
): { client: Client; locations: Location[] } {
  const locations = addresses.map((address, index) => {
    const locationId = index === 0 ? getFirstLocationId(clientId) : deriveId(clientId, `location ${index}`);
    return buildLocation({ locationId, clientId, label: '', address, accessNotes: '' }, createdAt);
  });
  return { client: buildClient(clientId, fields, createdAt), locations };
}

/** Derives a client's id from its details in the source, so that two devices which import it create one client. */
export function getImportedClientId(
  businessId: string,
  { name, phone, email, addresses }: Pick<ImportedClient, 'name' | 'phone' | 'email' | 'addresses'>,
): string {
  return deriveId(businessId, JSON.stringify([name, phone, email, addresses[0]]));
}

/** Splits `clients` into batches of at most `maxClientCount`, each of which fits in one mutation or request. */
export function splitImportBatches(clients: ImportedClient[], maxClientCount: number): ImportedClient[][] {
  // A UTF-16 code unit takes at most 3 bytes in UTF-8.
  const maxLength = limits.mutationBytes / 4;
  const batches: ImportedClient[][] = [];
  let batchLength = 0;
  for (const client of clients) {
    const length = JSON.stringify(client).length;
    const batch = batches.at(-1);
    const hasCapacity = batch && batch.length < maxClientCount && batchLength + length <= maxLength;
    if (hasCapacity) batch.push(client);
    else batches.push([client]);
    batchLength = hasCapacity ? batchLength + length : length;
  }
  return batches;
}
