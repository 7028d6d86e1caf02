import type { TableName } from '@trade-service/domain';
import { sql, type RawBuilder } from 'kysely';

const searchedFields: Partial<Record<TableName, string[]>> = {
  // The name comes first, because the client list is also sorted by this text.
  clients: ['name', 'email', 'phone'],
  locations: ['address', 'label'],
  quotes: ['number', 'title'],
  jobs: ['title'],
  invoices: ['number', 'title'],
  projects: ['name'],
  savedItems: ['description'],
  // The supplier alone, because the expense form also finds a supplier's last expense by this text.
  expenses: ['supplier'],
  leads: ['name', 'email', 'phone', 'address'],
};

/** Returns the text that a row is found by. SQLite folds ASCII only, so case and accents are removed here. */
export function buildSearchText(table: TableName, row: Record<string, unknown>): string {
  const values = (searchedFields[table] ?? []).map((field) => row[field]).filter((value) => typeof value === 'string');
  return foldText(values.join(' '));
}

/** Returns a condition that holds if `text` contains every word of `search`. */
export function matchSearch(text: RawBuilder<unknown>, search: string): RawBuilder<boolean> {
  return matchWords(search, (word) => sql`instr(${text}, ${word}) > 0`);
}

/** Returns a condition that holds if every word of `search` is in a row of `table` or in its client. */
export function matchRowOrClient(
  table: 'quotes' | 'jobs' | 'invoices' | 'projects',
  search: string,
): RawBuilder<boolean> {
  // SQLite runs each subquery once, and reads the row's two columns from an index, without a join or JSON parsing.
  return matchWords(
    search,
    (word) => sql`(
      instr(${sql.table(table)}.searchText, ${word}) > 0
      or ${sql.table(table)}.clientId in (select id from clients where instr(clients.searchText, ${word}) > 0)
    )`,
  );
}

function matchWords(search: string, matchWord: (word: string) => RawBuilder<unknown>): RawBuilder<boolean> {
  const foldedSearch = foldText(search).trim();
  const isPhoneNumber = /^[\d\s()+-]{6,}$/.test(foldedSearch);
  const containsWords = sql.join(foldedSearch.split(/\s+/).map(matchWord), sql` and `);
  if (!isPhoneNumber) return sql<boolean>`(${containsWords})`;
  // Phone numbers are stored as +61491570006 and typed as 0491 570 006.
  return sql<boolean>`(${containsWords} or ${matchWord(foldedSearch.replace(/\D/g, '').replace(/^0/, ''))})`;
}

function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replaceAll('đ', 'd');
}
