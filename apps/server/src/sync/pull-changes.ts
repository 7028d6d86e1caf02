import {
  tableNames,
  type Cursor,
  type MutationResult,
  type PullPage,
  type PullRequest,
  type TableName,
} from '@trade-service/domain';
import { snakeCase, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/database-schema.ts';
import { getRowColumns } from '../database/postgres-store.ts';

const PAGE_ROW_COUNT = 2000;

type VersionedTable = TableName | 'tombstones';

interface VersionRange {
  businessId: string;
  afterVersion: number;
  throughVersion: number;
}

interface PageRange extends VersionRange {
  /** The tables that have a row in the range. */
  changedTables: VersionedTable[];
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
      const page = await findPageRange(transaction, {
        businessId,
        afterVersion,
        throughVersion: latest.version,
      });
      const hasMore = page.throughVersion < latest.version;

      return {
        cursor: { epoch: latest.epoch, version: page.throughVersion },
        isReset,
        hasMore,
        ...(await selectChanges(transaction, page)),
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

/** Shortens `range` to one page, and finds the tables that it changes, so that no other table is queried. */
async function findPageRange(transaction: Database, range: VersionRange): Promise<PageRange> {
  if (range.afterVersion === range.throughVersion) return { ...range, changedTables: [] };
  const versionQueries = [...tableNames, 'tombstones'].map(
    (table) => sql`(
      select ${sql.lit(table)} as table_name, version from ${sql.table(table)}
      where business_id = ${range.businessId} and version > ${range.afterVersion}
      order by version limit ${PAGE_ROW_COUNT}
    )`,
  );
  const { rows } = await sql<{ tableName: VersionedTable; rowCount: number; lastVersion: number }>`
    select table_name, count(*) as row_count, max(version) as last_version from (
      ${sql.join(versionQueries, sql` union all `)}
      order by version fetch first ${sql.lit(PAGE_ROW_COUNT)} rows with ties
    ) as page
    group by table_name
  `.execute(transaction);
  const isPageFull = sumBy(rows, ({ rowCount }) => rowCount) >= PAGE_ROW_COUNT;
  return {
    ...range,
    throughVersion: isPageFull ? Math.max(...rows.map(({ lastVersion }) => lastVersion)) : range.throughVersion,
    changedTables: rows.map(({ tableName }) => tableName),
  };
}

async function selectChanges(
  transaction: Database,
  { businessId, afterVersion, throughVersion, changedTables }: PageRange,
): Promise<Pick<PullPage, 'deletions' | 'rowsByTable'>> {
  const isInRange = sql<boolean>`business_id = ${businessId} and version > ${afterVersion} and version <= ${throughVersion}`;

  const rowsByTable: PullPage['rowsByTable'] = {};
  for (const table of tableNames.filter((name) => changedTables.includes(name))) {
    // The columns already have their fields' names, so CamelCasePlugin would copy every row for nothing.
    const { rows } = await sql<{ id: string }>`
      select ${getRowColumns(table)} from ${sql.table(snakeCase(table))} where ${isInRange}
    `.execute(transaction.withoutPlugins());
    // pg's result stays reachable until a major garbage collection. Moving the rows out lets a minor one free them.
    rowsByTable[table] = rows.splice(0);
  }
  const deletions = changedTables.includes('tombstones')
    ? await transaction.selectFrom('tombstones').select(['tableName', 'id']).where(isInRange).execute()
    : [];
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
