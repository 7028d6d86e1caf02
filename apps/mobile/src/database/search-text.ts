import type { TableName } from '@trade-service/domain';
import { sql, type RawBuilder } from 'kysely';

const searchedFields: Partial<Record<TableName, string[]>> = {
  // The name comes first, because the client list is also sorted by this text.
  clients: ['name', 'email', 'phone'],
  locations: ['address', 'label'],
  quotes: ['number', 'title'],
  jobs: ['title'],
  invoices: ['number', 'title'],
  savedItems: ['description'],
};

/** Returns the text that a row is found by. SQLite folds ASCII only, so case and accents are removed here. */
export function buildSearchText(table: TableName, row: Record<string, unknown>): string {
  const values = (searchedFields[table] ?? []).map((field) => row[field]).filter((value) => typeof value === 'string');
  return foldText(values.join(' '));
}

/** Returns a condition that holds if `text` contains every word of `search`. */
export function matchSearch(text: RawBuilder<unknown>, search: string): RawBuilder<boolean> {
  const foldedSearch = foldText(search).trim();
  const isPhoneNumber = /^[\d\s()+-]{6,}$/.test(foldedSearch);
  const containsWords = sql.join(
    foldedSearch.split(/\s+/).map((word) => sql`instr(${text}, ${word}) > 0`),
    sql` and `,
  );
  if (!isPhoneNumber) return sql<boolean>`(${containsWords})`;
  // Phone numbers are stored as +61491570006 and typed as 0491 570 006.
  return sql<boolean>`(${containsWords} or instr(${text}, ${foldedSearch.replace(/\D/g, '').replace(/^0/, '')}) > 0)`;
}

function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replaceAll('đ', 'd');
}
