import { rowSchemas, type TableName } from '../store/tables.ts';
import type { CsvCell, CsvColumn } from './format-csv.ts';

/** Matches the fields that open a public page: a token, or a link that contains one. */
const SECRET_FIELD_PATTERN = /token|LinkUrl$/i;

/** Returns a column for each field of `table` except its tokens. A list or an object is written as JSON. */
export function listTableColumns(table: TableName): CsvColumn<Record<string, unknown>>[] {
  return Object.keys(rowSchemas[table].shape)
    .filter((field) => !SECRET_FIELD_PATTERN.test(field))
    .map((field) => ({ heading: field, getCell: (row) => toCell(row[field]) }));
}

function toCell(value: unknown): CsvCell {
  if (value === null || value === undefined) return null;
  if (typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean') return value;
  return JSON.stringify(value);
}
