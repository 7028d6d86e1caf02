import { setImmediate } from 'node:timers/promises';
import {
  createClientIndex,
  getImportedClientId,
  isSameAddress,
  limits,
  MAX_IMPORTED_ADDRESS_COUNT,
  mergeClientDetails,
  type ClientIdentity,
  type CsvPreview,
  type ImportedClient,
} from '@trade-service/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database-schema.ts';
import type { ParsedClientCsv } from './parsed-client-csv.ts';

/** The loop yields to the event loop after this many rows. */
const ROWS_PER_TASK = 500;

type RowClient = ImportedClient & { rowNumber: number };

/** Sorts a file's clients into new ones, similar ones and duplicates. Writes nothing. */
export async function previewClientImport(
  database: Database,
  businessId: string,
  { clients, errors, columns }: ParsedClientCsv,
): Promise<CsvPreview> {
  const existingClients = await listExistingClients(database, businessId);
  const existingIds = new Set(existingClients.map(({ id }) => id));
  const existingIndex = createClientIndex(existingClients);
  const fileIndex = createClientIndex<RowClient>([]);
  const preview: CsvPreview = { columns, newClients: [], similarClients: [], duplicates: [], problems: errors };

  for (const [index, { address, ...fields }] of clients.entries()) {
    if (index % ROWS_PER_TASK === 0) await setImmediate();
    const details = { ...fields, addresses: address ? [address] : [] };
    const client = { ...details, clientId: getImportedClientId(businessId, details) };
    const { rowNumber, name } = client;

    if (existingIds.has(client.clientId) || existingIndex.findDuplicate(client)) {
      preview.duplicates.push({ rowNumber, name, mergedRowNumber: null });
      continue;
    }
    const earlierClient = fileIndex.findSamePerson(client);
    if (earlierClient) {
      const isMerged = tryMergeClient(earlierClient, client);
      fileIndex.addClient(earlierClient);
      if (isMerged) preview.duplicates.push({ rowNumber, name, mergedRowNumber: earlierClient.rowNumber });
      else preview.problems.push(describeOverflow(rowNumber, earlierClient.rowNumber));
      continue;
    }

    fileIndex.addClient(client);
    const match = existingIndex.findSimilar(client);
    if (match) preview.similarClients.push({ client, existingName: match.client.name, reason: match.reason });
    else preview.newClients.push(client);
  }
  return preview;
}

/** Adds the details of `source` to `target`, unless they would exceed a limit. Exports repeat a client for each property. */
function tryMergeClient(target: RowClient, source: RowClient): boolean {
  const newAddresses = source.addresses.filter((text) => !target.addresses.some((other) => isSameAddress(text, other)));
  const details = mergeClientDetails(target, source);
  const addressCount = target.addresses.length + newAddresses.length;
  if (details.notes.length > limits.textLength || addressCount > MAX_IMPORTED_ADDRESS_COUNT) return false;

  Object.assign(target, details);
  target.addresses.push(...newAddresses);
  return true;
}

function describeOverflow(rowNumber: number, earlierRowNumber: number): CsvPreview['problems'][number] {
  const message = `It repeats the client of row ${earlierRowNumber}, who has no room for more addresses or notes.`;
  return { rowNumber, message, isSkipped: true };
}

function listExistingClients(database: Database, businessId: string): Promise<(ClientIdentity & { id: string })[]> {
  const addresses = sql<string[]>`array(
    select address from locations where business_id = clients.business_id and client_id = clients.id
  )`;
  return database
    .selectFrom('clients')
    .select(['id', 'name', 'phone', 'email', addresses.as('addresses')])
    .where('businessId', '=', businessId)
    .execute();
}
