import type { TableName } from '@trade-service/domain';
import { uniq } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';
import { sql, type RawBuilder } from 'kysely';

/** Bounds the suffixes of a very long word, whose total length would otherwise be quadratic. */
const MAX_TERM_LENGTH = 32;
/** Keeps the statement for a pasted paragraph within SQLite's limits. */
const MAX_SEARCH_WORD_COUNT = 20;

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

export function isSearchedTable(table: string): boolean {
  return table in searchedFields;
}

/**
 * Returns the terms that a row is found by, separated by spaces: its words, then their suffixes.
 * A search word matches the row if it is a prefix of a term.
 */
export function buildSearchText(table: TableName, row: Record<string, unknown>): string {
  const fields = searchedFields[table];
  if (!fields) return '';
  const values = fields.map((field) => row[field]).filter((value) => typeof value === 'string');
  // A phone number is stored as +61491570006, and usually typed as 0491 570 006.
  const nationalPhones = values.filter((value) => /^\+61\d+$/.test(value)).map((phone) => `0${phone.slice(3)}`);
  const words = splitWords([...values, ...nationalPhones].join(' '));
  return [...words, ...uniq(words.flatMap(listSuffixes))].join(' ');
}

/** A phone number is one word however it is spaced or punctuated, as in "(02) 9555-0100" and "+61 (0)491 570 006". */
export function splitSearch(search: string): string[] {
  const digits = search.replace(/\D/g, '').replace(/^610/, '61');
  const isNumeric = /^[\d\s().+-]+$/.test(search) && digits !== '';
  const isPhoneNumber = isNumeric && (/^\s*[0(+]/.test(search) || digits.length >= 8);
  const words = isPhoneNumber ? [digits] : splitWords(search);
  return words.slice(0, MAX_SEARCH_WORD_COUNT).map((word) => word.slice(0, MAX_TERM_LENGTH));
}

/** Returns a condition that holds if `searchText` matches every word of `search`. It uses no index. */
export function matchSearch(searchText: RawBuilder<unknown>, search: string): RawBuilder<boolean> {
  const conditions = splitSearch(search).map((word) => matchWord(searchText, word));
  return sql`(${sql.join(conditions, sql` and `)})`;
}

export function matchWord(searchText: RawBuilder<unknown>, word: string): RawBuilder<boolean> {
  return sql`instr(' ' || ${searchText}, ${` ${word}`}) > 0`;
}

/** SQLite folds ASCII only, so case and accents are removed here. */
function splitWords(text: string): string[] {
  return deburr(text).toLowerCase().replace(/['’]/g, '').trim().split(/\s+/);
}

/** Returns the suffixes that do not start inside a run of Latin letters. For "inv-12" they are "-12", "12" and "2". */
function listSuffixes(word: string): string[] {
  if (/^[a-z]*$/.test(word)) return [];
  const suffixes: string[] = [];
  let offset = 0;
  for (const segment of word.match(/[a-z]+|./gu) ?? []) {
    if (offset > 0) suffixes.push(word.slice(offset, offset + MAX_TERM_LENGTH));
    offset += segment.length;
  }
  return suffixes;
}
