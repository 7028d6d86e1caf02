import { sortBy } from 'es-toolkit/array';
import type { Rows, TableName } from '@trade-service/domain';

export type RowsByTable = Record<string, { id: string }[]>;

/** Returns one of the rows that pass `isEligible`, or undefined if there is none. */
export type PickRow = <Table extends TableName>(
  table: Table,
  isEligible?: (row: Rows[Table]) => boolean,
) => Rows[Table] | undefined;

/** The picker chooses among a table's first `candidateCount` rows. With few, two phones often edit the same one. */
export function createRowPicker(rowsByTable: RowsByTable, choice: number, candidateCount = 3): PickRow {
  return <Table extends TableName>(table: Table, isEligible: (row: Rows[Table]) => boolean = () => true) => {
    const rows = (rowsByTable[table] as Rows[Table][]).filter(isEligible);
    const entries = rows.map((row) => ({ row, sortKey: getSortKey(row) }));
    return sortBy(entries, ['sortKey'])[choice % Math.min(rows.length, candidateCount)]?.row;
  };
}

// Ids and tokens are random, so rows are ordered by their other fields to make a seed repeatable.
function getSortKey(row: object): string {
  return JSON.stringify(row).replace(/[\da-f-]{36}|Token":"[^"]+/g, '');
}
