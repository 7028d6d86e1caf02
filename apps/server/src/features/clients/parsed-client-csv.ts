import type { CsvColumns, CsvProblem } from '@trade-service/domain';
import type { ParsedClient } from './read-client-row.ts';

export interface ParsedClientCsv {
  clients: ParsedClient[];
  /** If the whole file is refused, this has one entry, whose `rowNumber` is null. */
  errors: CsvProblem[];
  columns: CsvColumns;
}

/** Returns the result for a file of which nothing can be imported. */
export function buildRefusal(message: string): ParsedClientCsv {
  return { clients: [], errors: [{ rowNumber: null, message, isSkipped: true }], columns: buildEmptyColumns() };
}

export function buildEmptyColumns(): CsvColumns {
  return { name: [], phone: [], email: [], address: [], notes: [], ignored: [] };
}
