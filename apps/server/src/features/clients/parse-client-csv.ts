import type { CsvColumns } from '@trade-service/domain';
import { CsvFileError } from './csv-file-error.ts';
import { NAME_FIELDS, type ColumnRole } from './csv-headers.ts';
import { buildEmptyColumns, buildRefusal, type ParsedClientCsv } from './parsed-client-csv.ts';
import { readClientRow } from './read-client-row.ts';
import { readCsvTable, type CsvTable } from './read-csv-table.ts';

/** Reads the clients in a file from a spreadsheet, an address book or an accounting product. */
export function parseClientCsv(bytes: Uint8Array): ParsedClientCsv {
  try {
    const table = readCsvTable(bytes);
    assertOneNameColumn(table);
    const results = table.rows.map((row) => readClientRow(table, row));
    return {
      clients: results.flatMap(({ client }) => client ?? []),
      errors: results.flatMap(({ problems }) => problems),
      columns: describeColumns(table),
    };
  } catch (error) {
    if (!(error instanceof CsvFileError)) throw error;
    return buildRefusal(error.wording);
  }
}

/** Throws if two columns each claim to be the client's name, and a row has different values in them. */
function assertOneNameColumn({ headers, roles, rows }: CsvTable): void {
  const [first, second] = roles.flatMap((role, index) => (role?.field === 'displayName' ? index : []));
  if (first === undefined || second === undefined) return;
  const row = rows.find(({ cells }) => cells[first] && cells[second] && cells[first] !== cells[second]);
  if (!row) return;
  throw new CsvFileError(
    `The columns “${headers[first]}” and “${headers[second]}” could each be the client's name, and they differ in row ${row.rowNumber}. Rename or remove one.`,
  );
}

function describeColumns({ headers, roles, rows }: CsvTable): CsvColumns {
  const columns = buildEmptyColumns();
  const usedIndexes = new Set<number>();
  for (const { cells } of rows) {
    for (const [index, cell] of cells.entries()) if (cell !== '') usedIndexes.add(index);
  }
  for (const [index, header] of headers.entries()) {
    if (usedIndexes.has(index)) columns[getClientField(roles[index])].push(header || `Column ${index + 1}`);
  }
  return columns;
}

function getClientField(role: ColumnRole | null | undefined): keyof CsvColumns {
  const field = role?.field;
  if (field === 'phone' || field === 'email' || field === 'address' || field === 'notes') return field;
  return field && NAME_FIELDS.includes(field) ? 'name' : 'ignored';
}
