import { buildImportedRows, type ImportedClient, type Rows } from '@trade-service/domain';
import { mapKeys, snakeCase } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/database-schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { writeBusiness } from '../../sync/write-business.ts';

/** Does what the `importClients` mutation does with two statements, so that a batch holds the business's lock briefly. */
export async function saveImportedClients(
  dependencies: Dependencies,
  businessId: string,
  clients: ImportedClient[],
): Promise<void> {
  const createdAt = dependencies.clock.now();
  const rows = clients.map((client) => buildImportedRows(client, createdAt));
  const clientRecords = rows.map(({ client }) => toRecord(client));
  const locationRecords = rows.flatMap(({ locations }) => locations.map(toRecord));

  await writeBusiness(dependencies, businessId, async (_context, transaction) => {
    const insertedIds = await insertMissingRows(transaction, businessId, 'clients', clientRecords);
    const newLocationRecords = locationRecords.filter((record) => insertedIds.has(String(record.client_id)));
    await insertMissingRows(transaction, businessId, 'locations', newLocationRecords);
  });
}

function toRecord(row: Rows['clients' | 'locations']): Record<string, unknown> {
  return mapKeys<Record<string, unknown>, string>(row, (_value, field) => snakeCase(field));
}

/** Inserts the records whose id is new, with the transaction's version, and returns their ids. */
async function insertMissingRows(
  transaction: Database,
  businessId: string,
  table: 'clients' | 'locations',
  records: Record<string, unknown>[],
): Promise<Set<string>> {
  if (!records[0]) return new Set();
  const columns = Object.keys(records[0]);
  const { rows } = await sql<{ id: string }>`
    insert into ${sql.table(table)} (business_id, version, ${sql.join(columns.map((column) => sql.ref(column)))})
    select businesses.id, businesses.change_counter, ${sql.join(columns.map((column) => sql.ref(`source.${column}`)))}
    from businesses, json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)}) as source
    where businesses.id = ${businessId}
    on conflict (business_id, id) do nothing
    returning id
  `.execute(transaction);
  return new Set(rows.map(({ id }) => id));
}
