import { tableNames, type Cursor, type MutationResult, type PullPage, type PullRequest } from '@trade-service/domain';
import { sql } from 'kysely';
import type { Database } from '../database/database-schema.ts';
import { getRowColumns } from '../database/postgres-store.ts';

const PAGE_ROW_COUNT = 2000;

interface VersionRange {
  businessId: string;
  afterVersion: number;
  throughVersion: number;
}

/** Returns the next page of changes after `cursor`, read from one snapshot. A page never splits a transaction. */
export async function pullChanges(
  database: Database,
  businessId: string,
  { cursor, pendingMutationIds }: PullRequest,
): Promise<PullPage> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const latest = await getLatestCursor(transaction, businessId);
      const isReset = cursor?.epoch !== latest.epoch || cursor.version > latest.version;
      const afterVersion = isReset ? 0 : cursor.version;
      const throughVersion = await findPageEnd(transaction, {
        businessId,
        afterVersion,
        throughVersion: latest.version,
      });
      const hasMore = throughVersion < latest.version;

      return {
        cursor: { epoch: latest.epoch, version: throughVersion },
        isReset,
        hasMore,
        ...(await selectChanges(transaction, { businessId, afterVersion, throughVersion })),
        results: hasMore ? [] : await selectResults(transaction, businessId, pendingMutationIds),
      };
    });
}

export function getLatestCursor(database: Database, businessId: string): Promise<Cursor> {
  return database
    .selectFrom('businesses')
    .select(['epoch', 'changeCounter as version'])
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow();
}

/** Returns the version of the page's last row, or the end of `range` if all of it fits. */
async function findPageEnd(transaction: Database, range: VersionRange): Promise<number> {
  const versionQueries = [...tableNames, 'tombstones'].map(
    (table) => sql`(
      select version from ${sql.table(table)}
      where business_id = ${range.businessId} and version > ${range.afterVersion}
      order by version limit ${PAGE_ROW_COUNT}
    )`,
  );
  const { rows } = await sql<{ version: number }>`
    ${sql.join(versionQueries, sql` union all `)} order by version offset ${PAGE_ROW_COUNT - 1} limit 1
  `.execute(transaction);
  return rows[0]?.version ?? range.throughVersion;
}

async function selectChanges(
  transaction: Database,
  { businessId, afterVersion, throughVersion }: VersionRange,
): Promise<Pick<PullPage, 'deletions' | 'rowsByTable'>> {
  if (afterVersion === throughVersion) return { deletions: [], rowsByTable: {} };
  const isInRange = sql<boolean>`business_id = ${businessId} and version > ${afterVersion} and version <= ${throughVersion}`;

  const rowsByTable: PullPage['rowsByTable'] = {};
  for (const table of tableNames) {
    const { rows } = await sql<{ id: string }>`
      select ${getRowColumns(table)} from ${sql.table(table)} where ${isInRange}
    `.execute(transaction);
    if (rows.length > 0) rowsByTable[table] = rows;
  }
  const deletions = await transaction.selectFrom('tombstones').select(['tableName', 'id']).where(isInRange).execute();
  return { deletions, rowsByTable };
}

async function selectResults(
  transaction: Database,
  businessId: string,
  mutationIds: string[],
): Promise<MutationResult[]> {
  if (mutationIds.length === 0) return [];
  return transaction
    .selectFrom('mutationResults')
    .select(['id', 'rejection'])
    .where('businessId', '=', businessId)
    .where('id', '=', sql<string>`any(${mutationIds})`)
    .execute();
}
