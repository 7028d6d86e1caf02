import type { TableName } from '@trade-service/domain';
import { deburr } from 'es-toolkit/string';
import { sql, type RawBuilder } from 'kysely';

const searchedFields: Partial<Record<TableName, string[]>> = {
  // The name comes first, because the client list is also sorted by this text.
  clients: ['name', 'email', 'phone'],
  locations: ['address', 'label'],
  leads: ['name', 'email', 'phone', 'address'],
  quotes: ['number', 'title'],
  jobs: ['title'],
  invoices: ['number', 'title'],
  projects: ['name'],
  savedItems: ['description'],
  formTemplates: ['name'],
  // The supplier alone, because the expense form also finds a supplier's last expense by this text.
  expenses: ['supplier'],
};

/** Returns the text that a row is found by. SQLite folds ASCII only, so case and accents are removed here. */
export function buildSearchText(table: TableName, row: Record<string, unknown>): string {
  const values = (searchedFields[table] ?? []).map((field) => row[field]).filter((value) => typeof value === 'string');
  // A phone number is stored as +61491570006, and usually typed as 0491 570 006.
  const nationalPhones = values.filter((value) => /^\+61\d+$/.test(value)).map((phone) => `0${phone.slice(3)}`);
  return foldText([...values, ...nationalPhones].join(' '));
}

/** Returns a condition that holds if `text` contains every word of `search`. */
export function matchSearch(text: RawBuilder<unknown>, search: string): RawBuilder<boolean> {
  return matchWords(search, (word) => sql`instr(${text}, ${word}) > 0`);
}

// SQLite runs each subquery below once, and reads the outer row's columns from an index, without a join or JSON parsing.

/** Returns a condition that holds if every word of `search` is in a row of `clients` or in one of its locations. */
export function matchClient(search: string): RawBuilder<boolean> {
  return matchWords(
    search,
    (word) =>
      sql`(instr(clients.searchText, ${word}) > 0 or clients.id in ${selectMatches('locations', 'clientId', word)})`,
  );
}

/** Returns a condition that holds if every word of `search` is in a row of `table`, its client or a job's location. */
export function matchRowOrClient(
  table: 'quotes' | 'jobs' | 'invoices' | 'projects',
  search: string,
): RawBuilder<boolean> {
  return matchWords(search, (word) => {
    // No index holds locationId, so the test of clientId spares most rows the JSON parsing.
    const matchesLocation = sql`
      jobs.clientId in ${selectMatches('locations', 'clientId', word)}
      and jobs.locationId in ${selectMatches('locations', 'id', word)}
    `;
    return sql`(
      instr(${sql.table(table)}.searchText, ${word}) > 0
      or ${sql.table(table)}.clientId in ${selectMatches('clients', 'id', word)}
      or ${table === 'jobs' ? matchesLocation : sql`false`}
    )`;
  });
}

function selectMatches(table: 'clients' | 'locations', column: 'id' | 'clientId', word: string): RawBuilder<unknown> {
  // SQLite does not count generated columns as covered, and would read the whole rows of locations.
  const index = table === 'locations' ? sql`indexed by locations_searchText_clientId_id` : sql``;
  return sql`(select ${sql.ref(column)} from ${sql.table(table)} ${index} where instr(searchText, ${word}) > 0)`;
}

function matchWords(search: string, matchWord: (word: string) => RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`(${sql.join(splitWords(search).map(matchWord), sql` and `)})`;
}

/** A phone number is one word however it is spaced or punctuated, as in "(02) 9555-0100" and "+61 (0)491 570 006". */
function splitWords(search: string): string[] {
  const digits = search.replace(/\D/g, '').replace(/^610/, '61');
  const isNumeric = /^[\d\s().+-]+$/.test(search) && digits !== '';
  const isPhoneNumber = isNumeric && (/^\s*[0(+]/.test(search) || digits.length >= 8);
  return isPhoneNumber ? [digits] : foldText(search).trim().split(/\s+/);
}

function foldText(text: string): string {
  return deburr(text).toLowerCase().replace(/['’]/g, '');
}
