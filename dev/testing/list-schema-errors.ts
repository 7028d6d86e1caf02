import type { RowsByTable } from './pick-row.ts';
import { rowSchemas, tableNames } from '@trade-service/domain';

/** Returns a message for each row that its table's schema refuses. */
export function listSchemaErrors(rowsByTable: RowsByTable): string[] {
  return tableNames.flatMap((table) =>
    (rowsByTable[table] ?? []).flatMap((row) => {
      const { error } = rowSchemas[table].safeParse(row);
      return error ? [`${table}: ${error.message}`] : [];
    }),
  );
}
