import { intersection } from 'es-toolkit/array';
import { sql, type RawBuilder } from 'kysely';
import { parseJsonText, toJsonText, type JsonText } from './json-text.ts';
import type { LocalReader } from './local-schema.ts';
import { matchWord, splitSearch } from './search-text.ts';

type SearchedTable = 'clients' | 'leads' | 'jobs' | 'projects' | 'quotes' | 'invoices' | 'expenses';

/** A table whose `searchText` finds the rows of a searched table. */
interface Source {
  table: SearchedTable | 'locations';
  /** The join condition, unless it is the searched table itself. */
  join?: string;
}

const sourcesByTable: Record<SearchedTable, Source[]> = {
  clients: [{ table: 'clients' }, { table: 'locations', join: 'locations.clientId = clients.id' }],
  leads: [{ table: 'leads' }],
  jobs: [
    { table: 'jobs' },
    { table: 'clients', join: 'clients.id = jobs.clientId' },
    // No index holds jobs.locationId, so the join goes through clientId.
    { table: 'locations', join: 'locations.clientId = jobs.clientId and +locations.id = jobs.locationId' },
  ],
  projects: [{ table: 'projects' }, { table: 'clients', join: 'clients.id = projects.clientId' }],
  quotes: [{ table: 'quotes' }, { table: 'clients', join: 'clients.id = quotes.clientId' }],
  invoices: [{ table: 'invoices' }, { table: 'clients', join: 'clients.id = invoices.clientId' }],
  expenses: [{ table: 'expenses' }],
};

/** A word that selects this many rows is common, and is cheaper to test on each row than to look up. */
const COMMON_ROW_COUNT = 1000;
/** The same for a longer word among several, since such words seldom occur together and many rows would be tested. */
export const COMBINED_COMMON_ROW_COUNT = 5000;
const MAX_SHORT_WORD_LENGTH = 2;
/** Up to this many matching rows are read and then sorted. */
export const MAX_SORTED_ROW_COUNT = 30;

/** Sorts after every character that can follow a prefix. */
const LAST_CHARACTER = '\u{10FFFF}';

/**
 * Returns a condition that holds if every word of `search` matches a row of `table` or one of its sources.
 * A query with a limit then reads few rows: either few match, or it soon reaches the limit in its own order.
 */
export async function buildSearchCondition(
  reader: LocalReader,
  table: SearchedTable,
  search: string,
): Promise<RawBuilder<boolean>> {
  const words = splitSearch(search);
  const conditions: RawBuilder<unknown>[] = [];
  let matches: number[] | null = null;
  for (const word of words) {
    const isCombined = words.length > 1 && word.length > MAX_SHORT_WORD_LENGTH;
    const limit = isCombined ? COMBINED_COMMON_ROW_COUNT : COMMON_ROW_COUNT;
    const rowNumbers = await listRowNumbers(reader, { table, word, limit });
    if (rowNumbers.length === limit) conditions.push(matchRow(table, word, isCombined));
    else matches = matches ? intersection<number>(matches, rowNumbers) : rowNumbers;
    if (matches?.length === 0) break;
  }
  if (matches) conditions.unshift(matchRowNumbers(table, matches));
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** Returns the rows of `table` that `word` matches, up to `limit`. */
async function listRowNumbers(
  reader: LocalReader,
  { table, word, limit }: { table: SearchedTable; word: string; limit: number },
): Promise<number[]> {
  // A cross join keeps SQLite to this order of the tables.
  const selects = sourcesByTable[table].map(({ table: source, join }) =>
    join
      ? `select ${table}.rowNumber from terms cross join ${source} using (rowNumber) cross join ${table} on ${join}
        where tableName = '${source}'`
      : `select rowNumber from terms where tableName = '${source}'`,
  );
  const matches = sql`(
    with terms as not materialized (
      select * from ${sql.table('searchTerms')} where ${matchTerm(word)}
    )
    select distinct rowNumber from (${sql.raw(selects.join(' union all '))}) limit ${limit}
  )`;
  const { rowNumbers } = await reader
    .selectFrom(matches.as('matches'))
    .select(sql<JsonText<number[]>>`json_group_array(rowNumber)`.as('rowNumbers'))
    .executeTakeFirstOrThrow();
  return parseJsonText(rowNumbers);
}

function matchTerm(word: string): RawBuilder<unknown> {
  return sql`term between ${word} and ${word + LAST_CHARACTER}`;
}

function matchRowNumbers(table: SearchedTable, rowNumbers: number[]): RawBuilder<unknown> {
  // The unary plus makes SQLite read the index that has the query's order, and skip the entries of other rows.
  const column = `${rowNumbers.length > MAX_SORTED_ROW_COUNT ? '+' : ''}${table}.rowNumber`;
  return sql`${sql.raw(column)} in (select value from json_each(${toJsonText(rowNumbers)}))`;
}

function matchRow(table: SearchedTable, word: string, isCombined: boolean): RawBuilder<unknown> {
  const conditions = sourcesByTable[table].map(({ table: source, join }) => {
    const isMatch = matchWord(sql.raw(`${source}.searchText`), word);
    const sourceRows = sql`(select rowNumber from searchTerms where tableName = ${source} and ${matchTerm(word)})`;
    // A combined word can be tested on the whole table, and testing rowNumber needs no read of the row.
    if (!join) return isCombined ? sql`${sql.raw(`+${table}.rowNumber`)} in ${sourceRows}` : isMatch;
    // SQLite runs the first subquery once. It skips the join for every row if no row of the source has the word.
    return sql`(exists ${sourceRows} and exists (select 1 from ${sql.raw(`${source} where ${join}`)} and ${isMatch}))`;
  });
  return sql`(${sql.join(conditions, sql` or `)})`;
}
